import fc from 'fast-check';
import { generateSampleRecords } from '../../../dev/sample-data/generate-records';
import { seedRecords } from '../../../dev/sample-data/seed-records';
import { createCsvCore } from '../../../test/support/csv';
import { START_INSTANT } from '../../../test/support/test-clock';
import { createRecords } from '../records';

const exportFiles = async (core) => [await core.exportText('den'), await core.exportText('log')];

/** The export of `source` must rebuild it in an empty app, and add nothing to `source` itself. */
const expectRoundTrip = async (source) => {
  const files = await exportFiles(source);
  for (const target of [await createCsvCore(), source]) {
    for (const file of files) expect((await target.importFile(file)).refusedRows).toEqual([]);
    expect(await exportFiles(target)).toEqual(files);
    await target.close();
  }
};

test('the sample den and log', async () => {
  const core = await createCsvCore();
  await core.runAction(seedRecords, generateSampleRecords('sample', { now: START_INSTANT }));
  await expectRoundTrip(core);
});

test('text that looks like a separator, formula, marker or count', async () => {
  const fragments = [...`;,"'\\=-+@ aü|`, ' - ', ' (3)', 'None', 'same', 'n/a', '#REF!', 'Ж'];
  const text = fc
    .string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 5 })
    .map((value) => value.trim().replace(/ +/g, ' '))
    .filter(Boolean);

  const property = fc.asyncProperty(
    fc.uniqueArray(text, { minLength: 2, maxLength: 2 }),
    fc.oneof(fc.constant(''), text),
    async (names, brand) => {
      const core = await createCsvCore();
      const tags = await core.getResult((tx) =>
        createRecords(
          tx,
          'scentTag',
          names.map((label) => ({ label })),
        ),
      );
      const fields = { brand, material: names[1], tagIds: tags.map(({ id }) => id) };
      const items = [await core.seedItem('additionalCare', names[1], fields)];
      for (const category of ['razor', 'blade', 'soap', 'additionalCare'])
        items.push(await core.seedItem(category, names[0], fields));
      await core.seedShave(items, { setting: names[0], notes: names.join('\r\n') });
      await expectRoundTrip(core);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test('shaves in the same second, and at other offsets', async () => {
  const core = await createCsvCore();
  const razor = await core.seedItem('razor', 'Slim');
  await core.seedShave([razor], {
    performedAt: START_INSTANT - 900,
    utcOffsetMinutes: 345,
    area: 'head',
  });
  await core.seedShave([razor], { performedAt: START_INSTANT - 100, utcOffsetMinutes: -210 });
  await expectRoundTrip(core);
});

test('two soaps that "Maker - Scent" would spell alike', async () => {
  const core = await createCsvCore();
  await core.seedItem('soap', 'Proraso - Green');
  await core.seedShave([await core.seedItem('soap', 'Green', { brand: 'Proraso' })]);
  await expectRoundTrip(core);
});

describe('a fragrance that was moved to additional care', () => {
  let core;
  beforeEach(async () => {
    core = await createCsvCore();
    const moved = await core.seedItem('additionalCare', 'Bay Rum');
    await core.seedShave([{ id: moved.id, category: 'fragrance' }]);
  });

  test('stays in the fragrance column', async () => {
    expect(await core.exportColumn('log', 'fragrance')).toEqual(['Bay Rum']);
    await expectRoundTrip(core);
  });

  test('is not confused with a newer fragrance of the same name', async () => {
    await core.seedItem('fragrance', 'Bay Rum');
    await expectRoundTrip(core);
  });
});
