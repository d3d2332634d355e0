import { MINUTE } from '../../../test/support/test-clock';
import { buildShaveInput, createTestDen } from '../../../test/support/test-den';
import { PremiumRequiredError } from '../../domain/tier';
import { undoRevisions } from '../records';
import { bladeLoads, shaves } from '../schema';
import { deleteShave, logShave } from '../shaves/shave-actions';
import { getShave } from '../shaves/shave-queries';
import { moveBlade, removeBlade } from './blade-actions';
import { readPiece } from './find-loads';

let den, razorR, razorS, bladeA, bladeB;

beforeEach(async () => {
  den = await createTestDen();
  ({ razorR, razorS, bladeA, bladeB } = den);
});

describe('logging a shave', () => {
  test('adds one use to the blade in the razor', async () => {
    await den.loadBlade(razorR, bladeA, 2);
    expect(await den.logShave(razorR)).toMatchObject({ useNumber: 3, previewedUseNumber: 3 });
  });

  test('with a blade loads it into an empty razor at the time of the shave', async () => {
    const at = den.clock.now() - 90 * MINUTE;
    expect((await den.logShave(razorR, { blade: bladeA, at })).useNumber).toBe(1);
    expect(await den.readTable(bladeLoads)).toMatchObject([{ loadedAt: at, removedAt: null }]);
  });

  test('with an empty razor and no blade saves no use number', async () => {
    const { id } = await den.logShave(razorR);
    expect(await den.runQuery(getShave, id)).toMatchObject({ bladeUseNumber: null });
  });

  test('with a fresh blade closes the old one at its count', async () => {
    const { pieceId } = await den.loadBlade(razorR, bladeA, 3);
    expect(await den.logShave(razorR, { option: 'Fresh blade' })).toMatchObject({
      useNumber: 1,
      discardedPieceId: pieceId,
    });
    expect(await den.runQuery(readPiece, pieceId)).toMatchObject({ state: 'discarded', uses: 3 });
  });

  test('with another blade item replaces the blade in the razor', async () => {
    await den.loadBlade(razorR, bladeA, 3);
    await den.logShave(razorR, { blade: bladeB });
    expect(await den.describeRazor(razorR)).toBe('B(1)');
  });

  test('twice with the same form records one shave and one use', async () => {
    const { loadId } = await den.loadBlade(razorR, bladeA);
    const input = buildShaveInput([razorR], { blade: { kind: 'load', loadId } });
    await Promise.all([den.runAction(logShave, input), den.runAction(logShave, input)]);
    expect(await den.readTable(shaves)).toHaveLength(1);
    expect(await den.describeRazor(razorR)).toBe('A(1)');
  });

  test('in the future is refused with the reason', async () => {
    await expect(den.logShave(razorR, { at: den.clock.now() + 5 * MINUTE })).rejects.toThrow(
      'That time is in the future',
    );
  });

  test('past the free limit changes no load', async () => {
    await den.loadBlade(razorR, bladeA, 8);
    den.settings.tier = 'free';
    await expect(den.logShave(razorR, { option: 'Fresh blade' })).rejects.toThrow(
      PremiumRequiredError,
    );
    expect(await den.describeRazor(razorR)).toBe('A(8)');
  });

  test('with a straight razor refuses a blade', async () => {
    const straight = await den.seedItem('razor', 'Bismarck', { format: 'straight' });
    await expect(den.logShave(straight, { blade: bladeA })).rejects.toThrow('takes no blade');
  });
});

describe('the form', () => {
  const listLabels = async (razor, form?) =>
    (await den.getOptions(razor, form)).options.map(({ label }) => label);

  test('offers a picked blade fresh, or from the razor that holds it', async () => {
    await den.loadBlade(razorS, bladeA, 3);
    expect(await listLabels(razorR, { blade: bladeA })).toEqual(['Fresh blade', 'From S (use 4)']);
  });

  test('offers a picked blade fresh, or from those set aside', async () => {
    const { pieceId } = await den.loadBlade(razorS, bladeA, 3);
    await den.performAction(removeBlade, { pieceId, endReason: 'setAside' });
    expect(await listLabels(razorR, { blade: bladeA })).toEqual([
      'Fresh blade',
      'Set aside (use 4)',
    ]);
  });

  test('moves a blade from another razor and sets the displaced one aside', async () => {
    await den.loadBlade(razorR, bladeA, 3);
    await den.loadBlade(razorS, bladeB, 1);
    expect(
      (await den.logShave(razorS, { blade: bladeA, option: 'From R (use 4)' })).useNumber,
    ).toBe(4);
    expect(await den.describeRazor(razorR)).toBeNull();
    expect(await den.describeSetAside()).toEqual(['B(1)']);
  });

  test('can count a shave on the blade from before a change', async () => {
    await den.loadBlade(razorR, bladeA, 3);
    await den.loadBlade(razorR, bladeA);
    expect((await den.logShave(razorR, { option: 'Before the change' })).useNumber).toBe(4);
    expect(await den.describeRazor(razorR)).toBe('A(0)');
  });

  test('stops offering the earlier blade once the new one is used', async () => {
    await den.loadBlade(razorR, bladeA, 3);
    await den.loadBlade(razorR, bladeA, 1);
    expect(await listLabels(razorR)).toEqual(['Same blade', 'Fresh blade']);
  });
});

describe('a shave that changed the blade', () => {
  let oldPieceId, shave;

  beforeEach(async () => {
    ({ pieceId: oldPieceId } = await den.loadBlade(razorR, bladeA, 3));
    shave = await den.logShave(razorR, { blade: bladeB });
  });

  test('returns the old blade when it is deleted', async () => {
    await den.performAction(deleteShave, shave.id);
    expect(await den.describeRazor(razorR)).toBe('A(3)');
  });

  test('returns the old blade when it is edited back to the same blade', async () => {
    await den.editShave(shave, { option: 'Same blade' });
    expect(await den.describeRazor(razorR)).toBe('A(4)');
  });

  test('keeps its blade when only its notes are edited', async () => {
    const loads = await den.readTable(bladeLoads);
    await den.editShave(shave, { notes: 'Smooth' });
    expect(await den.readTable(bladeLoads)).toEqual(loads);
  });

  test('keeps its blade when its time is set a little earlier', async () => {
    await den.editShave(shave, { at: den.clock.now() - MINUTE / 2 });
    expect(await den.describeRazor(razorR)).toBe('B(1)');
  });

  test('is restored together with its loads when the deletion is undone', async () => {
    const { revisions } = await den.performAction(deleteShave, shave.id);
    await den.performAction(undoRevisions, revisions);
    expect(await den.describeRazor(razorR)).toBe('B(1)');
    expect((await den.runQuery(readPiece, oldPieceId)).state).toBe('discarded');
  });

  test('leaves the new blade in place when a later shave uses it', async () => {
    await den.logShave(razorR);
    await den.performAction(deleteShave, shave.id);
    expect(await den.describeRazor(razorR)).toBe('B(1)');
  });

  test('leaves the razor empty when the old blade has been loaded since', async () => {
    await den.performAction(moveBlade, { pieceId: oldPieceId, razorId: razorS.id });
    await den.performAction(deleteShave, shave.id);
    expect(await den.describeRazor(razorR)).toBeNull();
    expect(await den.describeRazor(razorS)).toBe('A(3)');
  });

  test('does not return the old blade when the razor has been reloaded since', async () => {
    await den.loadBlade(razorR, bladeB, 2);
    await den.performAction(deleteShave, shave.id);
    expect(await den.describeRazor(razorR)).toBe('B(2)');
  });
});

test('deleting a shave that moved a blade returns both blades to their razors', async () => {
  await den.loadBlade(razorR, bladeA, 3);
  await den.loadBlade(razorS, bladeB, 1);
  const shave = await den.logShave(razorS, { blade: bladeA, option: 'From R (use 4)' });
  await den.performAction(deleteShave, shave.id);
  expect([await den.describeRazor(razorR), await den.describeRazor(razorS)]).toEqual([
    'A(3)',
    'B(1)',
  ]);
});

test('editing a shave to another razor renumbers both blades', async () => {
  const inR = await den.loadBlade(razorR, bladeA, 2);
  const inS = await den.loadBlade(razorS, bladeB, 1);
  await den.editShave(inR.shaves[0], { razor: razorS });
  expect(await den.getUseNumbers([...inR.shaves, ...inS.shaves])).toEqual([1, 1, 2]);
});

test('editing the notes of a shave without a blade does not give it one', async () => {
  const shave = await den.logShave(razorR);
  await den.loadBlade(razorR, bladeA);
  expect((await den.editShave(shave, { notes: 'Smooth' })).useNumber).toBeNull();
});

test('editing the notes of a shave with an uncounted blade keeps the blade item', async () => {
  const shave = await den.seedShave([razorR, bladeA]);
  await den.editShave(shave, { notes: 'Smooth' });
  expect(await den.runQuery(getShave, shave.id)).toMatchObject({
    bladeLoadId: null,
    items: [{ name: 'R' }, { name: 'A' }],
  });
});
