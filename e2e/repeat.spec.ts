import {
  merkur,
  rockwell,
  feather,
  omega,
  tabac,
  seville,
  DEN,
  buildPastShave,
  buildLoadedDen,
  getBladeCard,
} from './support/den';
import { expect, test } from './support/fixtures';

test('acceptance 6: "Repeat a top shave" prefills the items of the best shave', async ({
  phone,
}) => {
  const shave = [
    buildPastShave(1, [merkur, tabac], { rating: 4 }),
    buildPastShave(2, [rockwell, seville], { rating: 5 }),
  ];
  await phone.openApp({ records: { ...DEN, shave } });
  await phone.tapButton(/^Repeat a top shave/);
  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveText([
    'Rockwell 6S',
    'Seville',
  ]);
});

test('"Log again" saves the top shave in one tap, and Undo takes it back', async ({ phone }) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 2, rating: 5 }) });
  await phone.tapButton('Log again');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 3)).toBeVisible();
  await phone.tapButton('Undo');
  await expect(getBladeCard(phone, 'Merkur 34C', 'Astra', 2)).toBeVisible();
});

test('"Log again" opens the form and flags an archived item', async ({ phone }) => {
  const item = [tabac, { ...omega, status: 'archived', archiveReason: 'onLoan' }];
  await phone.openApp({ records: { item, shave: [buildPastShave(1, item, { rating: 5 })] } });
  await phone.tapButton('Log again');
  await expect(phone.getText('Archived: Omega')).toBeVisible();
});

for (const [answer, bladeName, uses] of [
  ['Still Astra (use 3)', 'Astra', 3],
  ['Changed to Feather', 'Feather', 1],
]) {
  test(`repeating a shave whose blade differs asks, and honours "${answer}"`, async ({ phone }) => {
    const records = buildLoadedDen({ uses: 2 });
    records.shave.push(buildPastShave(9, [merkur, feather], { rating: 5 }));
    await phone.openApp({ records });
    await phone.tapButton('Log again');
    await phone.tapButton('Save shave');
    await phone.tapButton(answer);
    await expect(getBladeCard(phone, 'Merkur 34C', bladeName, uses)).toBeVisible();
  });
}
