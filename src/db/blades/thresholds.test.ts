import { createTestDen } from '../../../test/support/test-den';
import { deleteShave } from '../shaves/shave-actions';
import { moveBlade } from './blade-actions';
import { findRazorBlade, listDueBlades } from './blade-queries';
import { applyPreference, setBladeReminder, setPreferredThreshold } from './thresholds';

let den, razorR, razorS, bladeA, bladeB;

beforeEach(async () => {
  den = await createTestDen();
  ({ razorR, razorS, bladeA, bladeB } = den);
});

const listDueRazorNames = async () =>
  (await den.runQuery(listDueBlades)).map(({ razor }) => razor.name);
const getThreshold = async (razor) => (await den.runQuery(findRazorBlade, razor.id)).threshold;

describe('a blade that has reached its threshold', () => {
  let pieceId, shaves;

  beforeEach(async () => {
    den.settings.defaultThreshold = 3;
    ({ pieceId, shaves } = await den.loadBlade(razorR, bladeA, 3));
  });

  test('reminds on the shave that reached it', () => {
    expect(shaves.map(({ reminder }) => reminder?.razor.name)).toEqual([undefined, undefined, 'R']);
  });

  test('stays due, without a second reminder', async () => {
    expect((await den.logShave(razorR)).reminder).toBeUndefined();
    expect(await listDueRazorNames()).toEqual(['R']);
  });

  test('reminds again after that shave is deleted and another is logged', async () => {
    await den.performAction(deleteShave, shaves[2].id);
    expect(await listDueRazorNames()).toEqual([]);
    expect((await den.logShave(razorR)).reminder).toMatchObject({ uses: 3 });
  });

  test('does not remind when the notes of that shave are edited', async () => {
    expect(await den.editShave(shaves[2], { notes: 'Tugged' })).toMatchObject({
      useNumber: 3,
      reminder: undefined,
    });
  });

  test('reminds again after "keep going" for one more use', async () => {
    await den.performAction(setBladeReminder, { pieceId, threshold: 4, remindersOff: false });
    expect(await listDueRazorNames()).toEqual([]);
    expect((await den.logShave(razorR)).reminder).toMatchObject({ uses: 4 });
  });

  test('is never due once its reminders are off', async () => {
    await den.performAction(setBladeReminder, { pieceId, threshold: 3, remindersOff: true });
    expect((await den.logShave(razorR)).reminder).toBeUndefined();
    expect(await listDueRazorNames()).toEqual([]);
  });
});

test('lowering the threshold makes a blade due at once, and the next shave reminds', async () => {
  const { pieceId, shaves } = await den.loadBlade(razorR, bladeA, 4);
  await den.performAction(setBladeReminder, { pieceId, threshold: 3, remindersOff: false });
  expect(await listDueRazorNames()).toEqual(['R']);
  expect((await den.editShave(shaves[3], { notes: 'Tugged' })).reminder).toBeUndefined();
  expect((await den.logShave(razorR)).reminder).toMatchObject({ uses: 5 });
});

test('a fresh blade with a threshold of 1 reminds on its first shave', async () => {
  den.settings.defaultThreshold = 1;
  expect((await den.logShave(razorR, { blade: bladeA })).reminder).toMatchObject({ uses: 1 });
});

test("a blade item's preference comes before the default", async () => {
  await den.performAction(setPreferredThreshold, { bladeId: bladeA.id, threshold: 9 });
  await den.loadBlade(razorR, bladeA);
  await den.loadBlade(razorS, bladeB);
  expect([await getThreshold(razorR), await getThreshold(razorS)]).toEqual([9, 5]);
});

test('applying a new default skips the blades that have a preference', async () => {
  await den.loadBlade(razorR, bladeA);
  await den.loadBlade(razorS, bladeB);
  await den.performAction(setPreferredThreshold, { bladeId: bladeA.id, threshold: 9 });
  await den.performAction(applyPreference, { bladeId: null, threshold: 2 });
  expect([await getThreshold(razorR), await getThreshold(razorS)]).toEqual([9, 2]);
});

test('a moved blade keeps its threshold', async () => {
  const { pieceId } = await den.loadBlade(razorR, bladeA);
  await den.performAction(setBladeReminder, { pieceId, threshold: 12, remindersOff: false });
  await den.performAction(moveBlade, { pieceId, razorId: razorS.id });
  expect(await getThreshold(razorS)).toBe(12);
});

test.each([0, 1000, 2.5])('a threshold of %d is refused', async (threshold) => {
  const { pieceId } = await den.loadBlade(razorR, bladeA);
  await expect(
    den.performAction(setBladeReminder, { pieceId, threshold, remindersOff: false }),
  ).rejects.toThrow('Enter a whole number from 1 to 999');
});
