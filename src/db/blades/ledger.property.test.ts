import fc from 'fast-check';
import { createSampler } from '../../../dev/sample-data/sampler';
import { recountFromFacts } from '../../../test/support/recount';
import { HOUR } from '../../../test/support/test-clock';
import { createTestDen } from '../../../test/support/test-den';
import { RefusalError } from '../../domain/errors';
import { archiveItem, unarchiveItem } from '../items/item-actions';
import { undoRevisions } from '../records';
import { bladeLoads, bladePieces, items, shaveItems, shaves } from '../schema';
import { deleteShave } from '../shaves/shave-actions';
import { correctCount, loadBlade, moveBlade, removeBlade } from './blade-actions';
import { undoBladeChange, undoCorrection, undoLoad } from './history-actions';
import { setBladeReminder } from './thresholds';

const SEED = 20270108;
const RUN_COUNT = 120;
const TIME_LIMIT_MS = 280_000;

const pickElement = (values, index) => values[index % values.length];

const chooseForm = async (den, step, shaveId?) => {
  const razor = pickElement([den.razorR, den.razorS], step.razorIndex);
  const blade = pickElement([undefined, undefined, den.bladeA, den.bladeB], step.bladeIndex);
  const at =
    step.hoursAgo === null && !shaveId ? null : den.clock.now() - (step.hoursAgo ?? 0) * HOUR;
  const { options } = await den.getOptions(razor, { at, blade, shaveId });
  const option = pickElement([undefined, undefined, ...options], step.optionIndex)?.label;
  return { razor, blade, at, option, takesLaterShaves: step.flag };
};

const logRandomShave = async (den, step) => {
  const { razor, ...form } = await chooseForm(den, step);
  return den.logShave(razor, form);
};

/** Each returns undefined when the den has nothing for it to act on. */
const STEPS = {
  log: logRandomShave,
  logNow: (den, step) => logRandomShave(den, { ...step, hoursAgo: null }),
  logSameBlade: (den, step) =>
    logRandomShave(den, { ...step, hoursAgo: null, bladeIndex: 0, optionIndex: 0 }),
  edit: async (den, step, { shave }) =>
    shave && den.editShave(shave, await chooseForm(den, step, shave.id)),
  delete: (den, _step, { shave }) => shave && den.performAction(deleteShave, shave.id),
  load: (den, { flag, count }, { razorId }) =>
    den.performAction(loadBlade, { razorId, bladeId: den.bladeA.id, startUses: flag ? count : 0 }),
  move: (den, _step, { piece, razorId }) =>
    piece && den.performAction(moveBlade, { pieceId: piece.id, razorId }),
  remove: (den, { flag }, { piece }) =>
    piece &&
    den.performAction(removeBlade, {
      pieceId: piece.id,
      endReason: flag ? 'setAside' : 'discarded',
    }),
  correct: (den, { count }, { piece }) =>
    piece && den.performAction(correctCount, { pieceId: piece.id, uses: count }),
  setThreshold: (den, { count }, { piece }) =>
    piece &&
    den.performAction(setBladeReminder, {
      pieceId: piece.id,
      threshold: count + 1,
      remindersOff: false,
    }),
  undoLoad: (den, _step, { piece }) => piece && den.performAction(undoLoad, piece.loadId),
  undoBladeChange: (den, _step, { firstLoad }) =>
    firstLoad && den.performAction(undoBladeChange, firstLoad.id),
  undoCorrection: (den, _step, { correction }) =>
    correction && den.performAction(undoCorrection, correction.id),
  archive: (den, { count }, { razorId }) =>
    count === 0
      ? den.performAction(archiveItem, { itemId: razorId, reason: 'onLoan' })
      : den.performAction(unarchiveItem, razorId),
  undo: (den, _step, { revisions }) => revisions && den.performAction(undoRevisions, revisions),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  razorIndex: fc.nat(1),
  bladeIndex: fc.nat(3),
  optionIndex: fc.nat(11),
  targetIndex: fc.nat(50),
  count: fc.nat(4),
  flag: fc.boolean(),
  hoursAgo: fc.option(fc.nat(120)),
  hoursLater: fc.nat(30),
});

const readTables = async (den) => ({
  loads: await den.readTable(bladeLoads),
  pieces: (await den.readTable(bladePieces)).sort((a, b) => a.firstLoadedAt - b.firstLoadedAt),
  shaves: (await den.readTable(shaves)).filter(({ deletedAt }) => deletedAt === null),
  shaveItems: await den.readTable(shaveItems),
  items: await den.readTable(items),
});

const indexBy = (rows, field) => Object.fromEntries(rows.map((row) => [row.id, row[field]]));

const expectConsistent = (tables) => {
  const expected = recountFromFacts(tables);
  expect(indexBy(tables.shaves, 'bladeUseNumber')).toEqual(expected.useNumbers);
  expect(indexBy(tables.pieces, 'uses')).toEqual(expected.bladeUses);
  expect(indexBy(tables.items, 'useCount')).toEqual(expected.itemUses);

  const openLoads = expected.liveLoads.filter(({ removedAt }) => removedAt === null);
  expect(new Set(openLoads.map(({ razorId }) => razorId)).size).toBe(openLoads.length);
  const loadedIds = tables.pieces
    .filter(({ state }) => state === 'loaded')
    .map(({ loadId }) => loadId);
  expect(loadedIds.sort()).toEqual(openLoads.map(({ id }) => id).sort());
};

const ignoreRefusal = (error) => {
  if (!(error instanceof RefusalError)) throw error;
};

const pickTargets = (den, tables, { razorIndex, targetIndex }) => {
  const piece = pickElement(tables.pieces, targetIndex);
  const [firstLoad, ...laterLoads] = recountFromFacts(tables).liveLoads.filter(
    ({ pieceId }) => pieceId === piece?.id,
  );
  return {
    razorId: pickElement([den.razorR, den.razorS], razorIndex).id,
    shave: pickElement(tables.shaves, targetIndex),
    piece,
    firstLoad,
    correction: laterLoads.find(({ startUses }) => startUses !== null),
  };
};

const playSteps = async (steps) => {
  const den = await createTestDen({ createId: createSampler(SEED).createId });
  den.settings.defaultThreshold = 2;
  const notifiedPieceIds = new Set();
  let tables = await readTables(den);
  let revisions;

  for (const step of steps) {
    den.clock.advanceBy(step.hoursLater * HOUR);
    const targets = { ...pickTargets(den, tables, step), revisions };
    const pending = STEPS[step.name](den, step, targets);
    // Whatever the form offers must be accepted. Other steps pick their targets blindly.
    const outcome = await (/^(log|edit)/.test(step.name) ? pending : pending?.catch(ignoreRefusal));
    revisions = outcome?.revisions;
    tables = await readTables(den);
    expectConsistent(tables);

    if (outcome?.reminder) {
      expect(notifiedPieceIds).not.toContain(outcome.reminder.pieceId);
      notifiedPieceIds.add(outcome.reminder.pieceId);
    }
    for (const id of notifiedPieceIds) {
      if (!tables.pieces.some((piece) => piece.id === id && piece.uses >= piece.threshold))
        notifiedPieceIds.delete(id);
    }
    expect(outcome?.useNumber).toBe(outcome?.previewedUseNumber);
  }
  await den.close();
};

test(
  'any sequence of actions keeps the counts, the razors and the reminders right',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), playSteps),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        // Shrinking a failure can take many minutes.
        interruptAfterTimeLimit: TIME_LIMIT_MS,
        markInterruptAsFailure: true,
      },
    ),
  300_000,
);
