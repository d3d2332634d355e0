import { TabScreen } from '../../components';

export const History = () => <TabScreen />;
