import { Section } from '../../../components';

export const FeedSection = () => <Section title="New today" />;
