import { Icon, Text, Touchable } from '../../components';
import type { HomeData } from '../../db/home';
import { formatReminderTitle } from '../../domain/blades/reminders';
import { useAppNavigation, useQuery } from '../../hooks';
import { reminderEndpoints } from '../../store/reminders';

/** More would push the rest of Home off the screen. The list below counts the others. */
const MAX_BANNERS = 3;

type Props = { dueBlades: HomeData['blades']['due'] };

/** The reminders that could not be delivered as notifications. */
export const ReminderBanners = ({ dueBlades }: Props) => {
  const navigation = useAppNavigation();
  const { data: status, error } = useQuery(reminderEndpoints.getReminderStatus);
  if (!status && !error) return null;

  return dueBlades
    .filter(
      ({ pieceId }) =>
        status?.permission !== 'granted' || status.undeliveredPieceIds.includes(pieceId),
    )
    .slice(0, MAX_BANNERS)
    .map(({ pieceId, razor }) => (
      <Touchable
        key={pieceId}
        aria-label={formatReminderTitle(razor)}
        className="mt-3 flex-row items-center gap-2 bg-coral px-3 py-2"
        onPress={() => navigation.navigate('ItemDetail', { itemId: razor.id })}
      >
        <Icon name="warning" color="ground" />
        <Text tone="ground" numberOfLines={3} className="flex-1">
          {formatReminderTitle(razor)}
        </Text>
        <Icon name="next" color="ground" size={18} />
      </Touchable>
    ));
};
