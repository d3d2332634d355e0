import { randomUUID } from 'node:crypto';
import { createTestCore } from '../../../test/support/test-core';
import { PremiumRequiredError } from '../../domain/tier';
import { archiveItem, deleteItem } from './item-actions';
import { getItemDetail } from './item-detail';
import { saveItem } from './save-item';

let core;

beforeEach(async () => {
  core = await createTestCore();
});

const saveSoap = (fields) =>
  core.getResult(saveItem, { id: randomUUID(), category: 'soap', brand: '', ...fields });
const seedSoaps = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => core.seedItem('soap', `Soap ${index}`)));

test('a name of only spaces is refused at its field', async () => {
  await expect(saveSoap({ name: '  ' })).rejects.toMatchObject({
    field: 'name',
    message: 'Name is required',
  });
});

describe('brand plus name', () => {
  test('must be unique, whatever the case, accents and spacing', async () => {
    await saveSoap({ brand: 'Mühle', name: 'Aloe Vera' });
    await expect(saveSoap({ brand: 'muhle ', name: 'ALOE  VERA' })).rejects.toMatchObject({
      field: 'name',
      message: 'Mühle Aloe Vera is already among your soaps.',
    });
  });

  test('may repeat in another category', async () => {
    await saveSoap({ name: 'Seville' });
    await expect(saveSoap({ name: 'Seville', category: 'splash' })).resolves.toMatchObject({
      category: 'splash',
    });
  });

  test('may repeat that of a deleted item', async () => {
    await core.runAction(deleteItem, (await saveSoap({ name: 'Seville' })).id);
    await expect(saveSoap({ name: 'Seville' })).resolves.toMatchObject({ deletedAt: null });
  });

  test('does not block the edit of a duplicate that a sync brought', async () => {
    await core.seedItem('soap', 'Seville');
    const { id } = await core.seedItem('soap', 'Seville');
    await expect(saveSoap({ id, name: 'Seville', rating: 4 })).resolves.toMatchObject({
      rating: 4,
    });
  });
});

describe('a free user', () => {
  beforeEach(() => {
    core.settings.tier = 'free';
  });

  test('can add a fifth item to a category', async () => {
    await seedSoaps(4);
    await expect(saveSoap({ name: 'Fifth' })).resolves.toMatchObject({ name: 'Fifth' });
  });

  test('cannot add a sixth, even after archiving one', async () => {
    const [soap] = await seedSoaps(5);
    await core.runAction(archiveItem, { itemId: soap.id, reason: 'notOwned' });
    await expect(saveSoap({ name: 'Sixth' })).rejects.toThrow(PremiumRequiredError);
  });

  test('cannot pass the limit by changing a category', async () => {
    await seedSoaps(5);
    const { id } = await core.seedItem('balm', 'Sixth');
    await expect(saveSoap({ id, name: 'Sixth' })).rejects.toThrow(PremiumRequiredError);
  });

  test('cannot add an image', async () => {
    await expect(saveSoap({ name: 'Cade', imageKey: `${randomUUID()}.jpg` })).rejects.toThrow(
      PremiumRequiredError,
    );
  });

  test('whose subscription lapsed can edit an item above the limit, and keeps its image', async () => {
    await seedSoaps(6);
    const { id, imageKey } = await core.seedItem('soap', 'Cade', {
      imageKey: `${randomUUID()}.jpg`,
    });
    await expect(saveSoap({ id, name: 'Cade II', imageKey })).resolves.toMatchObject({
      name: 'Cade II',
      imageKey,
    });
  });
});

test('a used item cannot change its category', async () => {
  const balm = await core.seedItem('balm', 'Nivea');
  await core.seedShave([balm]);
  await expect(saveSoap({ id: balm.id, name: 'Nivea' })).rejects.toMatchObject({
    field: 'category',
  });
});

test('a matching pair shows on both items', async () => {
  const splash = await core.seedItem('splash', 'Seville');
  const soap = await saveSoap({ name: 'Seville', matchIds: [splash.id] });
  expect((await core.runQuery(getItemDetail, splash.id)).matches).toMatchObject([{ id: soap.id }]);
});

test('a soap cannot be paired with a razor', async () => {
  const razor = await core.seedItem('razor', '34C');
  await expect(saveSoap({ name: 'Seville', matchIds: [razor.id] })).rejects.toMatchObject({
    field: 'matches',
  });
});

test('making a razor a straight sets its blade aside', async () => {
  const razor = await core.seedItem('razor', 'Bismarck');
  await core.seedLoad(razor, await core.seedItem('blade', 'Nacet'));
  await core.runAction(saveItem, { ...razor, format: 'straight' });
  expect((await core.runQuery(getItemDetail, razor.id)).loadedBlade).toBeNull();
});
