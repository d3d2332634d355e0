import { randomUUID } from 'node:crypto';
import { openBetterSqliteDriver } from '../dev/stand-ins/better-sqlite-driver';
import {
  isSimulatedFault,
  isWriteStatement,
  SimulatedFault,
} from '../dev/stand-ins/faulty-database';
import { correctCount, loadBlade, moveBlade, removeBlade } from '../src/db/blades/blade-actions';
import { readPiece } from '../src/db/blades/find-loads';
import {
  changeBladeItem,
  setStartingCount,
  undoBladeChange,
  undoCorrection,
  undoLoad,
} from '../src/db/blades/history-actions';
import {
  applyPreference,
  setBladeReminder,
  setPreferredThreshold,
} from '../src/db/blades/thresholds';
import { importCsv } from '../src/db/csv';
import {
  archiveItem,
  deleteItem,
  moveToAdditionalCare,
  unarchiveItem,
} from '../src/db/items/item-actions';
import { saveItem } from '../src/db/items/save-item';
import { removeTag, renameTag } from '../src/db/items/tags';
import { undoRevisions } from '../src/db/records';
import { logShaveAgain } from '../src/db/shaves/repeat-shave';
import { deleteShave, editShave, logShave } from '../src/db/shaves/shave-actions';
import { suggestOptions } from '../src/domain/csv/import-options';
import { ignoreProgress } from '../src/domain/csv/progress';
import { readTestTable } from './support/csv';
import { dumpDatabase } from './support/dump-database';
import { buildShaveInput, createTestDen } from './support/test-den';

/** A driver that fails after `fault.writesLeft` more writes. The commit counts as a write. */
const createFailingDriver = () => {
  const driver = openBetterSqliteDriver();
  const fault = { writesLeft: Infinity };
  const injectWriteFault = (execute) => async (statement, parameters?) => {
    if (statement === 'commit' || isWriteStatement(statement)) fault.writesLeft -= 1;
    if (fault.writesLeft >= 0) return execute(statement, parameters);
    fault.writesLeft = Infinity;
    throw new SimulatedFault('Simulated write failure');
  };
  return {
    fault,
    driver: {
      ...driver,
      executeScript: injectWriteFault(driver.executeScript),
      executeStatement: injectWriteFault(driver.executeStatement),
    },
  };
};

/** R has had two blades and its present one is corrected. S holds an unused B. */
const seedDen = async (den) => {
  const { razorR, razorS, bladeA, bladeB } = den;
  const soap = await den.seedItem('soap', 'Tabac');
  const fragrance = await den.seedItem('fragrance', '4711');
  await den.runAction(saveItem, { ...soap, tags: ['tobacco'], matchIds: [fragrance.id] });
  await den.loadBlade(razorR, bladeA, 2);
  const used = await den.loadBlade(razorR, bladeA, 2);
  const { revisions } = await den.performAction(correctCount, { pieceId: used.pieceId, uses: 4 });
  const table = await readTestTable(['Date,Razor,Blade,Blade uses', '2026-12-30,Slim,Nacet,2']);
  return {
    ...den,
    ...used,
    soap,
    fragrance,
    revisions,
    unused: await den.loadBlade(razorS, bladeB),
    correctionId: (await den.runQuery(readPiece, used.pieceId)).loadId,
    freshBlade: { kind: 'fresh', bladeId: bladeB.id, takesLaterShaves: true },
    importRequest: { table, options: suggestOptions(table), onProgress: ignoreProgress },
  };
};

const ACTIONS = [
  [
    saveItem,
    ({ soap }) => ({
      id: randomUUID(),
      category: 'balm',
      brand: '',
      name: 'Nivea',
      tags: ['fresh'],
      matchIds: [soap.id],
    }),
  ],
  [archiveItem, ({ razorR }) => ({ itemId: razorR.id, reason: 'onLoan' })],
  [unarchiveItem, ({ soap }) => soap.id],
  [deleteItem, ({ bladeB }) => bladeB.id],
  [moveToAdditionalCare, ({ fragrance }) => fragrance.id],
  [renameTag, () => ({ label: 'tobacco', newLabel: 'leaf' })],
  [removeTag, () => 'tobacco'],
  [
    logShave,
    ({ razorR, soap, freshBlade }) => buildShaveInput([razorR, soap], { blade: freshBlade }),
  ],
  [logShaveAgain, ({ shaves }) => shaves[0].id],
  [
    editShave,
    ({ razorR, shaves, freshBlade }) =>
      buildShaveInput([razorR], { id: shaves[0].id, blade: freshBlade }),
  ],
  [deleteShave, ({ shaves }) => shaves[0].id],
  [loadBlade, ({ razorR, bladeB }) => ({ razorId: razorR.id, bladeId: bladeB.id })],
  [moveBlade, ({ pieceId, razorS }) => ({ pieceId, razorId: razorS.id })],
  [removeBlade, ({ pieceId }) => ({ pieceId, endReason: 'setAside' })],
  [correctCount, ({ pieceId }) => ({ pieceId, uses: 9 })],
  [setBladeReminder, ({ pieceId }) => ({ pieceId, threshold: 9, remindersOff: false })],
  [applyPreference, () => ({ bladeId: null, threshold: 9 })],
  [setPreferredThreshold, ({ bladeA }) => ({ bladeId: bladeA.id, threshold: 9 })],
  [changeBladeItem, ({ pieceId, bladeB }) => ({ pieceId, bladeId: bladeB.id })],
  [setStartingCount, ({ loadId }) => ({ loadId, startUses: 3 })],
  [undoBladeChange, ({ loadId }) => loadId],
  [undoCorrection, ({ correctionId }) => correctionId],
  [undoLoad, ({ unused }) => unused.loadId],
  [undoRevisions, ({ revisions }) => revisions],
  [importCsv, ({ importRequest }) => importRequest],
];

test.each(ACTIONS)(
  '%p changes nothing, whichever of its writes fails',
  async (action, buildInput) => {
    const { driver, fault } = createFailingDriver();
    const den = await createTestDen({ driver });
    const input = buildInput(await seedDen(den));
    const before = await dumpDatabase(driver);

    let failureCount = 0;
    for (; ; failureCount += 1) {
      fault.writesLeft = failureCount;
      const error = await den.performAction(action, input).then(
        () => null,
        (thrown) => thrown,
      );
      if (!error) break;
      if (!isSimulatedFault(error)) throw error;
      expect(await dumpDatabase(driver)).toEqual(before);
    }

    // Each action writes at least a record, its outbox row and the commit.
    expect(failureCount).toBeGreaterThanOrEqual(3);
    expect(await dumpDatabase(driver)).not.toEqual(before);
  },
);
