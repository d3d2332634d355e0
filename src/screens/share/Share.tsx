import { Screen } from '../../components';

export const Share = () => <Screen title="Share" />;
