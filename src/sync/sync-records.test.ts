import { randomUUID } from 'node:crypto';
import { MAX_CHANGES_PER_PAGE, MAX_NOTES_LENGTH } from '@third-pass/protocol';
import { BACKEND_HOSTS } from '../../test/support/backend-hosts';
import { buildShave } from '../../test/support/builders';
import { createSyncedDen, syncInOrder } from '../../test/support/synced-den';
import { DAY, HOUR } from '../../test/support/test-clock';
import { createEmail } from '../../test/support/test-server';
import { deleteItem, unarchiveItem } from '../db/items/item-actions';
import { listItems } from '../db/items/item-lists';
import { saveItem } from '../db/items/save-item';
import { listTags } from '../db/items/tags';
import { createRecords, deleteRecord } from '../db/records';
import { shaves } from '../db/schema';
import { deleteShave } from '../db/shaves/shave-actions';

const LOST_REQUEST = { failure: 'unavailable' };
const LOST_REPLY = { isReplyLost: true };

const editItem = (den, { id, category, brand, name }, changes) =>
  den.performAction(saveItem, { id, category, brand, name, ...changes });
const addSoap = (den, name, fields?) =>
  den.getResult(saveItem, { id: randomUUID(), category: 'soap', brand: '', name, ...fields });
const seedShaves = (den, razor, count, fields?) => {
  const fieldsList = Array.from({ length: count }, () => buildShave([razor], fields));
  return den.getResult((tx) => createRecords(tx, 'shave', fieldsList));
};
const countShaves = async (den) =>
  (await den.readTable(shaves)).filter(({ deletedAt }) => deletedAt === null).length;

describe.each(BACKEND_HOSTS)('with %s', (_name, startHost) => {
  let host, email, phone, otherPhone, razor, restoreEmptyServer;

  beforeAll(async () => {
    host = await startHost();
    restoreEmptyServer = await host.createBackup();
  });
  beforeEach(async () => {
    email = createEmail();
    phone = await createSyncedDen(host, email);
    otherPhone = await createSyncedDen(host, email);
    razor = phone.razorR;
    await syncInOrder(phone, otherPhone, phone);
  });
  afterAll(() => host?.close());

  const readRazorNames = () =>
    Promise.all([phone, otherPhone].map(async (den) => (await den.readRecord('item', razor)).name));

  test('two offline phones each log with A(2), and both get uses 3 and 4', async () => {
    await phone.loadBlade(razor, phone.bladeA, 2);
    await syncInOrder(phone, otherPhone);
    otherPhone.clock.advanceBy(HOUR);
    const logged = [await phone.logShave(razor), await otherPhone.logShave(razor)];
    await syncInOrder(otherPhone, phone, otherPhone);

    for (const den of [phone, otherPhone]) {
      expect(await den.getUseNumbers(logged)).toEqual([3, 4]);
      expect(await den.describeRazor(razor)).toBe('A(4)');
    }
  });

  test('the later edit wins, though it reaches the server first', async () => {
    otherPhone.clock.advanceBy(HOUR);
    await editItem(phone, razor, { name: 'Earlier' });
    await editItem(otherPhone, razor, { name: 'Later' });
    await syncInOrder(otherPhone, phone, otherPhone);
    expect(await readRazorNames()).toEqual(['Later', 'Later']);
  });

  test('edits in the same millisecond end the same on both phones', async () => {
    await editItem(phone, razor, { name: 'Alpha' });
    await editItem(otherPhone, razor, { name: 'Beta' });
    await syncInOrder(phone, otherPhone, phone);
    expect(await readRazorNames()).toEqual(['Beta', 'Beta']);
  });

  test('a phone with a slow clock does not lose its edit', async () => {
    otherPhone.clock.advanceBy(-DAY);
    await editItem(otherPhone, razor, { name: 'Renamed' });
    await syncInOrder(otherPhone, phone);
    expect(await readRazorNames()).toEqual(['Renamed', 'Renamed']);
  });

  test('a shave on one phone does not overwrite a rename on the other', async () => {
    await editItem(phone, razor, { name: 'Renamed' });
    otherPhone.clock.advanceBy(HOUR);
    await otherPhone.logShave(razor);
    await syncInOrder(phone, otherPhone, phone);
    expect(await readRazorNames()).toEqual(['Renamed', 'Renamed']);
  });

  test('an edit made while its record is being sent is not lost', async () => {
    await editItem(phone, razor, { name: 'Sent' });
    jest.spyOn(phone.backend, 'exchangeChanges').mockImplementationOnce(async (...inputs) => {
      await editItem(phone, razor, { name: 'Edited' });
      return host.backend.exchangeChanges(...inputs);
    });
    await syncInOrder(phone, otherPhone);
    expect(await readRazorNames()).toEqual(['Edited', 'Edited']);
  });

  test.each([
    ['request', LOST_REQUEST],
    ['reply', LOST_REPLY],
  ])('after a lost %s the shave stays queued, and then arrives once', async (_part, fault) => {
    await phone.logShave(razor);
    await expect(phone.sync([fault])).rejects.toMatchObject({ reason: 'unavailable' });
    expect((await phone.getSummary()).waitingCount).toBe(1);

    await syncInOrder(phone, otherPhone);
    expect((await phone.getSummary()).waitingCount).toBe(0);
    expect(await countShaves(otherPhone)).toBe(1);
  });

  test('a log of several pages arrives whole, on a free phone too', async () => {
    otherPhone.settings.tier = 'free';
    await seedShaves(phone, razor, 2_100);
    await syncInOrder(phone, otherPhone);
    expect(await countShaves(otherPhone)).toBe(2_100);
  });

  test('records that together exceed the body limit go in several requests', async () => {
    await seedShaves(phone, razor, 100, { notes: '剃'.repeat(MAX_NOTES_LENGTH) });
    await syncInOrder(phone, otherPhone);
    expect(await countShaves(otherPhone)).toBe(100);
  });

  describe('a refused record', () => {
    beforeEach(async () => {
      await editItem(phone, razor, { aggression: 5 });
      await phone.driver.executeScript('update items set aggression = 99 where aggression = 5');
      await phone.logShave(razor);
      await syncInOrder(phone, otherPhone);
    });

    test('does not block the rest', async () => {
      expect(await countShaves(otherPhone)).toBe(1);
    });

    test('is reported by name, with the reason', async () => {
      expect(await phone.getSummary()).toMatchObject({
        waitingCount: 0,
        refusals: [{ name: 'R', reason: 'aggression: Enter a whole number from 1 to 10' }],
      });
    });

    test('is sent again once it is edited', async () => {
      await editItem(phone, razor, { aggression: 7 });
      await syncInOrder(phone, otherPhone);
      expect((await otherPhone.readRecord('item', razor)).aggression).toBe(7);
    });
  });

  test('a server restored from an older dump gets back what it lost', async () => {
    const restoreBackup = await host.createBackup();
    await phone.logShave(razor);
    await phone.sync();
    await restoreBackup();
    await seedShaves(otherPhone, razor, 5);
    await syncInOrder(otherPhone, phone, otherPhone);
    expect([await countShaves(phone), await countShaves(otherPhone)]).toEqual([6, 6]);
  });

  test('an emptied server gets the whole den once the user has signed in again', async () => {
    await phone.loadBlade(razor, phone.bladeA, 2);
    await phone.sync();
    await restoreEmptyServer();
    await expect(phone.sync()).rejects.toMatchObject({ reason: 'unauthorized' });

    const session = await host.backend.createSession(await host.issueGrant(email));
    await phone.sync([], { session });
    const newPhone = await createSyncedDen(host, email);
    await newPhone.sync();
    expect(await newPhone.describeRazor(razor)).toBe('A(2)');
  });

  test('the same tag made on two phones becomes one', async () => {
    await addSoap(phone, 'Seville', { tags: ['Bergamot'] });
    await addSoap(otherPhone, 'Tabac', { tags: ['bergamot'] });
    await syncInOrder(phone, otherPhone, phone);
    for (const den of [phone, otherPhone]) {
      expect(await den.runQuery(listTags)).toEqual([{ label: 'Bergamot', itemCount: 2 }]);
    }
  });

  test('the same item made on two phones stays as two, marked and editable', async () => {
    const soaps = [await addSoap(phone, 'Tabac'), await addSoap(otherPhone, 'Tabac')];
    await syncInOrder(otherPhone, phone);
    for (const soap of soaps) await editItem(phone, soap, { rating: 4 });

    const filter = { category: 'soap', search: '', sort: 'name', limit: 10 };
    const expected = { name: 'Tabac', rating: 4, isDuplicate: true };
    expect(await phone.runQuery(listItems, filter)).toMatchObject([expected, expected]);
  });

  describe('an item deleted on one phone', () => {
    test('and shaved with on another comes back archived on both', async () => {
      phone.clock.advanceBy(DAY);
      await phone.performAction(deleteItem, razor.id);
      await otherPhone.logShave(razor);
      await syncInOrder(phone, otherPhone, phone);

      const restored = await phone.readRecord('item', razor);
      expect(restored).toMatchObject({ deletedAt: null, status: 'archived' });
      expect(await otherPhone.readRecord('item', razor)).toEqual(restored);
    });

    test('is not archived again by a phone that restores it late', async () => {
      await phone.performAction(deleteItem, razor.id);
      await otherPhone.logShave(razor);
      await phone.sync();
      await otherPhone.sync([{}, LOST_REQUEST]).catch(() => {});
      await otherPhone.performAction(unarchiveItem, razor.id);
      phone.clock.advanceBy(DAY);
      await syncInOrder(phone, otherPhone, phone);
      expect((await phone.readRecord('item', razor)).status).toBe('active');
    });

    test('after its shave stays deleted', async () => {
      const shave = await phone.logShave(razor);
      await syncInOrder(phone, otherPhone);
      await phone.performAction(deleteShave, shave.id);
      await phone.performAction(deleteItem, razor.id);
      await syncInOrder(phone, otherPhone);
      expect((await otherPhone.readRecord('item', razor)).deletedAt).not.toBeNull();
    });

    test('after its shaves stays deleted when the other phone syncs between two pages', async () => {
      const logged = await seedShaves(phone, razor, MAX_CHANGES_PER_PAGE + 1);
      await syncInOrder(phone, otherPhone);
      await phone.performAction(async (tx) => {
        for (const { id } of logged) await deleteRecord(tx, 'shave', id);
      });
      await phone.performAction(deleteItem, razor.id);

      await phone.sync([{}, LOST_REQUEST]).catch(() => {});
      await syncInOrder(otherPhone, phone, otherPhone);
      expect((await otherPhone.readRecord('item', razor)).deletedAt).not.toBeNull();
    });
  });
});
