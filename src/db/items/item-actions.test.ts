import { createTestCore } from '../../../test/support/test-core';
import { getShave } from '../shaves/shave-queries';
import { deleteItem, moveToAdditionalCare } from './item-actions';
import { getItemDetail } from './item-detail';
import { saveItem } from './save-item';

let core, fragrance;

beforeEach(async () => {
  core = await createTestCore();
  fragrance = await core.seedItem('fragrance', '4711');
});

test('an item that a shave refers to cannot be deleted', async () => {
  await core.seedShave([fragrance]);
  await expect(core.runAction(deleteItem, fragrance.id)).rejects.toThrow('Archive it instead');
});

describe('moving a fragrance to additional care', () => {
  test('leaves it in its past shaves', async () => {
    const shave = await core.seedShave([fragrance]);
    await core.runAction(moveToAdditionalCare, fragrance.id);
    expect((await core.runQuery(getShave, shave.id)).items).toMatchObject([
      { slot: 'fragrance', category: 'additionalCare' },
    ]);
  });

  test('removes its matching pairs', async () => {
    const soap = await core.seedItem('soap', 'Tabac');
    await core.runAction(saveItem, { ...soap, matchIds: [fragrance.id] });
    await core.runAction(moveToAdditionalCare, fragrance.id);
    expect((await core.runQuery(getItemDetail, fragrance.id)).matches).toEqual([]);
  });

  test('is refused when that name is already there', async () => {
    await core.seedItem('additionalCare', '4711');
    await expect(core.runAction(moveToAdditionalCare, fragrance.id)).rejects.toThrow(
      'already among',
    );
  });
});
