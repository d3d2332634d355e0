import { useEffect } from 'react';
import { View } from 'react-native';
import { Notice, Sheet, TextButton, type ButtonProps } from '../../components';
import type { Capability } from '../../domain/tier';
import { useAppDispatch, useAppSelector, useLegalPages, useQuery, useTask } from '../../hooks';
import {
  premiumEndpoints,
  purchasePremium,
  restorePremium,
  selectTier,
  upgradeClosed,
} from '../../store/premium';
import { joinDetails } from '../../utils/format';
import { BenefitTable } from './BenefitTable';
import { formatOffer } from './format-offer';
import { LimitHero } from './LimitHero';
import { OfferTerms } from './OfferTerms';
import { PendingNotice } from './PendingNotice';

type Props = { capability: Capability | null };

export const UpgradeSheet = ({ capability }: Props) => {
  const dispatch = useAppDispatch();
  const legalPages = useLegalPages();
  const { data: offer, error, refetch } = useQuery(premiumEndpoints.getOffer);
  const { runTask, isRunning } = useTask();
  const isPremium = useAppSelector(selectTier) === 'premium';

  // Closing resumes the interrupted action, whether a purchase, a restore or an approval got here.
  useEffect(() => {
    if (isPremium && !isRunning) dispatch(upgradeClosed());
  }, [isPremium, isRunning, dispatch]);

  const mainAction: ButtonProps = error
    ? { label: 'Try again', onPress: refetch }
    : {
        label: isRunning
          ? 'Waiting for the store...'
          : joinDetails('Subscribe', offer && formatOffer(offer)),
        accessibilityLabel: 'Subscribe',
        disabled: !offer || isRunning,
        onPress: () => runTask(() => dispatch(purchasePremium())),
      };

  return (
    <Sheet
      title="Third Pass Premium"
      actions={[{ ...mainAction, variant: 'primary' }]}
      onClose={() => dispatch(upgradeClosed())}
    >
      <PendingNotice />
      {Boolean(error) && (
        <Notice tone="coral" message="The store did not send the price. Check your connection." />
      )}
      <LimitHero capability={capability} />
      <BenefitTable highlightedName={capability?.name} />
      {!error && <OfferTerms offer={offer} />}
      <View className="-my-2 flex-row flex-wrap justify-evenly gap-x-4">
        <TextButton label="Restore" onPress={() => runTask(() => dispatch(restorePremium()))} />
        {legalPages.map((page) => (
          <TextButton key={page.label} {...page} />
        ))}
      </View>
    </Sheet>
  );
};
