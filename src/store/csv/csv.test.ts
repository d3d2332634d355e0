import { readTestTable } from '../../../test/support/csv';
import { createTestServices } from '../../../test/support/test-services';
import { suggestOptions } from '../../domain/csv/import-options';
import { openStore } from '../open-store';
import { purchasePremium } from '../premium';
import { applyImport, shareCsv } from '.';

const LONG_LOG = ['Date,Razor', ...Array(2_500).fill('2024-03-01,Tech')];

let services;
let app;
beforeEach(async () => {
  services = createTestServices({ notificationPermission: 'granted' });
  app = await openStore(services);
  await app.store.dispatch(purchasePremium());
});
afterEach(() => app.close());

const importFile = async (
  file,
  { signal = new AbortController().signal, onProgress = () => {} } = {},
) => {
  const table = await readTestTable(file);
  return app.store.dispatch(applyImport(table, suggestOptions(table), { signal, onProgress }));
};

const countRows = async (source) =>
  (await services.driver.executeStatement(`select count(*) from ${source}`, []))[0][0];

test('an export reaches the share sheet as UTF-8 with a byte-order mark', async () => {
  await app.store.dispatch(shareCsv('den'));
  const [file] = services.sharing.shareFile.mock.calls[0];
  expect(file).toMatchObject({ name: 'den-2027-01-08.csv', mimeType: 'text/csv' });
  expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('progress rises to 1', async () => {
  const fractions = [];
  await importFile(LONG_LOG, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('cancelling an import rolls back the rows written so far', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.6 && controller.abort();
  await expect(importFile(LONG_LOG, { signal: controller.signal, onProgress })).rejects.toThrow(
    'Import cancelled',
  );
  expect([await countRows('shaves'), await countRows('items')]).toEqual([0, 0]);
});

test('an imported blade that is due sends no notification', async () => {
  await importFile(['Date,Razor,Blade,Use', '2027-01-07,Tech,Astra,5']);
  expect(await countRows("blade_pieces where state = 'loaded' and uses >= threshold")).toBe(1);
  expect(services.device.getState().notifications).toEqual([]);
});
