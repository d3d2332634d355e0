import type { Page } from '@playwright/test';
import type { SampleSize } from '../../dev/sample-data/generate-records';
import type { SeedRecords } from '../../dev/sample-data/seed-records';
import type { Device, DeviceState } from '../../dev/stand-ins/device';
import type { Settings } from '../../src/validation/settings';

declare const device: Device;

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Installation = {
  records?: SeedRecords;
  size?: SampleSize;
  device?: Partial<DeviceState>;
  settings?: Partial<Settings>;
};

const START_TIMEOUT_MS = 80_000;

/** Drives the app in `page` as a user would, by roles and labels. */
export const createPhone = (page: Page) => {
  const getByRole = (role: Role, name?: Name) => page.getByRole(role, { name, exact: true });
  return {
    page,
    getByRole,
    getText: (text: Name) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tapButton: (name: Name) => getByRole('button', name).click(),
    tapTab: (name: Name) => getByRole('tab', name).click(),
    tapRadio: (name: Name) => getByRole('radio', name).click(),
    tapCheckbox: (name: Name) => getByRole('checkbox', name).click(),
    fillField: (name: Name, value: string) =>
      getByRole('textbox', name).or(getByRole('searchbox', name)).fill(value),
    getDeviceState: () => page.evaluate(() => device.getState()),
    setDeviceState: (changes: Partial<DeviceState>) =>
      page.evaluate((state) => device.setState(state), changes),

    /** Starts the app on the given data: by default empty, free, past onboarding, notifications allowed. */
    openApp: async ({ records, size, ...installation }: Installation = {}) => {
      const storage = {
        'dev.device': { notificationPermission: 'granted', ...installation.device },
        'third-pass\\settings': { hasOnboarded: true, ...installation.settings },
        ...((records ?? size) && { 'dev.replacement': { records, size } }),
      };
      await page.addInitScript((entries) => {
        if (window !== window.top || localStorage.getItem('dev.device')) return;
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      }, Object.entries(storage));
      await page.goto('/');
      await getByRole('button').first().waitFor({ timeout: START_TIMEOUT_MS });
    },
  };
};

export type Phone = ReturnType<typeof createPhone>;
