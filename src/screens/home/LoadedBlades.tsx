import { BladeCard, Icon, Section, Text, Touchable } from '../../components';
import type { HomeData } from '../../db/home';
import { isDue } from '../../domain/blades/wear';
import { useAppNavigation } from '../../hooks';
import { HintCard } from './HintCard';

type Props = HomeData['blades'];

export const LoadedBlades = ({ recent, due }: Props) => {
  const navigation = useAppNavigation();
  const openRazors = () => navigation.navigate('Razors');
  const otherDueCount = due.length - recent.filter(isDue).length;

  return (
    <Section
      title="In your razors"
      action={{
        label: 'All',
        accessibilityLabel: 'All razors',
        hasArrow: true,
        onPress: openRazors,
      }}
    >
      {recent.map((blade) => (
        <BladeCard key={blade.razor.id} blade={blade} />
      ))}
      {recent.length === 0 && (
        <HintCard
          art="blade"
          message="No blade is loaded. Load one, and each shave is counted for you."
          onPress={openRazors}
        />
      )}
      {otherDueCount > 0 && (
        <Touchable
          aria-label={`${otherDueCount} more due`}
          className="-my-2 flex-row items-center gap-2"
          onPress={openRazors}
        >
          <Icon name="warning" color="coral" size={20} />
          <Text tone="coral" uppercase>{`${otherDueCount} more due`}</Text>
          <Icon name="next" color="coral" size={18} />
        </Touchable>
      )}
    </Section>
  );
};
