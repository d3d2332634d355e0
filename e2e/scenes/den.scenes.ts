import { expect } from '@playwright/test';
import { PREMIUM, openCategory, openItem, buildLongNameDen } from '../support/den';

const SAMPLE = { size: 'sample', device: PREMIUM };

/** Opens an item of the sample den, taps each of `labels`, and expects the heading `title`. */
const createItemScene =
  ([plural, name], title, ...labels) =>
  async (phone) => {
    await phone.openApp(SAMPLE);
    await openItem(phone, plural, name);
    for (const label of labels) await phone.tapButton(label);
    await expect(phone.getByRole('heading', title)).toBeVisible();
  };

const RAZOR = ['Razors', 'Merkur'];
const BLADE = ['Blades', 'Astra'];
const SOAP = ['Soaps', 'Barrister'];

const openNewRazor = async (phone) => {
  await phone.openApp();
  await phone.tapButton('Add your razor');
};

export const SCENES = {
  'den-empty': async (phone) => {
    await phone.openApp();
    await phone.tapTab('Den');
    await expect(phone.getText(/^No razors yet/)).toBeVisible();
  },
  'den-full': async (phone) => {
    await phone.openApp({ size: 'sample' });
    await openCategory(phone, 'Soaps');
    await expect(phone.getText('Seville')).toBeVisible();
  },
  'den-search': async (phone) => {
    await phone.openApp(SAMPLE);
    await phone.tapTab('Den');
    await phone.fillField('Search the den', 'bergamot');
    await expect(phone.getText('4711')).toBeVisible();
  },
  'den-long-names': async (phone) => {
    await phone.openApp({ records: buildLongNameDen() });
    await phone.tapTab('Den');
    await expect(phone.getByRole('button', /name 1 •/)).toBeVisible();
  },
  'den-failed': async (phone) => {
    await phone.openApp();
    await phone.setDeviceState({ databaseFault: 'read' });
    await phone.tapTab('Den');
    await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  },
  'item-razor': createItemScene(RAZOR, '34C'),
  'item-blade': createItemScene(BLADE, 'Superior Platinum'),
  'item-soap': createItemScene(SOAP, 'Seville'),
  'item-archive': createItemScene(RAZOR, 'Why archive it?', 'Archive'),
  'item-delete-blocked': createItemScene(SOAP, 'It cannot be deleted', 'Delete'),
  'item-delete': createItemScene(['Scent Oils', 'Nemat'], 'Delete this item?', 'Delete'),
  'item-move': createItemScene(
    ['Fragrances', 'Guerlain'],
    'Move to additional care?',
    'Move to additional care',
  ),
  'item-earlier-blades': createItemScene(RAZOR, 'Blades', 'All earlier blades'),
  'item-shaves': createItemScene(SOAP, 'Shaves', 'All shaves'),
  'item-long-names': async (phone) => {
    await phone.openApp({ records: buildLongNameDen() });
    await openItem(phone, 'Razors', '.*name 2');
    await expect(phone.getByRole('img', '7 of 5 uses')).toBeVisible();
  },
  'editor-blade': createItemScene(BLADE, 'Edit item', 'Edit'),
  'editor-soap': createItemScene(SOAP, 'Edit item', 'Edit'),
  'editor-category': async (phone) => {
    await openNewRazor(phone);
    await phone.tapButton('Category: Razor');
    await expect(phone.getByRole('dialog', 'Category')).toBeVisible();
  },
  'editor-invalid': async (phone) => {
    await openNewRazor(phone);
    await phone.fillField('Brand', 'Mühle '.repeat(21));
    await phone.tapButton('Save');
    await expect(phone.getText('Name is required')).toBeVisible();
  },
  'editor-discard': async (phone) => {
    await openNewRazor(phone);
    await phone.fillField('Name', 'Slim');
    await phone.tapButton('Back');
    await expect(phone.getByRole('dialog', 'Discard changes?')).toBeVisible();
  },
  'tags-empty': async (phone) => {
    await phone.openApp();
    for (const label of ['Settings', 'Scent tags']) await phone.tapButton(label);
    await expect(phone.getText('No scent tags yet')).toBeVisible();
  },
  'tags-edit': async (phone) => {
    await phone.openApp(SAMPLE);
    for (const label of ['Settings', 'Scent tags', /^bergamot/]) await phone.tapButton(label);
    await expect(phone.getByRole('dialog', 'Edit tag')).toBeVisible();
  },
};
