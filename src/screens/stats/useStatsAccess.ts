import type { ButtonProps } from '../../components';
import { isAllowed, type Capability } from '../../domain/tier';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { requestUpgrade, selectTier } from '../../store/premium';

const STATS: Capability = { name: 'stats' };

export const useStatsAccess = () => {
  const dispatch = useAppDispatch();
  const upgradeButton: ButtonProps = {
    label: 'Unlock Stats',
    variant: 'primary',
    icon: 'unlocked',
    onPress: () => dispatch(requestUpgrade(STATS)),
  };
  return { hasAccess: isAllowed(useAppSelector(selectTier), STATS), upgradeButton };
};
