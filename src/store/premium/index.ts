export { premiumEndpoints } from './premium-endpoints';
export {
  selectIsPurchasePending,
  selectSubscription,
  selectTier,
  selectUpgradeRequest,
  upgradeClosed,
} from './premium-slice';
export { purchasePremium, restorePremium } from './purchase-premium';
export { requestUpgrade, requireCapability } from './request-upgrade';
export { startPremium } from './start-premium';
export { readPremiumState } from './subscription-cache';
