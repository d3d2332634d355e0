import {
  REMINDER,
  merkur,
  buildLoadedDen,
  getBladeCard,
  listNotifications,
  startShave,
  saveShave,
} from './support/den';
import { expect, test } from './support/fixtures';

const reachThreshold = async (phone, device = {}) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 2, threshold: 3 }), device });
  await startShave(phone, 'Merkur 34C');
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 3, 3)).toBeVisible();
};

test('acceptance 4: the shave that reaches the threshold fires the reminder once', async ({
  phone,
}) => {
  await reachThreshold(phone);
  await expect.poll(() => listNotifications(phone)).toMatchObject([{ title: REMINDER }]);

  await phone.page.reload();
  await startShave(phone, 'Merkur 34C');
  await expect(phone.getText(REMINDER)).toBeVisible();
  await saveShave(phone);
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 4, 3)).toBeVisible();
  expect(await listNotifications(phone)).toHaveLength(1);
});

test('with notifications denied, Home shows a banner until the blade is changed', async ({
  phone,
}) => {
  await reachThreshold(phone, { notificationPermission: 'denied' });
  await expect(phone.getByRole('button', REMINDER)).toBeVisible();
  await phone.tapButton('Fresh Astra');
  await expect(phone.getByRole('button', REMINDER)).toBeHidden();
});

test('a notification that launched the app opens its razor', async ({ phone }) => {
  await phone.openApp({
    records: buildLoadedDen({ uses: 5 }),
    device: { tappedRazorId: merkur.id },
  });
  await expect(phone.getByRole('heading', '34C')).toBeVisible();
});

test('a notification tapped while the app is open opens its razor', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 5 }) });
  await phone.tapTab('History');
  await phone.setDeviceState({ tappedRazorId: merkur.id });
  await expect(phone.getByRole('heading', '34C')).toBeVisible();
});
