import { Screen } from '../../components';

export const Browser = () => <Screen title="Browser" />;
