import { Platform } from 'react-native';
import { renderApp, tapButton } from '../../../test/support/render-app';

test("Manage subscription opens the subscriptions page of this phone's store", async () => {
  const { system } = await renderApp({ tier: 'premium' });
  await tapButton('Settings');
  await tapButton('Subscription: Premium');
  await tapButton(/^Manage subscription/);
  expect(system.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
