import { expect } from '@playwright/test';
import {
  PREMIUM,
  REMINDER,
  tabac,
  buildPastShave,
  buildLoadedDen,
  buildLongNameDen,
} from '../support/den';

const openSample = (phone) => phone.openApp({ size: 'sample', device: PREMIUM });

const expectSheet = (phone, title) => expect(phone.getByRole('dialog', title)).toBeVisible();

/** Opens a due blade's menu on Home and taps each of `labels`. */
const openBladeMenu = async (phone, ...labels) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 5, rating: 4 }) });
  for (const label of [/^Merkur 34C, /, ...labels]) await phone.tapButton(label);
};

const createBladeSheetScene =
  (title, ...labels) =>
  async (phone) => {
    await openBladeMenu(phone, ...labels);
    await expectSheet(phone, title);
  };

export const SCENES = {
  'start-onboarding': async (phone) => {
    await phone.openApp({ settings: { hasOnboarded: false } });
    await expect(phone.getByRole('button', 'Continue without an account')).toBeVisible();
  },
  'start-failed': async (phone) => {
    await phone.openApp({ device: { databaseFault: 'open' } });
    await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  },
  'home-empty': async (phone) => {
    await phone.openApp();
    await expect(phone.getByRole('button', 'Add your razor')).toBeVisible();
  },
  'home-full': async (phone) => {
    await openSample(phone);
    await expect(phone.getByRole('button', 'Log again')).toBeVisible();
  },
  'home-long-names': async (phone) => {
    await phone.openApp({ records: buildLongNameDen() });
    await expect(phone.getByRole('button', '1 more due')).toBeVisible();
  },
  'home-banner': async (phone) => {
    await phone.openApp({
      records: buildLoadedDen({ uses: 5 }),
      device: { notificationPermission: 'denied' },
    });
    await expect(phone.getByRole('button', REMINDER)).toBeVisible();
  },
  'home-toast': async (phone) => {
    await openBladeMenu(phone, 'Fresh Astra');
    await expect(phone.getByRole('button', 'Undo')).toBeVisible();
  },
  'home-permission-prompt': async (phone) => {
    await phone.openApp({
      records: buildLoadedDen({ uses: 0 }),
      device: { notificationPermission: 'undetermined' },
    });
    await expectSheet(phone, 'Blade reminders');
  },
  'razors-full': async (phone) => {
    await openBladeMenu(phone, 'Fresh Astra', 'Set aside', 'All razors');
    await expect(phone.getByRole('heading', 'Set aside')).toBeVisible();
  },
  'razors-long-names': async (phone) => {
    await phone.openApp({ records: buildLongNameDen() });
    await phone.tapButton('All razors');
    await expect(phone.getByRole('heading', 'Due')).toBeVisible();
  },
  'razors-empty': async (phone) => {
    await phone.openApp({ records: { item: [tabac], shave: [buildPastShave(1, [tabac])] } });
    await phone.tapButton('All razors');
    await expect(phone.getByRole('button', 'Add razor')).toBeVisible();
  },
  'blade-menu': createBladeSheetScene('Blade'),
  'blade-load': createBladeSheetScene('Load a blade', 'Load another blade', /^Feather/),
  'blade-load-used': createBladeSheetScene(
    'Already used',
    'Load another blade',
    /^Feather/,
    'Already used',
  ),
  'blade-move': createBladeSheetScene('Move to which razor?', 'Move to another razor'),
  'blade-threshold': createBladeSheetScene('When to change it', 'Set when to change it'),
  'blade-keep-going': createBladeSheetScene('Keep going', 'Close', 'Keep going'),
  'blade-mistake': createBladeSheetScene('Fix a mistake', 'Blade history', 'Fix a mistake'),
  'blade-count-invalid': async (phone) => {
    await openBladeMenu(phone, 'Correct the count');
    await phone.fillField('Uses so far', '2.5');
    await expect(phone.getByRole('alert')).toBeVisible();
  },
  'blade-history': async (phone) => {
    await openBladeMenu(
      phone,
      'Move to another razor',
      /^Rockwell/,
      /^Rockwell 6S, Astra/,
      'Blade history',
    );
    await expect(phone.getText('Moved to Rockwell 6S')).toBeVisible();
  },
  'blade-history-long-names': async (phone) => {
    await phone.openApp({ records: buildLongNameDen() });
    await phone.tapButton(/540 of 999/);
    await phone.tapButton('Blade history');
    await expect(phone.getText('#540')).toBeVisible();
  },
  'settings-full': async (phone) => {
    await phone.openApp();
    await phone.tapButton('Settings');
    await expect(phone.getByRole('button', 'Notifications: On')).toBeVisible();
  },
  'settings-repeat': createBladeSheetScene(
    'Remind before next shave',
    'Close',
    'Settings',
    /^Remind before/,
  ),
  'settings-threshold': createBladeSheetScene(
    'Default blade change',
    'Close',
    'Settings',
    /^Change after/,
  ),
  'settings-threshold-offer': createBladeSheetScene(
    'Apply to loaded blades?',
    'Close',
    'Settings',
    /^Change after/,
    /^Increase/,
    'Save',
  ),
};
