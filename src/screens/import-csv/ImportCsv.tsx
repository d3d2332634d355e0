import { Screen } from '../../components';

export const ImportCsv = () => <Screen title="ImportCsv" />;
