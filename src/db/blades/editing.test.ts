import { DAY, HOUR, MINUTE, START_INSTANT } from '../../../test/support/test-clock';
import {
  createTestDen,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/test-den';
import { archiveItem } from '../items/item-actions';
import { bladePieces } from '../schema';
import { deleteShave } from '../shaves/shave-actions';
import { correctCount, removeBlade } from './blade-actions';
import { readPiece } from './find-loads';
import { setBladeReminder } from './thresholds';

const FRESH = { option: 'Fresh blade' };

let den, razorR, razorS, bladeA, bladeB, pieceId;

// It is Friday, and R has held A(3) since before Monday.
beforeEach(async () => {
  den = await createTestDen();
  ({ razorR, razorS, bladeA, bladeB } = den);
  den.clock.instant = MONDAY - 9 * DAY;
  ({ pieceId } = await den.loadBlade(razorR, bladeA, 3));
  den.clock.instant = START_INSTANT;
});

describe('a blade change goes with the shave that made it', () => {
  test('to an earlier day', async () => {
    await den.editShave(await den.logShave(razorR, FRESH), { at: TUESDAY });
    expect((await den.logShave(razorR, { at: WEDNESDAY })).useNumber).toBe(2);
  });

  test('to a later day', async () => {
    await den.editShave(await den.logShave(razorR, { ...FRESH, at: TUESDAY }), { at: THURSDAY });
    expect((await den.logShave(razorR, { at: WEDNESDAY })).useNumber).toBe(4);
  });
});

test('deleting two blade changes, the older one first, returns the original blade', async () => {
  const shaves = [await den.logShave(razorR, FRESH), await den.logShave(razorR, FRESH)];
  for (const { id } of shaves) await den.performAction(deleteShave, id);
  expect(await den.describeRazor(razorR)).toBe('A(3)');
});

test('deleting a blade change returns the blade that an edit put before it', async () => {
  const monday = await den.logShave(razorR, { at: MONDAY });
  const thursday = await den.logShave(razorR, { ...FRESH, at: THURSDAY });
  await den.editShave(monday, FRESH);
  await den.performAction(deleteShave, thursday.id);
  expect(await den.describeRazor(razorR)).toBe('A(1)');
});

test('"Fresh blade" just before a change that was already entered is that blade', async () => {
  await den.loadBlade(razorR, bladeA);
  await den.logShave(razorR, { ...FRESH, at: START_INSTANT - 2 * HOUR });
  expect(await den.describeRazor(razorR)).toBe('A(1)');
});

test('editing a shave back to the razor that it moved the blade from keeps the blade', async () => {
  const shave = await den.logShave(razorS, { blade: bladeA, option: 'From R (use 4)' });
  await den.editShave(shave, { razor: razorR });
  expect([await den.describeRazor(razorR), await den.describeRazor(razorS)]).toEqual([
    'A(4)',
    null,
  ]);
});

test('changing the make on the shave that loaded a blade changes that blade', async () => {
  const monday = await den.logShave(razorS, { blade: bladeA, at: MONDAY });
  await den.logShave(razorS, { at: TUESDAY });
  await den.editShave(monday, { blade: bladeB });
  expect(await den.describeRazor(razorS)).toBe('B(2)');
  expect(await den.readTable(bladePieces)).toHaveLength(2);
});

test('a time edit that crosses no blade change keeps the saved link', async () => {
  await den.loadBlade(razorR, bladeA);
  den.clock.advanceBy(HOUR);
  const shave = await den.logShave(razorR, { option: 'Before the change' });
  expect((await den.editShave(shave, { at: den.clock.now() - 5 * MINUTE })).useNumber).toBe(4);
});

test('a shave with an archived razor loads no new blade', async () => {
  await den.performAction(archiveItem, { itemId: razorR.id, reason: 'onLoan' });
  await den.logShave(razorR, { blade: bladeA });
  expect(await den.readTable(bladePieces)).toHaveLength(1);
});

test('an archived blade item is not proposed fresh for an empty razor', async () => {
  await den.performAction(archiveItem, { itemId: bladeB.id, reason: 'notOwned' });
  expect((await den.getOptions(razorS, { blade: bladeB })).proposed.label).toBe('Not counted');
});

test('correcting a blade that is set aside leaves its old razor empty', async () => {
  den.clock.instant = MONDAY;
  await den.performAction(removeBlade, { pieceId, endReason: 'setAside' });
  den.clock.instant = START_INSTANT;
  await den.performAction(correctCount, { pieceId, uses: 4 });
  await den.logShave(razorR, { blade: bladeB, at: THURSDAY });
  expect(await den.describeRazor(razorR)).toBe('B(1)');
});

test('a threshold set after a move outlasts the reversal of that move', async () => {
  const shave = await den.logShave(razorS, { blade: bladeA, option: 'From R (use 4)' });
  await den.performAction(setBladeReminder, { pieceId, threshold: 20, remindersOff: false });
  await den.performAction(deleteShave, shave.id);
  expect((await den.runQuery(readPiece, pieceId)).threshold).toBe(20);
});

describe('editing a blade change back to the same blade', () => {
  let shaves;

  beforeEach(async () => {
    shaves = [await den.logShave(razorR, FRESH), await den.logShave(razorR)];
  });

  test('takes the later shaves along by default', async () => {
    await den.editShave(shaves[0], { option: 'Same blade' });
    expect(await den.getUseNumbers(shaves)).toEqual([4, 5]);
    expect(await den.describeRazor(razorR)).toBe('A(5)');
  });

  test('can leave the later shaves on the new blade', async () => {
    await den.editShave(shaves[0], { option: 'Same blade', takesLaterShaves: false });
    expect(await den.getUseNumbers(shaves)).toEqual([4, 1]);
  });
});

test('backfilling day by day, newest first, stays on one blade', async () => {
  await den.logShave(razorS, { blade: bladeB });
  for (const at of [THURSDAY, WEDNESDAY, TUESDAY, MONDAY]) await den.logShave(razorS, { at });
  expect(await den.describeRazor(razorS)).toBe('B(5)');
});
