import { thresholdSchema } from '@third-pass/protocol';
import { useState } from 'react';
import { NumberSheet, PreferenceOffer, TreeRow } from '../../components';
import { useAppDispatch, useAppSelector, useTask } from '../../hooks';
import { selectDefaultThreshold, setDefaultThreshold } from '../../store/settings';
import { formatCount } from '../../utils/format';

export const DefaultThresholdRow = () => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const threshold = useAppSelector(selectDefaultThreshold);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  const saveThreshold = (value: number) => {
    dispatch(setDefaultThreshold(value));
    setIsOfferOpen(value !== threshold);
    return true;
  };

  return (
    <>
      <TreeRow
        label="Change after"
        value={formatCount(threshold, 'shave')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet
          title="Default blade change"
          label="Change after"
          hint="Shaves per blade, unless a blade in your den has its own number."
          schema={thresholdSchema}
          initialValue={threshold}
          onSubmit={async (value) => (await runTask(() => saveThreshold(value))) ?? false}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isOfferOpen && (
        <PreferenceOffer
          preference={{ bladeId: null, threshold }}
          onClose={() => setIsOfferOpen(false)}
        />
      )}
    </>
  );
};
