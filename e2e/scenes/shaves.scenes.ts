import { expect } from '@playwright/test';
import {
  PREMIUM,
  merkur,
  feather,
  buildPastShave,
  buildLoadedDen,
  openShave,
  startShave,
  saveShave,
  chooseFromLibrary,
  buildLongNameDen,
} from '../support/den';

const SAMPLE = { size: 'sample', device: PREMIUM };

/** Opens Home on `getInstallation()`, taps each of `labels`, and expects `text`. */
const createTapScene =
  (getInstallation, text, ...labels) =>
  async (phone) => {
    await phone.openApp(getInstallation());
    for (const label of labels) await phone.tapButton(label);
    await expect(phone.getText(text).first()).toBeVisible();
  };

const getEmpty = () => ({ device: PREMIUM });
const getSample = () => SAMPLE;
const getLongNames = () => ({ records: buildLongNameDen(), device: PREMIUM });

const createHistoryScene =
  (getInstallation, text, ...labels) =>
  async (phone) => {
    await phone.openApp(getInstallation());
    await phone.tapTab('History');
    for (const label of labels) await phone.getByRole('button', label).first().click();
    await expect(phone.getText(text).first()).toBeVisible();
  };

const openShaveWithPhoto = async (phone) => {
  await phone.openApp({ records: buildLoadedDen({ uses: 2 }) });
  await startShave(phone, 'Merkur 34C', 'Seville');
  await phone.tapButton('Photo');
  await chooseFromLibrary(phone);
  await saveShave(phone);
  await phone.tapButton('Dismiss');
  await openShave(phone);
};

export const SCENES = {
  'log-empty': createTapScene(getEmpty, 'Pick at least one item', 'Log a shave', 'Save shave'),
  'log-full': async (phone) => {
    await phone.openApp(SAMPLE);
    await startShave(phone, 'Rockwell 6S', 'Semogue 830', 'Barrister and Mann Seville');
    await phone.tapRadio('5 stars');
    await expect(phone.getByRole('radio', 'Same blade')).toBeVisible();
  },
  'log-failed': async (phone) => {
    await phone.openApp({ records: buildLoadedDen({ uses: 5 }) });
    await startShave(phone, 'Merkur 34C');
    await phone.setDeviceState({ databaseFault: 'write' });
    await phone.tapButton('Save shave');
    await expect(phone.getText(/could not be saved/)).toBeVisible();
  },
  'log-used-blade': async (phone) => {
    await phone.openApp({ records: buildLoadedDen({ uses: 3 }) });
    await startShave(phone, 'Rockwell 6S', 'Astra');
    await expect(phone.getByRole('radio', /^From Merkur/)).toBeVisible();
  },
  'log-long-names': createTapScene(getLongNames, 'Same blade', /^Repeat a top shave/),
  'log-all-slots': createTapScene(getSample, 'Scent oil', 'Log a shave', /and more$/),
  'log-picker': createTapScene(getSample, /^Last used/, 'Log a shave', 'All soaps'),
  'log-picker-long-names': createTapScene(getLongNames, /^Last used/, 'Log a shave', 'All razors'),
  'log-quick-add': createTapScene(getEmpty, 'Add to den', 'Log a shave', 'Add razor'),
  'log-time': createTapScene(getEmpty, 'When did you shave?', 'Log a shave', /^Date and time/),
  'log-blade-question': async (phone) => {
    const records = buildLoadedDen({ uses: 2 });
    records.shave.push(buildPastShave(9, [merkur, feather], { rating: 5 }));
    await createTapScene(
      () => ({ records }),
      'Changed to Feather',
      'Log again',
      'Save shave',
    )(phone);
  },
  'history-empty': createHistoryScene(getEmpty, /^No shaves yet/),
  'history-full': createHistoryScene(getSample, /^Yesterday/),
  'history-long-names': createHistoryScene(getLongNames, /^Yesterday/),
  'history-calendar': createHistoryScene(getSample, /passes$/, 'Show calendar', 'Previous month'),
  'history-filter': createHistoryScene(getSample, 'Unrated', 'Rating: Any'),
  'shave-full': createHistoryScene(getSample, 'Combination', /^Shave, /),
  'shave-long-names': createHistoryScene(getLongNames, 'Combination', /^Shave, /),
  'shave-photo': async (phone) => {
    await openShaveWithPhoto(phone);
    await expect(phone.getByRole('button', 'Save photo')).toBeVisible();
  },
  'shave-photo-viewer': async (phone) => {
    await openShaveWithPhoto(phone);
    await phone.tapButton('View photo');
    await expect(phone.getByRole('img', 'Your photo')).toBeVisible();
  },
  'randomize-empty': createTapScene(getEmpty, /^Add a razor and soap/, 'Randomize'),
  'randomize-locked': createTapScene(getSample, 'Merkur 34C', 'Randomize', 'Razor: Any', /^Merkur/),
  'randomize-full': createTapScene(getSample, 'Accept', 'Randomize', 'Roll'),
  'randomize-long-names': createTapScene(getLongNames, 'Accept', 'Randomize', 'Roll'),
};
