export { selectTier, selectUpgradeRequest, upgradeClosed } from './premium-slice';
export { requestUpgrade, requireCapability } from './request-upgrade';
export { readPremiumState, startPremium } from './start-premium';
