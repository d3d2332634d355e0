import { expect } from '@playwright/test';
import { buildOneBladeLog, buildStatsLog, openStats } from '../support/stats';

const LONG_BRAND =
  'The Worshipful Company of Barbers and Perfumers of Köln, Sheffield and Санкт-Петербург';

const openSampleView = async (phone, view) => {
  await openStats(phone, { size: 'sample' });
  await phone.tapTab(view);
};

export const SCENES = {
  'stats-free': async (phone) => {
    await openStats(phone, { device: { tier: 'free' } });
    await expect(phone.getByRole('button', 'Unlock Stats')).toBeVisible();
  },
  'stats-empty': async (phone) => {
    await openStats(phone);
    await expect(phone.getText('No shaves to count yet')).toBeVisible();
  },
  'stats-full': async (phone) => {
    await openStats(phone, { size: 'sample' });
    await expect(phone.getByRole('img', /^Shaves per month/)).toBeVisible();
  },
  'stats-gear': async (phone) => {
    await openSampleView(phone, 'Gear');
    await expect(phone.getByRole('heading', 'Best rated')).toBeVisible();
  },
  'stats-ranking': async (phone) => {
    await openSampleView(phone, 'Gear');
    await phone.tapButton(/^Best rated: all/);
    await expect(phone.getText('Hardware • 12 months • All areas')).toBeVisible();
  },
  'stats-blades': async (phone) => {
    await openSampleView(phone, 'Blades');
    await expect(phone.getByRole('heading', 'Average life per blade')).toBeVisible();
  },
  'stats-pairings': async (phone) => {
    await openSampleView(phone, 'Pairings');
    await expect(phone.getByRole('heading', 'Best razor and blade pairings')).toBeVisible();
  },
  'stats-blade-sheet': async (phone) => {
    await openSampleView(phone, 'Blades');
    await phone.tapButton('Other blades');
    await expect(phone.getByRole('dialog', 'Blade')).toBeVisible();
  },
  'stats-long-names': async (phone) => {
    await openStats(phone, { records: buildStatsLog({ brand: LONG_BRAND }) });
    await phone.tapTab('Blades');
    await expect(phone.getByRole('heading', 'Average life per blade')).toBeVisible();
  },
  'stats-540-uses': async (phone) => {
    const ratings = Array.from({ length: 540 }, (_, index) => 5 - Math.floor(index / 150) / 2);
    await openStats(phone, { records: buildOneBladeLog(ratings) });
    await phone.tapRadio('All time');
    await phone.tapTab('Blades');
    await expect(phone.getByRole('img', /Uses 477 to 540/)).toBeVisible();
  },
  'stats-no-ratings': async (phone) => {
    await openStats(phone, { records: buildOneBladeLog([null, null, null]) });
    await phone.tapRadio('All time');
    await expect(phone.getByRole('group', 'Average rating: None')).toBeVisible();
  },
  'stats-failed': async (phone) => {
    await phone.openApp({ device: { tier: 'premium' } });
    await phone.setDeviceState({ databaseFault: 'read' });
    await phone.tapTab('Stats');
    await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  },
};
