import { useState } from 'react';
import { TreeRow } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectIsPurchasePending, selectTier } from '../../store/premium';
import { SubscriptionSheet } from './SubscriptionSheet';

const TIER_LABELS = { free: 'Free', premium: 'Premium' };

export const SubscriptionRow = () => {
  const tier = useAppSelector(selectTier);
  const isPending = useAppSelector(selectIsPurchasePending);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TreeRow
        label="Subscription"
        value={isPending ? 'Pending' : TIER_LABELS[tier]}
        valueTone={isPending ? 'amber' : 'mint'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SubscriptionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
