import { TabScreen } from '../../components';

export const Stats = () => <TabScreen />;
