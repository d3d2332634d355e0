import { randomUUID } from 'node:crypto';
import { loadBlade } from '../../src/db/blades/blade-actions';
import { getBladeOptions } from '../../src/db/blades/blade-options';
import { findRazorBlade, listBladesInUse } from '../../src/db/blades/blade-queries';
import { readRecord } from '../../src/db/records';
import { editShave, logShave } from '../../src/db/shaves/shave-actions';
import { getUseNumber } from '../../src/db/shaves/shave-queries';
import { findSlotItemId } from '../../src/domain/shaves';
import { DAY, MINUTE, START_INSTANT } from './test-clock';
import { createTestCore } from './test-core';

export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [4, 3, 2, 1].map(
  (daysAgo) => START_INSTANT - daysAgo * DAY,
);

export const buildShaveInput = (usedItems, fields = {}) => ({
  id: randomUUID(),
  time: null,
  area: 'face',
  items: usedItems.map(({ id, category }) => ({ itemId: id, slot: category })),
  blade: { kind: 'none' },
  setting: null,
  passes: 3,
  rating: null,
  notes: null,
  photoKey: null,
  ...fields,
});

const formatBlade = ({ item, uses }) => `${item.name}(${uses})`;

/** Razors R and S and blades A and B, driven through the same queries and actions as the screens. */
export const createTestDen = async (options?) => {
  const core = await createTestCore(options);

  /** Runs a user action a minute after the previous one. */
  const performAction = (action, input) => {
    core.clock.advanceBy(MINUTE);
    return core.runAction(action, input);
  };

  const getOptions = (razor, { at = null, blade = null, shaveId = randomUUID() } = {}) =>
    core.runQuery(getBladeOptions, {
      shaveId,
      razorId: razor.id,
      performedAt: at,
      bladeId: blade?.id ?? null,
    });

  /** Saves the form with its proposed blade, or with the option labelled `option`. */
  const submitForm = async (
    action,
    id,
    razor,
    { at = null, blade, option, takesLaterShaves, ...fields },
  ) => {
    const { options: offered, proposed } = await getOptions(razor, { at, blade, shaveId: id });
    const selected = option ? offered.find(({ label }) => label === option) : proposed;
    if (!selected)
      throw new Error(`Option "${option}" is not among: ${offered.map(({ label }) => label)}`);
    const choice =
      takesLaterShaves === undefined || !('takesLaterShaves' in selected.choice)
        ? selected.choice
        : { ...selected.choice, takesLaterShaves };
    const time = at === null ? null : { performedAt: at, utcOffsetMinutes: 0 };
    const { result, revisions } = await performAction(
      action,
      buildShaveInput([razor], { id, time, blade: choice, ...fields }),
    );
    return { id, ...result, revisions, previewedUseNumber: selected.count?.useNumber ?? null };
  };

  const den = {
    ...core,
    razorR: await core.seedItem('razor', 'R'),
    razorS: await core.seedItem('razor', 'S'),
    bladeA: await core.seedItem('blade', 'A'),
    bladeB: await core.seedItem('blade', 'B'),
    performAction,
    getOptions,
    logShave: (razor, form = {}) => submitForm(logShave, randomUUID(), razor, form),
    editShave: async ({ id }, { razor, ...form }) => {
      const stored = await core.runQuery((context) => readRecord(context, 'shave', id));
      const storedRazor = { id: findSlotItemId(stored.items, 'razor'), category: 'razor' };
      return submitForm(editShave, id, razor ?? storedRazor, { at: stored.performedAt, ...form });
    },
    /** Loads a fresh blade and logs `shaveCount` shaves with it. */
    loadBlade: async (razor, blade, shaveCount = 0) => {
      const { result } = await performAction(loadBlade, { razorId: razor.id, bladeId: blade.id });
      const shaves = [];
      while (shaves.length < shaveCount) shaves.push(await den.logShave(razor));
      return { pieceId: result.load.pieceId, loadId: result.load.id, shaves };
    },
    /** What the razor holds, as "A(2)", or null. */
    describeRazor: async (razor) => {
      const blade = await core.runQuery(findRazorBlade, razor.id);
      return blade && formatBlade(blade);
    },
    describeSetAside: async () =>
      (await core.runQuery(listBladesInUse))
        .filter(({ state }) => state === 'setAside')
        .map(formatBlade),
    getUseNumbers: (shaves) => Promise.all(shaves.map(({ id }) => core.runQuery(getUseNumber, id))),
  };
  return den;
};
