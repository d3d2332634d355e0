import { createTestDen } from '../../../test/support/test-den';
import { PremiumRequiredError } from '../../domain/tier';
import { archiveItem } from '../items/item-actions';
import { rollShave } from './roll-shave';

let den, soap;

beforeEach(async () => {
  den = await createTestDen();
  soap = await den.seedItem('soap', 'Tabac');
  await den.runAction(archiveItem, { itemId: den.razorS.id, reason: 'onLoan' });
});

const listOutcomes = async () => {
  const rolls = await Promise.all(Array.from({ length: 30 }, () => den.runQuery(rollShave, {})));
  return [...new Set(rolls.map(({ items }) => items.map(({ name }) => name).join('+')))].sort();
};

test('an empty razor draws a blade, and an archived razor is never drawn', async () => {
  expect(await listOutcomes()).toEqual(['R+A+Tabac', 'R+B+Tabac']);
});

test('a razor brings the blade that it holds', async () => {
  await den.loadBlade(den.razorR, den.bladeA, 2);
  expect(await listOutcomes()).toEqual(['R+A+Tabac']);
});

test('a razor whose blade is due draws a blade', async () => {
  await den.loadBlade(den.razorR, den.bladeA, 5);
  expect(await listOutcomes()).toEqual(['R+A+Tabac', 'R+B+Tabac']);
});

test('a logged combination is avoided', async () => {
  await den.seedShave([den.razorR, den.bladeA, soap]);
  expect(await listOutcomes()).toEqual(['R+B+Tabac']);
});

test('a den without an active soap is refused', async () => {
  await den.runAction(archiveItem, { itemId: soap.id, reason: 'notOwned' });
  await expect(den.runQuery(rollShave, {})).rejects.toThrow('Add a razor and soap to randomize');
});

test('a free user is refused', async () => {
  den.settings.tier = 'free';
  await expect(den.runQuery(rollShave, {})).rejects.toThrow(PremiumRequiredError);
});
