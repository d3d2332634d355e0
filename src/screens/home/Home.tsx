import { TabScreen } from '../../components';
import { FeedSection } from './feed/FeedSection';

export const Home = () => (
  <TabScreen>
    <FeedSection />
  </TabScreen>
);
