import { DAY } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { outbox } from '../schema';
import { createRecord, readRecord, undoRevisions, updateRecord } from '.';

let core, soap;

beforeEach(async () => {
  core = await createTestCore();
  soap = await core.seedItem('soap', 'Tabac');
});

const renameSoap = (tx, name) => updateRecord(tx, 'item', soap.id, { name });
const readSoap = () => core.runQuery((context) => readRecord(context, 'item', soap.id));

test('an edit under a slow clock is still newer than the version it edits', async () => {
  core.clock.advanceBy(-DAY);
  await core.runAction(renameSoap, 'Cade');
  expect((await readSoap()).updatedAt).toBe(soap.updatedAt + 1);
});

test('an edit queues its version for upload', async () => {
  const { updatedAt } = await core.getResult(renameSoap, 'Cade');
  expect(await core.readTable(outbox)).toMatchObject([{ recordId: soap.id, updatedAt }]);
});

test.each(['007', '{"a": 1}', `"'); drop table items; --`, 'Mühle \\ 🪒'])(
  'the name %s is stored as typed',
  async (name) => {
    await core.runAction(renameSoap, name);
    expect((await readSoap()).name).toBe(name);
  },
);

test('a name over the limit is refused at its field', async () => {
  await expect(core.runAction(renameSoap, 'x'.repeat(121))).rejects.toMatchObject({
    field: 'name',
    message: 'Use at most 120 characters',
  });
});

test('a failed action writes nothing', async () => {
  const renameThenFail = async (tx) => {
    await renameSoap(tx, 'Cade');
    throw new Error('disk full');
  };
  await expect(core.runAction(renameThenFail)).rejects.toThrow('disk full');
  expect(await readSoap()).toEqual(soap);
});

test('undo restores the state before the first of several writes', async () => {
  const { revisions } = await core.runAction(async (tx) => {
    await renameSoap(tx, 'Cade');
    await renameSoap(tx, 'Seville');
  });
  await core.runAction(undoRevisions, revisions);
  expect((await readSoap()).name).toBe('Tabac');
});

test('undo deletes a record that the action created', async () => {
  const { result, revisions } = await core.runAction((tx) =>
    createRecord(tx, 'scentTag', { label: 'fern' }),
  );
  await core.runAction(undoRevisions, revisions);
  const tag = await core.runQuery((context) => readRecord(context, 'scentTag', result.id));
  expect(tag.deletedAt).toBe(core.clock.now());
});

test('undo is refused once the record has changed again', async () => {
  const { revisions } = await core.runAction(renameSoap, 'Cade');
  await core.runAction(renameSoap, 'Seville');
  await expect(core.runAction(undoRevisions, revisions)).rejects.toThrow('cannot be undone');
});
