import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { MINUTE } from '../../../test/support/test-clock';
import { buildShaveInput } from '../../../test/support/test-den';
import { createTestServices } from '../../../test/support/test-services';
import { bladeEndpoints } from '../blades';
import { denEndpoints } from '../den';
import { openStore } from '../open-store';
import { readQuery } from '../read-query';
import { shaveEndpoints } from '../shaves';
import { answerPermissionPrompt, reminderEndpoints, setRepeatTime } from '.';

let services, app, razor, blade, load;

const runAction = async (endpoint, input) => {
  services.clock.advanceBy(MINUTE);
  const { result } = await app.store.dispatch(endpoint.initiate(input)).unwrap();
  await flushPromises();
  return result;
};

const addItem = (category, name, fields?) =>
  runAction(denEndpoints.saveItem, { id: randomUUID(), category, brand: '', name, ...fields });
const loadFreshBlade = () =>
  runAction(bladeEndpoints.loadBlade, { razorId: razor.id, bladeId: blade.id });
const logShave = () =>
  runAction(
    shaveEndpoints.logShave,
    buildShaveInput([razor], { blade: { kind: 'load', loadId: load.id } }),
  );
const listSent = () => services.device.getState().notifications;
const readStatus = () => app.store.dispatch(readQuery(reminderEndpoints.getReminderStatus));

beforeEach(async () => {
  services = createTestServices({ notificationPermission: 'granted' });
  app = await openStore(services);
  razor = await addItem('razor', '34C', { brand: 'Merkur' });
  blade = await addItem('blade', 'Nacet', { bladeThreshold: 1 });
  ({ load } = await loadFreshBlade());
});

afterEach(() => app.close());

test('the shave that reaches the threshold sends a notification about its razor', async () => {
  await logShave();
  expect(listSent()).toMatchObject([
    { title: 'Time to change the blade in Merkur 34C', razorId: razor.id, isWithdrawn: false },
  ]);
});

test('a restart and another shave send no second notification', async () => {
  await logShave();
  await app.close();
  app = await openStore(services);
  await logShave();
  expect(listSent()).toHaveLength(1);
});

test.each([
  ['loading a fresh blade', loadFreshBlade],
  [
    'archiving the razor',
    () => runAction(denEndpoints.archiveItem, { itemId: razor.id, reason: 'onLoan' }),
  ],
  [
    'keeping going',
    () =>
      runAction(bladeEndpoints.setBladeReminder, {
        pieceId: load.pieceId,
        threshold: 4,
        remindersOff: false,
      }),
  ],
])('%s withdraws the notification and its repeat', async (_title, dealWithBlade) => {
  await app.store.dispatch(setRepeatTime('06:30'));
  await logShave();
  await dealWithBlade();
  expect(listSent().map(({ isWithdrawn }) => isWithdrawn)).toEqual([true, true]);
});

test('the repeat is scheduled once, for the next occurrence of its time', async () => {
  await app.store.dispatch(setRepeatTime('06:30'));
  await logShave();
  await logShave();
  expect(listSent().map(({ deliverAt }) => deliverAt)).toEqual([
    undefined,
    Date.parse('2027-01-09T06:30Z'),
  ]);
});

test('the repeat is scheduled again when a blade change is undone', async () => {
  await app.store.dispatch(setRepeatTime('06:30'));
  await logShave();
  await runAction(bladeEndpoints.undoLoad, (await loadFreshBlade()).load.id);
  expect(listSent().filter(({ isWithdrawn }) => !isWithdrawn)).toMatchObject([
    { deliverAt: Date.parse('2027-01-09T06:30Z') },
  ]);
});

test('turning the repeat off withdraws only the repeat', async () => {
  await logShave();
  await app.store.dispatch(setRepeatTime('06:30'));
  await app.store.dispatch(setRepeatTime(null));
  expect(listSent().map(({ isWithdrawn }) => isWithdrawn)).toEqual([false, true]);
});

test('a reminder waits for the answer to the permission prompt', async () => {
  services.device.setState({ notificationPermission: 'undetermined' });
  await logShave();
  await app.store.dispatch(answerPermissionPrompt(true));
  await flushPromises();
  expect(listSent()).toHaveLength(1);
});

describe('when sending fails', () => {
  beforeEach(() => {
    services.notifications.sendNotification = () =>
      Promise.reject(new Error('scheduler unavailable'));
  });

  test('the shave is saved and the blade is marked for a banner', async () => {
    expect((await logShave()).useNumber).toBe(1);
    expect((await readStatus()).undeliveredPieceIds).toEqual([load.pieceId]);
  });

  test('the mark goes once the blade is changed', async () => {
    await logShave();
    await loadFreshBlade();
    expect((await readStatus()).undeliveredPieceIds).toEqual([]);
  });
});
