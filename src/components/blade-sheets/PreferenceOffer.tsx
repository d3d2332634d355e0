import { useEffect, useEffectEvent } from 'react';
import type { ThresholdPreference } from '../../db/blades/thresholds';
import { useAction, useQuery } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { formatCount } from '../../utils/format';
import { Dialog } from '../sheet/Dialog';

type Props = { preference: ThresholdPreference; onClose(): void };

/** Offers to apply a changed threshold to the blades now loaded. Closes by itself once none differs. */
export const PreferenceOffer = ({ preference, onClose }: Props) => {
  const { currentData: loadIds, error } = useQuery(
    bladeEndpoints.listLoadsUnderPreference,
    preference,
  );
  const applyPreference = useAction(bladeEndpoints.applyPreference);

  const hasNothingToOffer = loadIds?.length === 0 || error !== undefined;
  const closeOffer = useEffectEvent(onClose);
  useEffect(() => {
    if (hasNothingToOffer) closeOffer();
  }, [hasNothingToOffer]);

  if (!loadIds?.length) return null;
  const loaded =
    loadIds.length === 1 ? 'the blade that is' : `the ${loadIds.length} blades that are`;
  return (
    <Dialog
      title="Apply to loaded blades?"
      message={`Fresh blades will be due after ${formatCount(preference.threshold, 'shave')}. Use that for ${loaded} loaded now too?`}
      cancelLabel="Only fresh ones"
      confirmLabel="Apply"
      onConfirm={() => applyPreference(preference)}
      onClose={onClose}
    />
  );
};
