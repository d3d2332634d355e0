import { createStoreBilling } from '../../../modules/store-billing';

/** The subscription's id in both App Store Connect and the Play Console. */
const PREMIUM_PRODUCT_ID = 'app.thirdpass.premium';

export const storeBilling = createStoreBilling(PREMIUM_PRODUCT_ID);
