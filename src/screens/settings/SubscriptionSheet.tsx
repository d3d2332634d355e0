import { View } from 'react-native';
import { Card, MenuRow, Sheet, Text } from '../../components';
import { FREE_ITEMS_PER_CATEGORY, FREE_SHAVES } from '../../domain/tier';
import { useAppDispatch, useAppSelector, useServices, useTask, useToday } from '../../hooks';
import { getLocalDay } from '../../services/clock/clock';
import { requestUpgrade, restorePremium, selectSubscription } from '../../store/premium';
import { formatDate } from '../../utils/format';
import { APP_STORE } from '../upgrade/app-store';
import { PendingNotice } from '../upgrade/PendingNotice';

type Props = { onClose(): void };

export const SubscriptionSheet = ({ onClose }: Props) => {
  const dispatch = useAppDispatch();
  const { clock, system } = useServices();
  const { runTask, isRunning } = useTask();
  const today = useToday();
  const subscription = useAppSelector(selectSubscription);
  const expiryDay = subscription?.expiresAt ? getLocalDay(clock, subscription.expiresAt) : null;

  const openUpgrade = () => {
    onClose();
    dispatch(requestUpgrade(null));
  };

  return (
    <Sheet
      title="Subscription"
      actions={
        subscription
          ? undefined
          : [{ label: 'Upgrade to Premium', variant: 'primary', onPress: openUpgrade }]
      }
      onClose={onClose}
    >
      <PendingNotice />
      <Card outline={subscription ? 'mint' : 'rule'}>
        <Text size="figure">{subscription ? 'Premium' : 'Free plan'}</Text>
        <Text tone="sage">
          {subscription
            ? 'Every feature, and no limits.'
            : `Up to ${FREE_ITEMS_PER_CATEGORY} items per category and ${FREE_SHAVES} shaves.`}
        </Text>
        {/* During a billing grace period the expiry is already in the past. */}
        {expiryDay !== null && expiryDay >= today && (
          <Text tone="mint">Paid through {formatDate(expiryDay, 'MMM d, yyyy')}</Text>
        )}
      </Card>
      <View>
        {/* Also for a free user, whose subscription may be paused or on hold in the store. */}
        <MenuRow
          label="Manage subscription"
          detail={`Change or cancel it in ${APP_STORE.name}`}
          onPress={() => runTask(() => system.openUrl(APP_STORE.manageUrl))}
        />
        <MenuRow
          label="Restore purchase"
          detail={isRunning ? 'Waiting for the store...' : 'For a new phone or a reinstall'}
          onPress={() => runTask(() => dispatch(restorePremium()))}
        />
      </View>
    </Sheet>
  );
};
