import { createTestDen } from '../../../test/support/test-den';
import { bladePieces } from '../schema';
import { getShave } from '../shaves/shave-queries';
import { correctCount, moveBlade } from './blade-actions';
import { readPiece } from './find-loads';
import {
  changeBladeItem,
  setStartingCount,
  undoBladeChange,
  undoCorrection,
  undoLoad,
} from './history-actions';

let den, razorR, razorS, bladeA, bladeB;

beforeEach(async () => {
  den = await createTestDen();
  ({ razorR, razorS, bladeA, bladeB } = den);
});

test('undoing a mistaken load returns the blade that it replaced', async () => {
  await den.loadBlade(razorR, bladeA, 2);
  const { loadId } = await den.loadBlade(razorR, bladeB);
  await den.performAction(undoLoad, loadId);
  expect(await den.describeRazor(razorR)).toBe('A(2)');
});

test('a load with shaves cannot be undone', async () => {
  const { loadId } = await den.loadBlade(razorR, bladeA, 1);
  await expect(den.performAction(undoLoad, loadId)).rejects.toThrow('has been used since');
});

test('undoing a mistaken move returns both blades', async () => {
  const { pieceId } = await den.loadBlade(razorR, bladeA, 2);
  await den.loadBlade(razorS, bladeB, 1);
  const { result } = await den.performAction(moveBlade, { pieceId, razorId: razorS.id });
  await den.performAction(undoLoad, result.load.id);
  expect([await den.describeRazor(razorR), await den.describeRazor(razorS)]).toEqual([
    'A(2)',
    'B(1)',
  ]);
});

test('undoing a blade change joins the two blades into one', async () => {
  const first = await den.loadBlade(razorR, bladeA, 2);
  const second = await den.loadBlade(razorR, bladeA, 2);
  await den.performAction(undoBladeChange, second.loadId);
  expect(await den.getUseNumbers([...first.shaves, ...second.shaves])).toEqual([1, 2, 3, 4]);
  expect(await den.readTable(bladePieces)).toMatchObject([{ state: 'loaded', uses: 4 }]);
});

test('undoing a correction renumbers the shaves after it', async () => {
  const { pieceId } = await den.loadBlade(razorR, bladeA, 2);
  await den.performAction(correctCount, { pieceId, uses: 20 });
  const shave = await den.logShave(razorR);
  await den.performAction(undoCorrection, (await den.runQuery(readPiece, pieceId)).loadId);
  expect(await den.getUseNumbers([shave])).toEqual([3]);
  expect(await den.describeRazor(razorR)).toBe('A(3)');
});

test('changing the starting count renumbers every shave', async () => {
  const { loadId, shaves } = await den.loadBlade(razorR, bladeA, 2);
  await den.performAction(setStartingCount, { loadId, startUses: 10 });
  expect(await den.getUseNumbers(shaves)).toEqual([11, 12]);
});

test('changing the blade item changes it in the razor and in its shaves', async () => {
  const { pieceId, shaves } = await den.loadBlade(razorR, bladeA, 1);
  await den.performAction(changeBladeItem, { pieceId, bladeId: bladeB.id });
  expect(await den.describeRazor(razorR)).toBe('B(1)');
  expect((await den.runQuery(getShave, shaves[0].id)).items).toMatchObject([
    { name: 'R' },
    { name: 'B' },
  ]);
});
