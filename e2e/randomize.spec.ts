import { PREMIUM, buildLoadedDen, getBladeCard, getUpgradeSheet, saveShave } from './support/den';
import { expect, test } from './support/fixtures';

test('acceptance 12: Randomize opens the upgrade sheet for a free user', async ({ phone }) => {
  await phone.openApp();
  await phone.tapButton('Randomize');
  await expect(getUpgradeSheet(phone)).toBeVisible();
});

test('Randomize says what an empty den lacks', async ({ phone }) => {
  await phone.openApp({ device: PREMIUM });
  await phone.tapButton('Randomize');
  await expect(phone.getText('Add a razor and soap to randomize')).toBeVisible();
});

for (const [title, usesBefore, usesAfter] of [
  ['keeps its blade', 2, 3],
  ['that is due gets a fresh blade', 5, 1],
]) {
  test(`an accepted roll with a locked razor ${title}`, async ({ phone }) => {
    await phone.openApp({ records: buildLoadedDen({ uses: usesBefore }), device: PREMIUM });
    await phone.tapButton('Randomize');
    await phone.tapButton('Razor: Any');
    await phone.tapButton(/^Merkur 34C/);
    await phone.tapButton('Roll');
    await phone.tapButton('Accept');
    await saveShave(phone);
    await expect(getBladeCard(phone, 'Merkur 34C', '(Astra|Feather)', usesAfter)).toBeVisible();
  });
}
