import { chooseFile, openImport } from '../support/csv';
import { expect } from '../support/fixtures';

const PREMIUM = { device: { tier: 'premium' } };
const LONG_NAME = 'Wolfman WR2 Hollow Handle Mirror Polish, Anniversary Edition With Stand';

const LOG = [
  'Date,Razor,Blade,Blade uses,Soap,Rating,Music',
  ...Array.from(
    { length: 12 },
    (_, index) =>
      `2024-03-${10 + index},Mühle R89,Astra SP,${(index % 4) + 1},Proraso - Green,4.5,Jazz`,
  ),
  '2024-02-30,Merkur 34C,Feather,1,Tabac,4,',
  '2024-03-25,Merkur 34C,Feather,2,Tabac,superb,',
];

const openPreview = async (phone, content = LOG, name = 'My shaves 2024.csv') => {
  await openImport(phone, PREMIUM);
  await chooseFile(phone, content, name);
};

export const SCENES = {
  'import-start': async (phone) => {
    await openImport(phone);
    await expect(phone.getText('A shave log')).toBeVisible();
  },
  'import-preview': async (phone) => {
    await openPreview(phone);
    await expect(phone.getByRole('button', 'Import 12 shaves')).toBeVisible();
  },
  'import-questions': async (phone) => {
    await openPreview(phone, ['Date;Razor;Score', '01/03/2024;Tech;9']);
    await expect(phone.getByRole('radio', 'Day first')).toBeVisible();
  },
  'import-category-question': async (phone) => {
    await openPreview(phone, ['Brand,Scent', 'Proraso,Green'], 'soaps.csv');
    await expect(phone.getByRole('radio', 'Soaps')).toBeVisible();
  },
  'import-over-limit': async (phone) => {
    await openImport(phone);
    await chooseFile(phone, LOG);
    await expect(phone.getByRole('button', 'Upgrade to import')).toBeVisible();
  },
  'import-long-names': async (phone) => {
    await openPreview(
      phone,
      [`Category;Name;${LONG_NAME}`, `razor;${LONG_NAME};${LONG_NAME}`],
      `${LONG_NAME}.csv`,
    );
    await expect(phone.getByRole('button', 'Import 1 item')).toBeVisible();
  },
  'import-column-sheet': async (phone) => {
    await openPreview(phone);
    await phone.tapButton('Column Razor: Razor');
    await expect(phone.getByRole('checkbox', 'Not imported')).toBeVisible();
  },
  'import-rows-sheet': async (phone) => {
    await openPreview(phone);
    await phone.tapButton('New: 12');
    await expect(phone.getByRole('dialog', 'New')).toContainText('Astra SP (3)');
  },
  'import-progress': async (phone) => {
    await openPreview(phone, [LOG[0], ...Array(60_000).fill(LOG[1])]);
    await phone.tapButton('Import 60,000 shaves');
    await expect(phone.getByRole('progressbar', 'Importing')).toBeVisible();
  },
  'import-done': async (phone) => {
    await openPreview(phone);
    await phone.tapButton('Import 12 shaves');
    await expect(phone.getText('Imported 12 shaves')).toBeVisible();
  },
  'import-not-utf8': async (phone) => {
    await openPreview(phone, Buffer.from(LOG.join('\n'), 'latin1'));
    await expect(phone.getText(/"CSV UTF-8"/)).toBeVisible();
  },
};
