import { TabScreen } from '../../components';

export const Den = () => <TabScreen />;
