import { DAY, HOUR, START_INSTANT } from '../../../test/support/test-clock';
import {
  createTestDen,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/test-den';
import { getShave } from '../shaves/shave-queries';
import { moveBlade } from './blade-actions';
import { findRazorBlade } from './blade-queries';

const LAST_MONTH = START_INSTANT - 30 * DAY;

let den, razorR, razorS, bladeA, bladeB;

beforeEach(async () => {
  den = await createTestDen();
  ({ razorR, razorS, bladeA, bladeB } = den);
});

/** Logs a shave with blade A in razor R at each instant. The first one loads the blade. */
const logShavesAt = async (...instants) => {
  const shaves = [];
  for (const at of instants) shaves.push(await den.logShave(razorR, { blade: bladeA, at }));
  return shaves;
};

test('a backfilled shave takes its place in the numbering', async () => {
  const [monday, wednesday, tuesday] = await logShavesAt(MONDAY, WEDNESDAY, TUESDAY);
  expect(await den.getUseNumbers([monday, tuesday, wednesday])).toEqual([1, 2, 3]);
});

test('a shave from before a blade change counts on the old blade, without a reminder', async () => {
  den.settings.defaultThreshold = 2;
  await logShavesAt(MONDAY);
  await den.loadBlade(razorR, bladeB);
  expect(await den.logShave(razorR, { at: THURSDAY })).toMatchObject({
    useNumber: 2,
    reminder: undefined,
  });
  expect(await den.describeRazor(razorR)).toBe('B(0)');
});

test.each([2, 24, 47])(
  'a shave %i hours before the first load counts on that load',
  async (hours) => {
    await den.loadBlade(razorR, bladeA);
    expect((await den.logShave(razorR, { at: den.clock.now() - hours * HOUR })).useNumber).toBe(1);
  },
);

test('a shave more than 48 hours before the first load is proposed no blade', async () => {
  await den.loadBlade(razorR, bladeA);
  const { proposed } = await den.getOptions(razorR, { at: den.clock.now() - 49 * HOUR });
  expect(proposed.choice).toEqual({ kind: 'none' });
});

test('a fresh blade logged last month leaves the present blade in the razor', async () => {
  await den.loadBlade(razorR, bladeB, 2);
  expect((await den.logShave(razorR, { blade: bladeA, at: LAST_MONTH })).useNumber).toBe(1);
  expect(await den.describeRazor(razorR)).toBe('B(2)');
  expect(await den.describeSetAside()).toEqual([]);
});

test('a blade backfilled last month is proposed for the day after', async () => {
  await den.loadBlade(razorR, bladeB, 2);
  await logShavesAt(LAST_MONTH);
  expect((await den.logShave(razorR, { at: LAST_MONTH + DAY })).useNumber).toBe(2);
});

describe('editing a date to before a blade change', () => {
  let shave;

  beforeEach(async () => {
    await logShavesAt(MONDAY, TUESDAY);
    [shave] = (await den.loadBlade(razorR, bladeB, 1)).shaves;
  });

  test('proposes the earlier blade', async () => {
    expect((await den.editShave(shave, { at: WEDNESDAY })).useNumber).toBe(3);
    expect(await den.describeRazor(razorR)).toBe('B(0)');
  });

  test('can keep the saved link', async () => {
    await den.editShave(shave, { at: WEDNESDAY, option: 'As logged' });
    expect(await den.describeRazor(razorR)).toBe('B(1)');
  });
});

describe('editing a past shave to a fresh blade', () => {
  let shaves;

  beforeEach(async () => {
    shaves = await logShavesAt(MONDAY, WEDNESDAY, THURSDAY);
  });

  test('takes the later shaves along by default', async () => {
    await den.editShave(shaves[1], { option: 'Fresh blade' });
    expect(await den.getUseNumbers(shaves)).toEqual([1, 1, 2]);
    expect((await den.logShave(razorR)).useNumber).toBe(3);
  });

  test('can leave the later shaves on the old blade', async () => {
    await den.editShave(shaves[1], { option: 'Fresh blade', takesLaterShaves: false });
    const [monday, , thursday] = await Promise.all(
      shaves.map(({ id }) => den.runQuery(getShave, id)),
    );
    expect(thursday.bladeLoadId).toBe(monday.bladeLoadId);
  });

  test('takes a later move along', async () => {
    const { pieceId } = await den.runQuery(findRazorBlade, razorR.id);
    await den.performAction(moveBlade, { pieceId, razorId: razorS.id });
    await den.editShave(shaves[2], { option: 'Fresh blade' });
    expect([await den.describeRazor(razorR), await den.describeRazor(razorS)]).toEqual([
      null,
      'A(1)',
    ]);
  });

  test('of another item renames the blade in the shaves that it takes along', async () => {
    await den.editShave(shaves[1], { blade: bladeB, takesLaterShaves: true });
    expect((await den.runQuery(getShave, shaves[2].id)).items).toMatchObject([
      { name: 'R' },
      { name: 'B' },
    ]);
  });
});

test('a backfilled shave with a borrowed blade leaves the blade where it is now', async () => {
  await logShavesAt(MONDAY, THURSDAY);
  await den.logShave(razorS, { blade: bladeA, option: 'From R (use 2)', at: TUESDAY });
  expect([await den.describeRazor(razorR), await den.describeRazor(razorS)]).toEqual([
    'A(3)',
    null,
  ]);
});
