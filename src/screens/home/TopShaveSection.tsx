import { Section } from '../../components';
import type { TopShave } from '../../db/shaves/repeat-shave';
import { useAppNavigation } from '../../hooks';
import { HintCard } from './HintCard';
import { TopShaveCard } from './TopShaveCard';

type Props = { topShave: TopShave | null };

export const TopShaveSection = ({ topShave }: Props) => {
  const navigation = useAppNavigation();
  return (
    <Section title="Repeat a top shave">
      {topShave ? (
        <TopShaveCard {...topShave} />
      ) : (
        <HintCard
          art="soap"
          message="Rate a shave, and your best one waits here for a repeat."
          onPress={() => navigation.navigate('HistoryTab')}
        />
      )}
    </Section>
  );
};
