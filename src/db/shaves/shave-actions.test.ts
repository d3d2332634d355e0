import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { buildShaveInput, createTestDen, MONDAY, WEDNESDAY } from '../../../test/support/test-den';
import { PremiumRequiredError } from '../../domain/tier';
import { archiveItem, deleteItem } from '../items/item-actions';
import { getItemDetail } from '../items/item-detail';
import { getTopShave, logShaveAgain } from './repeat-shave';
import { deleteShave, logShave } from './shave-actions';
import { getLastSetting, getShaveDefaults } from './shave-defaults';
import { findLatestShave, getShave } from './shave-queries';

let den, razor;

beforeEach(async () => {
  den = await createTestDen();
  razor = den.razorR;
});

const getLastUsedDay = async () => (await den.runQuery(getItemDetail, razor.id)).item.lastUsedDay;

test('a shave needs at least one item', async () => {
  await expect(den.runAction(logShave, buildShaveInput([]))).rejects.toMatchObject({
    field: 'items',
    message: 'Pick at least one item',
  });
});

test('a shave with an item that was deleted meanwhile is refused', async () => {
  await den.runAction(deleteItem, razor.id);
  await expect(den.runAction(logShave, buildShaveInput([razor]))).rejects.toThrow('R was deleted');
});

test('deleting the newest shave puts the last used day back', async () => {
  await den.logShave(razor, { at: MONDAY });
  await den.runAction(deleteShave, (await den.logShave(razor, { at: WEDNESDAY })).id);
  expect(await getLastUsedDay()).toBe('2027-01-04');
});

test('a backdated shave does not move the last used day', async () => {
  await den.logShave(razor, { at: WEDNESDAY });
  await den.logShave(razor, { at: MONDAY });
  expect(await getLastUsedDay()).toBe('2027-01-06');
});

test('an evening shave in Los Angeles keeps its day when the phone is in Singapore', async () => {
  Object.assign(den.clock, {
    instant: Date.parse('2027-01-31T20:25-08:00'),
    utcOffsetMinutes: -480,
  });
  const input = buildShaveInput([razor]);
  await den.runAction(logShave, input);
  den.clock.utcOffsetMinutes = 480;
  expect((await den.runQuery(getShave, input.id)).localDay).toBe('2027-01-31');
  expect(await getLastUsedDay()).toBe('2027-01-31');
});

describe('a free user', () => {
  const logShavesAsPremium = async (count) => {
    const { shaves } = await den.loadBlade(razor, den.bladeA, count);
    den.settings.tier = 'free';
    return shaves;
  };

  test('can log an eighth shave but not a ninth', async () => {
    await logShavesAsPremium(7);
    await den.logShave(razor);
    await expect(den.logShave(razor)).rejects.toThrow(PremiumRequiredError);
  });

  test('whose subscription lapsed can edit a shave above the limit', async () => {
    const shaves = await logShavesAsPremium(10);
    await den.editShave(shaves[9], { rating: 4 });
    expect((await den.runQuery(getShave, shaves[9].id)).rating).toBe(4);
  });
});

test('a new form starts with the area and passes of the last shave', async () => {
  await den.logShave(razor, { area: 'head', passes: 2 });
  expect(await den.runQuery(getShaveDefaults, {})).toMatchObject({ area: 'head', passes: 2 });
});

test('the setting is remembered per razor', async () => {
  await den.logShave(razor, { setting: 'Plate 4' });
  await den.logShave(den.razorS, { setting: 'Plate C' });
  expect(await den.runQuery(getLastSetting, razor.id)).toBe('Plate 4');
});

describe('the top shave', () => {
  test('is the highest rated, and the latest of a tie', async () => {
    const seedRated = (rating, daysAgo) =>
      den.seedShave([razor], { rating, performedAt: START_INSTANT - daysAgo * DAY });
    const [, expected] = await Promise.all([
      seedRated(5, 9),
      seedRated(5, 3),
      seedRated(4.5, 1),
      seedRated(null, 0),
    ]);
    expect((await den.runQuery(getTopShave)).shave.id).toBe(expected.id);
  });

  test('is never an unrated one', async () => {
    await den.logShave(razor);
    expect(await den.runQuery(getTopShave)).toBeNull();
  });

  test('is logged again unrated, on the same blade', async () => {
    const { id } = await den.logShave(razor, { blade: den.bladeA, rating: 5, notes: 'Perfect' });
    await den.performAction(logShaveAgain, id);
    expect(await den.runQuery(findLatestShave)).toMatchObject({
      rating: null,
      notes: null,
      bladeUseNumber: 2,
    });
  });

  test('needs the form once the razor holds another blade', async () => {
    await den.logShave(razor, { blade: den.bladeA, rating: 5 });
    await den.loadBlade(razor, den.bladeB);
    expect((await den.runQuery(getTopShave)).canLogAgain).toBe(false);
  });

  test('needs the form once one of its items is archived', async () => {
    await den.logShave(razor, { rating: 5 });
    await den.runAction(archiveItem, { itemId: razor.id, reason: 'onLoan' });
    expect((await den.runQuery(getTopShave)).canLogAgain).toBe(false);
  });
});
