import { createCsvCore } from '../../../test/support/csv';
import { PremiumRequiredError } from '../../domain/tier';
import { items } from '../schema';

let core;
beforeEach(async () => {
  core = await createCsvCore();
});

describe('items', () => {
  test('a log creates each item that it names once', async () => {
    await core.importFile(['Date,Soap', '2024-03-01,Proraso - Green', '2024-03-02,proraso green']);
    expect(await core.exportRows('den')).toMatchObject([
      { brand: 'Proraso', name: 'Green', useCount: '2' },
    ]);
  });

  test.each(['Mühle R89', 'muhle - r89', 'Mühle – R89'])(
    '"%s" is the den\'s own razor',
    async (cell) => {
      await core.seedItem('razor', 'R89', { brand: 'Mühle' });
      await core.importFile(['Date,Razor', `2024-03-01,${cell}`]);
      expect(await core.exportColumn('den', 'useCount')).toEqual(['1']);
    },
  );

  test('a new item takes a brand that the den knows', async () => {
    await core.seedItem('razor', '34C', { brand: 'Merkur' });
    await core.importFile(['Date,Razor', '2024-03-01,Merkur 37C']);
    expect(await core.exportColumn('den', 'brand')).toEqual(['Merkur', 'Merkur']);
  });

  test('a brand can have a column of its own', async () => {
    await core.importFile(['Date,Soap scent,Soap brand', '2024-03-01,Green,Proraso']);
    expect(await core.exportRows('den')).toMatchObject([{ brand: 'Proraso', name: 'Green' }]);
  });

  test('"same" repeats the item above, and "n/a" names none', async () => {
    await core.importFile(['Date,Razor,Soap', '2024-03-01,Tech,n/a', '2024-03-02,same,-']);
    expect(await core.exportRows('den')).toMatchObject([{ name: 'Tech', useCount: '2' }]);
  });

  test.each([
    ['Dovo Straight,', 'straight'],
    ['Parker Straight,Derby', 'shavette'],
    ['GEM 1912,', 'singleEdge'],
    ['Tech,', 'doubleEdge'],
  ])('the razor of "%s" has the format %s', async (cells, expected) => {
    await core.importFile(['Date,Razor,Blade', `2024-03-01,${cells}`]);
    expect((await core.readTable(items)).find(({ category }) => category === 'razor').format).toBe(
      expected,
    );
  });
});

describe('dates', () => {
  test("a date alone is noon in the phone's time zone", async () => {
    core.clock.utcOffsetMinutes = -480;
    await core.importFile(['Date,Razor', '2024-03-01,Tech']);
    expect(await core.exportColumn('log', 'date')).toEqual(['2024-03-01T12:00:00-08:00']);
  });

  test("today's date is accepted before noon", async () => {
    await core.importFile(['Date,Razor', '2027-01-08,Tech']);
    expect(await core.exportColumn('log', 'date')).toEqual(['2027-01-08T00:00:00+00:00']);
  });

  test('the time can have a column of its own', async () => {
    await core.importFile(['Date,Time,Razor', '2024-03-01,7:05 pm,Tech']);
    expect(await core.exportColumn('log', 'date')).toEqual(['2024-03-01T19:05:00+00:00']);
  });

  test('an ambiguous date waits for the order of day and month', async () => {
    const file = ['Date,Razor', '01/03/2024,Tech'];
    await expect(core.importFile(file)).rejects.toThrow('Answer the questions');
    await core.importFile(file, { dateOrder: 'monthFirst' });
    expect(await core.exportColumn('log', 'date')).toEqual(['2024-01-03T12:00:00+00:00']);
  });

  test.each([
    ['oldest first', ['2024-03-01,,a', '2024-03-02,,b', '2024-03-02,,c']],
    ['newest first', ['2024-03-02,,c', '2024-03-02,,b', '2024-03-01,,a']],
    [
      'sorted newest first with its ties left alone',
      ['2024-03-02,2,b', '2024-03-02,3,c', '2024-03-01,1,a'],
    ],
  ])('rows of one day keep their order in a file that is %s', async (_description, rows) => {
    await core.importFile([
      'Date,Use,Notes,Razor,Blade',
      ...rows.map((row) => `${row},Tech,Astra`),
    ]);
    expect(await core.exportColumn('log', 'notes')).toEqual(['a', 'b', 'c']);
  });
});

describe('ratings', () => {
  test.each([
    ['Rating', '"4,5"', '4.5'],
    ['Rating', '0', '0'],
    ['Rating', '7/10', '3.5'],
    ['Rating', '80%', '4'],
    ['Rating', '★★★½☆', '3.5'],
    ['Rating (1-10)', '4', '2'],
    ['Rating', 'n/a', ''],
  ])('under "%s", %s is "%s"', async (columnName, cell, expected) => {
    await core.importFile([`Date,Razor,${columnName}`, `2024-03-01,Tech,${cell}`]);
    expect(await core.exportColumn('log', 'rating')).toEqual([expected]);
  });

  test('a rating above 5 waits for its scale', async () => {
    const file = ['Date,Razor,Rating', '2024-03-01,Tech,4', '2024-03-02,Tech,9'];
    await expect(core.importFile(file)).rejects.toThrow('Answer the questions');
    await core.importFile(file, { ratingScale: 10 });
    expect(await core.exportColumn('log', 'rating')).toEqual(['2', '4.5']);
  });

  test('the preview says when a rating is rounded', async () => {
    const { remarks } = await core.previewFile(['Date,Razor,Rating', '2024-03-01,Tech,4.3']);
    expect(remarks).toEqual(['1 row: the rating is rounded to the nearest half star.']);
  });
});

test('only a missing area or number of passes takes the default', async () => {
  await core.importFile(['Date,Razor,Area,Passes', '2024-03-01,Tech,,', '2024-03-02,Tech,Legs,1'], {
    area: 'head',
    passes: 2,
  });
  expect(await core.exportRows('log')).toMatchObject([
    { area: 'head', passes: '2' },
    { area: 'body', passes: '1' },
  ]);
});

test('the preview names the columns that are not imported', async () => {
  const { remarks } = await core.previewFile(['Date,Razor,Music', '2024-03-01,Tech,Jazz']);
  expect(remarks).toEqual(['Columns not imported: Music.']);
});

test.each([
  [',Slim,,,', 'No date.'],
  ['2024-03-02,Slim,3,4,5,', expect.stringContaining('More cells than columns')],
  ['Total,,11,17,', 'A row of totals.'],
  ['soon,Slim,,,', 'Date "soon": Write a real date, such as 2024-03-31.'],
  ['2027-01-09,Slim,,,', 'Date "2027-01-09": That is in the future.'],
  ['1965-01-01,Slim,,,', 'Date "1965-01-01": Choose a date from 1970 on.'],
  ['2024-03-02,,,,Rest day', 'No razor, soap or other item.'],
  ['2024-03-02,#REF!,,,', 'Razor "#REF!": Write the item\'s name.'],
  ['2024-03-02,Slim,7,,', 'Passes "7": Enter a whole number from 1 to 6.'],
  ['2024-03-02,Slim,,great,', 'Rating "great": Enter a number from 0 to 5.'],
  ['2024-03-02,Slim,,,Smooth, close', expect.stringContaining('More cells than columns')],
])('refuses "%s" with its reason, and creates none of its items', async (row, text) => {
  const result = await core.importFile(['Date,Razor,Passes,Rating,Notes', '2024-03-01,Tech', row]);
  expect(result.refusedRows).toEqual([{ rowNumber: 3, text }]);
  expect(await core.exportColumn('den', 'name')).toEqual(['Tech']);
});

test("a free user's ninth shave stops the whole import", async () => {
  core.settings.tier = 'free';
  await core.importFile(['Date,Razor', ...Array(7).fill('2024-03-01,Tech')]);
  await expect(
    core.importFile(['Date,Razor', '2024-03-02,Tech', '2024-03-03,Tech']),
  ).rejects.toThrow(PremiumRequiredError);
  expect(await core.exportRows('log')).toHaveLength(7);
});
