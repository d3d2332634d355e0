import { createCsvCore } from '../../../test/support/csv';
import { PremiumRequiredError } from '../../domain/tier';
import { items, scentTags } from '../schema';

let core;
beforeEach(async () => {
  core = await createCsvCore();
});

test("reads a shaver's own column names and spellings", async () => {
  await core.importFile([
    'Type;Maker;Model;Aggression;Stars;Status;Comments',
    'RAZORS;Mühle;R41;9;4,5;On loan;Open comb',
  ]);
  expect(await core.readTable(items)).toMatchObject([
    {
      category: 'razor',
      brand: 'Mühle',
      name: 'R41',
      aggression: 9,
      rating: 4.5,
      status: 'archived',
      archiveReason: 'onLoan',
      notes: 'Open comb',
    },
  ]);
});

test('tags are split at commas, and shared whatever their case', async () => {
  await core.importFile(['Category,Name,Tags', 'soap,A,"Lime, basil"', 'soap,B,lime']);
  expect(await core.exportColumn('den', 'tags')).toEqual(['Lime;basil', 'Lime']);
  expect(await core.readTable(scentTags)).toHaveLength(2);
});

test('an unknown scent category is kept as a tag', async () => {
  await core.importFile(['Category,Name,Scent family', 'soap,Seville,Barbershop']);
  expect(await core.exportRows('den')).toMatchObject([
    { scentCategory: 'other', tags: 'Barbershop' },
  ]);
});

test('an item that is already there keeps its own details', async () => {
  await core.seedItem('razor', 'R89', { brand: 'Mühle', rating: 5 });
  const result = await core.importFile(['Category,Name,Rating', 'razor,muhle  r89,2']);
  expect(result.existingRows).toHaveLength(1);
  expect(await core.exportRows('den')).toMatchObject([{ name: 'R89', rating: '5' }]);
});

test('a den imported after a log fills in the items that the log created', async () => {
  await core.importFile(['Date,Razor', '2024-03-01,Merkur 34C']);
  await core.importFile(['Category,Brand,Name,Rating', 'razor,Merkur,34C,4']);
  expect(await core.exportRows('den')).toMatchObject([
    { brand: 'Merkur', name: '34C', rating: '4', useCount: '1' },
  ]);
});

test('filling in an item keeps the brand that it has', async () => {
  await core.seedItem('razor', '34C', { brand: 'Merkur' });
  await core.importFile(['Category,Name,Rating', 'razor,merkur 34c,4']);
  expect(await core.exportRows('den')).toMatchObject([
    { brand: 'Merkur', name: '34C', rating: '4' },
  ]);
});

test('a file without a category column waits for a category', async () => {
  const file = ['Brand,Scent', 'Proraso,Green'];
  await expect(core.importFile(file)).rejects.toThrow('Answer the questions');
  await core.importFile(file, { category: 'soap' });
  expect(await core.exportRows('den')).toMatchObject([{ category: 'soap', name: 'Green' }]);
});

test.each([
  ['strop,Latigo,,', 'Category "strop": Write a category of the den, such as razor or soap.'],
  [',Slim,,', 'No category.'],
  ['razor,,4,', 'No name.'],
  ['razor,Slim,11,', 'Aggression "11": Enter a whole number from 1 to 10.'],
  ['brush,Omega,3,', 'Aggression "3": Only razors have one.'],
  ['razor,Tech,2,', 'Row 2 has the same brand and name.'],
  [`razor,${'x'.repeat(121)},,`, expect.stringContaining('Use at most 120 characters')],
  [`soap,Tabac,,${'x'.repeat(31)}`, expect.stringContaining('Use at most 30 characters')],
])('refuses bad row %# with its reason, and imports the rest', async (row, text) => {
  const result = await core.importFile(['Category,Name,Aggression,Tags', 'razor,Tech,1,', row]);
  expect(result.refusedRows).toEqual([{ rowNumber: 3, text }]);
  expect(await core.exportColumn('den', 'name')).toEqual(['Tech']);
});

test("a free user's sixth soap stops the whole import", async () => {
  core.settings.tier = 'free';
  await core.importFile(['Category,Name', 'soap,A', 'soap,B', 'soap,C', 'soap,D', 'soap,E']);
  await expect(core.importFile(['Category,Name', 'razor,Tech', 'soap,F'])).rejects.toThrow(
    PremiumRequiredError,
  );
  expect(await core.readTable(items)).toHaveLength(5);
});
