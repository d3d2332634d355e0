import { DAY } from '../../../test/support/test-clock';
import { createTestDen } from '../../../test/support/test-den';
import { archiveItem, deleteItem } from '../items/item-actions';
import { saveItem } from '../items/save-item';
import { undoRevisions } from '../records';
import { bladePieces } from '../schema';
import { correctCount, loadBlade, moveBlade, removeBlade } from './blade-actions';
import { listEarlierBlades } from './blade-history';
import { getBladeItemUsage, getStockLeft } from './blade-queries';

let den, razorR, razorS, bladeA, bladeB;

beforeEach(async () => {
  den = await createTestDen();
  ({ razorR, razorS, bladeA, bladeB } = den);
});

const moveToRazor = (razor, { pieceId }) =>
  den.performAction(moveBlade, { pieceId, razorId: razor.id });
const setAside = ({ pieceId }) =>
  den.performAction(removeBlade, { pieceId, endReason: 'setAside' });

describe('moving a blade', () => {
  test('carries its count, empties the old razor and sets the displaced blade aside', async () => {
    const pieceA = await den.loadBlade(razorR, bladeA, 3);
    await den.loadBlade(razorS, bladeB, 1);
    await moveToRazor(razorS, pieceA);
    expect((await den.logShave(razorS)).useNumber).toBe(4);
    expect(await den.describeRazor(razorR)).toBeNull();
    expect(await den.describeSetAside()).toEqual(['B(1)']);
  });

  test('discards a displaced blade that was due', async () => {
    const pieceA = await den.loadBlade(razorR, bladeA, 3);
    await den.loadBlade(razorS, bladeB, 5);
    await moveToRazor(razorS, pieceA);
    expect(await den.describeSetAside()).toEqual([]);
  });

  test('there and back leaves each blade with only its own shaves', async () => {
    const pieceA = await den.loadBlade(razorR, bladeA, 1);
    await moveToRazor(razorS, pieceA);
    await den.loadBlade(razorR, bladeB, 2);
    await den.logShave(razorS);
    await moveToRazor(razorR, pieceA);
    await den.logShave(razorR);
    expect(await den.describeRazor(razorR)).toBe('A(3)');
    expect(await den.describeSetAside()).toEqual(['B(2)']);
  });

  test('works under a clock that has been set back', async () => {
    const pieceA = await den.loadBlade(razorR, bladeA, 1);
    den.clock.advanceBy(-DAY);
    await moveToRazor(razorS, pieceA);
    await den.logShave(razorS);
    expect(await den.describeRazor(razorS)).toBe('A(2)');
  });
});

test('a blade that was set aside goes on from its count', async () => {
  const pieceA = await den.loadBlade(razorR, bladeA, 2);
  await setAside(pieceA);
  expect(await den.describeSetAside()).toEqual(['A(2)']);
  await moveToRazor(razorR, pieceA);
  expect((await den.logShave(razorR)).useNumber).toBe(3);
});

test('a discarded blade can be set aside instead', async () => {
  const pieceA = await den.loadBlade(razorR, bladeA, 2);
  await den.loadBlade(razorR, bladeB);
  await setAside(pieceA);
  expect(await den.describeSetAside()).toEqual(['A(2)']);
});

test('a blade loaded as already used counts on from there', async () => {
  await den.performAction(loadBlade, { razorId: razorR.id, bladeId: bladeA.id, startUses: 64 });
  expect((await den.logShave(razorR)).useNumber).toBe(65);
});

test('undoing a fresh blade restores the old one', async () => {
  await den.loadBlade(razorR, bladeA, 5);
  const { revisions } = await den.performAction(loadBlade, {
    razorId: razorR.id,
    bladeId: bladeA.id,
  });
  await den.performAction(undoRevisions, revisions);
  expect(await den.readTable(bladePieces)).toMatchObject([{ state: 'loaded', uses: 5 }]);
});

describe('correcting the count', () => {
  let piece;

  beforeEach(async () => {
    piece = await den.loadBlade(razorR, bladeA, 3);
    den.clock.advanceBy(3 * DAY);
  });

  const setCount = (uses) => den.performAction(correctCount, { pieceId: piece.pieceId, uses });

  test('leaves the earlier shaves as they are', async () => {
    await setCount(5);
    const next = await den.logShave(razorR);
    expect(await den.getUseNumbers([...piece.shaves, next])).toEqual([1, 2, 3, 6]);
  });

  test('does not count the missed shaves twice when they are backfilled', async () => {
    await setCount(5);
    const next = await den.logShave(razorR);
    const fourth = await den.logShave(razorR, { at: den.clock.now() - 2 * DAY });
    const fifth = await den.logShave(razorR, { at: den.clock.now() - DAY });
    expect(await den.getUseNumbers([fourth, fifth, next])).toEqual([4, 5, 6]);
  });

  test('of a blade that is set aside leaves it there', async () => {
    await setAside(piece);
    await setCount(1);
    expect(await den.describeSetAside()).toEqual(['A(1)']);
  });
});

describe('the den', () => {
  test('archiving a razor sets its blade aside', async () => {
    await den.loadBlade(razorR, bladeA, 5);
    await den.performAction(archiveItem, { itemId: razorR.id, reason: 'onLoan' });
    expect(await den.describeSetAside()).toEqual(['A(5)']);
  });

  test('deleting a razor sets its blade aside', async () => {
    await den.loadBlade(razorR, bladeA);
    await den.performAction(deleteItem, razorR.id);
    expect(await den.describeSetAside()).toEqual(['A(0)']);
  });

  test('an archived blade item keeps counting, but is not offered fresh', async () => {
    await den.loadBlade(razorR, bladeA, 1);
    await den.performAction(archiveItem, { itemId: bladeA.id, reason: 'notOwned' });
    expect((await den.getOptions(razorR)).options).toMatchObject([{ label: 'Same blade' }]);
    expect((await den.logShave(razorR)).useNumber).toBe(2);
  });

  test('deleting an unused blade item empties the razor', async () => {
    await den.loadBlade(razorR, bladeA);
    await den.performAction(deleteItem, bladeA.id);
    expect(await den.readTable(bladePieces)).toEqual([]);
  });
});

test('taking out the blade that won a sync conflict does not bring the other one back', async () => {
  await den.seedLoad(razorR, bladeB, { loadedAt: den.clock.now() - DAY });
  await setAside(await den.seedLoad(razorR, bladeA));
  expect(await den.describeRazor(razorR)).toBeNull();
});

test('the stock is the last count less the fresh loads since', async () => {
  await den.loadBlade(razorR, bladeA, 1);
  await den.performAction(saveItem, { ...bladeA, stockCount: 10 });
  await moveToRazor(razorS, await den.loadBlade(razorR, bladeA, 1));
  await den.performAction(loadBlade, { razorId: razorR.id, bladeId: bladeA.id, startUses: 2 });
  await den.logShave(razorR, { option: 'Fresh blade' });
  expect(await den.runQuery(getStockLeft, bladeA.id)).toBe(8);
});

test('the average life of a blade item counts only the blades that were used up', async () => {
  for (const shaveCount of [2, 5, 1]) await den.loadBlade(razorR, bladeA, shaveCount);
  expect(await den.runQuery(getBladeItemUsage, bladeA.id)).toMatchObject({
    usedUpCount: 2,
    averageUses: 3.5,
  });
});

test("a razor's earlier blades are listed latest first, with their average rating", async () => {
  await den.logShave(razorR, { blade: bladeA, rating: 5 });
  await den.logShave(razorR, { rating: 4 });
  await moveToRazor(razorS, await den.loadBlade(razorR, bladeB, 1));
  await den.loadBlade(razorR, bladeA);
  expect(
    await den.runQuery(listEarlierBlades, { itemId: razorR.id, category: 'razor', limit: 9 }),
  ).toMatchObject([
    { item: { name: 'B' }, razor: { name: 'S' }, averageRating: null },
    { item: { name: 'A' }, uses: 2, averageRating: 4.5 },
  ]);
});
