export const getUpgradeSheet = (phone) => phone.getByRole('dialog', 'Third Pass Premium');

/** Starts the app on `device` and opens the Subscription sheet in Settings. */
export const openSubscription = async (phone, device = {}) => {
  await phone.openApp({ device });
  await phone.tapButton('Settings');
  await phone.tapButton(/^Subscription: /);
};

export const openUpgradeSheet = async (phone, device = {}) => {
  await openSubscription(phone, device);
  await phone.tapButton('Upgrade to Premium');
};
