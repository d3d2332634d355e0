import { createTestCore } from '../../../test/support/test-core';
import { createRecord } from '../records';
import { getItemDetail } from './item-detail';
import { saveItem } from './save-item';
import { listTags, removeTag, renameTag } from './tags';

let core, soap;

beforeEach(async () => {
  core = await createTestCore();
  soap = await core.seedItem('soap', 'Seville');
  await core.runAction(saveItem, { ...soap, tags: ['lime', 'fern'] });
});

const readTags = async (item) => (await core.runQuery(getItemDetail, item.id)).tags;

test('a label that differs only in case is the same tag', async () => {
  await core.runAction(saveItem, { ...soap, tags: ['lime', 'LIME'] });
  expect(await readTags(soap)).toEqual(['lime']);
});

test('a label of more than 30 characters is refused', async () => {
  await expect(core.runAction(saveItem, { ...soap, tags: ['x'.repeat(31)] })).rejects.toThrow(
    'at most 30',
  );
});

test('renaming a tag to another one merges them', async () => {
  await core.runAction(renameTag, { label: 'lime', newLabel: 'Fern' });
  expect(await core.runQuery(listTags)).toEqual([{ label: 'Fern', itemCount: 1 }]);
});

describe('a tag that two phones each created', () => {
  let splash;

  beforeEach(async () => {
    const tag = await core.getResult((tx) => createRecord(tx, 'scentTag', { label: 'Lime' }));
    splash = await core.seedItem('splash', 'Clubman', { tagIds: [tag.id] });
  });

  test('is listed once', async () => {
    expect(await core.runQuery(listTags)).toEqual([
      { label: 'fern', itemCount: 1 },
      { label: 'Lime', itemCount: 2 },
    ]);
  });

  test('is renamed on every item', async () => {
    await core.runAction(renameTag, { label: 'Lime', newLabel: 'citron' });
    expect([await readTags(soap), await readTags(splash)]).toEqual([
      ['citron', 'fern'],
      ['citron'],
    ]);
  });

  test('is removed from every item', async () => {
    await core.runAction(removeTag, 'Lime');
    expect([await readTags(soap), await readTags(splash)]).toEqual([['fern'], []]);
  });
});
