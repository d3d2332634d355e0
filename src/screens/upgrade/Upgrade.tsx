import { useAppSelector } from '../../hooks';
import { selectUpgradeRequest } from '../../store/premium';
import { UpgradeSheet } from './UpgradeSheet';
import { useIsBrowserOpen } from './useIsBrowserOpen';

/** Mounted once, above the navigator. Hiding the sheet for Terms or Privacy leaves its request open. */
export const Upgrade = () => {
  const request = useAppSelector(selectUpgradeRequest);
  const isBrowserOpen = useIsBrowserOpen();
  return request && !isBrowserOpen ? <UpgradeSheet capability={request.capability} /> : null;
};
