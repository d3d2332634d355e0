import { expect, test } from './support/fixtures';

test('a database that will not open gives an error screen whose Retry works', async ({ phone }) => {
  await phone.openApp({ device: { databaseFault: 'open' } });
  await expect(phone.getText('Your den could not be opened')).toBeVisible();

  await phone.setDeviceState({ databaseFault: 'none' });
  await phone.tapButton('Retry');
  await expect(phone.getByRole('tab', 'Home')).toBeVisible();
});

test('a second tab says why it cannot open the den', async ({ phone, context }) => {
  await phone.openApp();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Third Pass is open in another tab')).toBeVisible();
});
