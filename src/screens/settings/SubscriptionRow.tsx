import { TreeRow } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectTier } from '../../store/premium';

export const SubscriptionRow = () => (
  <TreeRow label="Subscription" value={useAppSelector(selectTier)} />
);
