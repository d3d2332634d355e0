import { createCsvCore } from '../../../test/support/csv';
import { createRecord, deleteRecord } from '../records';
import { exportCsv } from './export-csv';

const EVENING_IN_LOS_ANGELES = {
  performedAt: Date.parse('2026-02-01T04:25:10Z'),
  utcOffsetMinutes: -480,
};

let core;
beforeEach(async () => {
  core = await createCsvCore();
});

const seedTag = (label) => core.getResult((tx) => createRecord(tx, 'scentTag', { label }));

test('the den has a row per item, with its tags and usage', async () => {
  const tagIds = [(await seedTag('tobacco')).id, (await seedTag('musk')).id];
  const soap = await core.seedItem('soap', 'Tabac', {
    brand: 'Mäurer',
    rating: 4.5,
    scentCategory: 'floral',
    tagIds,
  });
  await core.seedItem('razor', 'Slant, long', {
    material: 'Brass',
    aggression: 7,
    status: 'archived',
  });
  await core.seedShave([soap], EVENING_IN_LOS_ANGELES);

  expect((await core.exportText('den')).split('\r\n')).toEqual([
    '\ufeffcategory,brand,name,material,aggression,rating,scentCategory,tags,status,useCount,lastUsedAt',
    'razor,,"Slant, long",Brass,7,,,,archived,0,',
    'soap,Mäurer,Tabac,,,4.5,floral,"tobacco;musk",active,1,2026-01-31T20:25:10-08:00',
    '',
  ]);
});

test('the log has a row per shave, at the offset where it happened', async () => {
  const razor = await core.seedItem('razor', '34C', { brand: 'Merkur' });
  const blade = await core.seedItem('blade', 'Astra');
  const soap = await core.seedItem('soap', 'Green', { brand: 'Proraso' });
  const cares = [
    await core.seedItem('additionalCare', 'Witch hazel'),
    await core.seedItem('additionalCare', 'Alum'),
  ];
  const load = await core.seedLoad(razor, blade, { startUses: 2 });
  await core.seedShave([razor, blade, soap, ...cares], {
    ...EVENING_IN_LOS_ANGELES,
    bladeLoadId: load.id,
    setting: 'Plate 4',
    rating: 0,
    notes: 'Rough',
  });

  expect((await core.exportText('log')).split('\r\n')).toEqual([
    '\ufeffdate,area,razor,blade,brush,bowl,preshave,soap,splash,balm,additionalCare,scentOil,fragrance,bladeUse,setting,passes,rating,notes',
    '2026-01-31T20:25:10-08:00,face,Merkur 34C,Astra,,,,Proraso - Green,,,"Witch hazel;Alum",,,3,Plate 4,3,0,Rough',
    '',
  ]);
});

test('deleted items, tags and shaves are left out', async () => {
  const tag = await seedTag('lime');
  const soap = await core.seedItem('soap', 'Tabac', { tagIds: [tag.id] });
  const deletions = {
    scentTag: tag,
    item: await core.seedItem('razor', 'Slim'),
    shave: await core.seedShave([soap]),
  };
  for (const [kind, { id }] of Object.entries(deletions))
    await core.runAction((tx) => deleteRecord(tx, kind, id));

  expect(await core.exportRows('den')).toMatchObject([{ name: 'Tabac', tags: '' }]);
  expect(await core.exportRows('log')).toEqual([]);
});

test.each([
  ['den', 'den-2027-01-07.csv'],
  ['log', 'shaves-2027-01-07.csv'],
])("the %s file is named after the phone's date", async (kind, expected) => {
  core.clock.utcOffsetMinutes = -600;
  expect((await core.runQuery(exportCsv, kind)).fileName).toBe(expected);
});
