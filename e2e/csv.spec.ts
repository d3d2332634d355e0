import { buildItem } from '../test/support/builders';
import { chooseFile, exportFile, openImport } from './support/csv';
import { expect, test } from './support/fixtures';

const PREMIUM = { device: { tier: 'premium' } };

const exportLogLines = async (phone) => {
  await phone.tapButton('Back');
  const { text } = await exportFile(phone, 'Export shaves to CSV');
  return text.trimEnd().split('\r\n').slice(1);
};

test('acceptance 9: the den exports as a header and 3 rows, with the comma quoted', async ({
  phone,
}) => {
  const item = [
    buildItem('razor', 'Slim'),
    buildItem('brush', 'Omega'),
    buildItem('soap', 'Lime, Basil'),
  ];
  await phone.openApp({ records: { item } });
  await phone.tapButton('Settings');

  const { name, text } = await exportFile(phone, 'Export den to CSV');
  expect(name).toMatch(/^den-\d{4}-\d\d-\d\d\.csv$/);
  expect(text.split('\r\n')).toEqual([
    '\ufeffcategory,brand,name,material,aggression,rating,scentCategory,tags,status,useCount,lastUsedAt',
    'razor,,Slim,,,,,,active,0,',
    'brush,,Omega,,,,,,active,0,',
    'soap,,"Lime, Basil",,,,,,active,0,',
    '',
  ]);
});

test('an export imported on an empty phone exports as the same files', async ({
  phone,
  secondPhone,
}) => {
  await phone.openApp({ ...PREMIUM, size: 'sample' });
  await phone.tapButton('Settings');
  const den = await exportFile(phone, 'Export den to CSV');
  const log = await exportFile(phone, 'Export shaves to CSV');

  await openImport(secondPhone, PREMIUM);
  for (const { text, name } of [den, log]) {
    await chooseFile(secondPhone, text, name);
    await secondPhone.tapButton(/^Import \d+/);
    await expect(secondPhone.getText(/^Imported \d+/)).toBeVisible();
  }
  await secondPhone.tapButton('Back');
  expect((await exportFile(secondPhone, 'Export den to CSV')).text).toBe(den.text);
  expect((await exportFile(secondPhone, 'Export shaves to CSV')).text).toBe(log.text);
});

test('a sheet is imported once its questions are answered and its columns matched', async ({
  phone,
}) => {
  await openImport(phone);
  await chooseFile(phone, ['My shaves', 'Date;Razor;Steel;Score', '01/03/2024;Tech;Astra (3);9']);
  await expect(phone.getByRole('button', 'Import')).toBeDisabled();

  await phone.tapRadio('Day first');
  await expect(phone.getByRole('radio', 'Day first')).toBeChecked();
  await phone.tapRadio('10');
  await expect(phone.getText('Columns not imported: Steel.')).toBeVisible();
  await phone.tapButton('Column Steel: Not imported');
  await phone.tapCheckbox('Blade');
  await expect(phone.getText('Tech • Astra (3)')).toBeVisible();
  await phone.tapButton('Import 1 shave');

  await expect(phone.getText('Imported 1 shave')).toBeVisible();
  expect(await exportLogLines(phone)).toEqual([
    expect.stringMatching(/^2024-03-01T12:00:00.{6},face,Tech,Astra,+3,,3,4\.5,$/),
  ]);
});

test('a second preview shows what is already there and what is refused', async ({ phone }) => {
  const file = ['Date,Razor', '2024-03-01,Tech', ',Slim'];
  await openImport(phone);
  await chooseFile(phone, file);
  await phone.tapButton('Import 1 shave');
  await expect(phone.getText('Imported 1 shave')).toBeVisible();

  await chooseFile(phone, file);
  await expect(phone.getByRole('button', 'Already there: 1')).toBeVisible();
  await expect(phone.getByRole('button', 'Nothing to import')).toBeDisabled();
  await phone.tapButton('Refused: 1');
  await expect(phone.getByRole('dialog', 'Refused')).toContainText('Row 3No date.');
});

test("a file past a free user's limits offers the upgrade, then imports whole", async ({
  phone,
}) => {
  await openImport(phone);
  await chooseFile(phone, ['Date,Razor', ...Array(9).fill('2024-03-01,Tech')]);
  await expect(phone.getText(/would bring you to 9 shaves/)).toBeVisible();

  await phone.tapButton('Upgrade to import');
  await phone.tapButton('Subscribe');
  await expect(phone.getText('Imported 9 shaves')).toBeVisible();
});

test('a finished import leads to the imported shaves', async ({ phone }) => {
  await openImport(phone);
  await chooseFile(phone, ['Date,Razor', '2024-03-01,Tech']);
  await phone.tapButton('Import 1 shave');
  await phone.tapButton('Open History');
  await expect(phone.getByRole('tab', 'History')).toHaveAttribute('aria-selected', 'true');
});

test('a file that is not UTF-8 gets a message on how to save it', async ({ phone }) => {
  await openImport(phone);
  await chooseFile(phone, Buffer.from('Date,Razor\n2024-03-01,Mühle', 'latin1'));
  await expect(phone.getText(/"CSV UTF-8"/)).toBeVisible();
});

test('a failed write keeps the preview, and the import can be tried again', async ({ phone }) => {
  await openImport(phone);
  await chooseFile(phone, ['Date,Razor', '2024-03-01,Tech']);
  await phone.setDeviceState({ databaseFault: 'write' });
  await phone.tapButton('Import 1 shave');
  await expect(phone.getText(/nothing was changed/)).toBeVisible();

  await phone.setDeviceState({ databaseFault: 'none' });
  await phone.tapButton('Import 1 shave');
  await expect(phone.getText('Imported 1 shave')).toBeVisible();
});

test('a long import shows its progress and can be cancelled', async ({ phone }) => {
  await openImport(phone, PREMIUM);
  await chooseFile(phone, ['Date,Razor', ...Array(50_000).fill('2024-03-01,Tech')]);
  await phone.tapButton('Import 50,000 shaves');
  await expect(phone.getByRole('progressbar', 'Importing')).toBeVisible();

  await phone.tapButton('Cancel');
  await expect(phone.getText('Import cancelled. Nothing was changed.')).toBeVisible();
  expect(await exportLogLines(phone)).toEqual([]);
});
