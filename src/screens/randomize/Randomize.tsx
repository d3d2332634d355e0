import { EmptyState, QueryScreen, Screen } from '../../components';
import { useAppNavigation, useQuery } from '../../hooks';
import { shaveEndpoints } from '../../store/shaves';
import { RollForm } from './RollForm';

const REQUIRED_CATEGORIES = ['razor', 'soap'] as const;

export const Randomize = () => {
  const navigation = useAppNavigation();
  const query = useQuery(shaveEndpoints.listRollSlots);
  const addButtons = REQUIRED_CATEGORIES.map((category) => ({
    label: `Add ${category}`,
    icon: 'plus' as const,
    onPress: () => navigation.navigate('ItemEditor', { category }),
  }));

  return (
    <QueryScreen title="Randomize" query={query}>
      {(slots) =>
        slots ? (
          <RollForm slots={slots} />
        ) : (
          <Screen title="Randomize" actions={addButtons}>
            <EmptyState
              art="soap"
              title="Add a razor and soap to randomize"
              message="A roll draws from the active items in your den."
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
};
