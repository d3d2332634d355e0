import { expoClipboard } from '../../src/services/clipboard/clipboard.adapter';
import { systemClock } from '../../src/services/clock/clock.adapter';
import { mmkvStore } from '../../src/services/key-value/key-value.adapter';
import { expoPhotoPicker } from '../../src/services/photo-picker/photo-picker.adapter';
import type { Services } from '../../src/services/services';
import { nativeSystem } from '../../src/services/system/system.adapter';
import { createBillingStandIn } from '../stand-ins/billing';
import type { Device } from '../stand-ins/device';
import { isSimulatedFault, openFaultyDatabase } from '../stand-ins/faulty-database';
import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createPhotoLibraryStandIn } from '../stand-ins/photo-library';
import { createSystemStandIn } from '../stand-ins/system';
import { createAccountServices } from './browser-account';
import { openBrowserDatabase } from './browser-database';
import { browserDocuments, browserSharing } from './browser-files';
import { browserPhotoFiles } from './browser-photo-files';
import { createBrowserWebPage } from './browser-web-page';
import { BrowserTimePicker } from './BrowserTimePicker';
import { loadSkia } from './load-skia';

/** The real adapters that work in a browser, and stand-ins for the rest. */
export const createBrowserServices = (device: Device): Services => ({
  ...createAccountServices(device),
  clock: systemClock,
  createId: () => crypto.randomUUID(),
  getRandom: Math.random,
  openDatabase: () => openFaultyDatabase(device, openBrowserDatabase),
  loadSkia,
  billing: createBillingStandIn(device),
  clipboard: expoClipboard,
  documents: browserDocuments,
  keyValue: mmkvStore,
  notifications: createNotificationsStandIn(device),
  photoFiles: browserPhotoFiles,
  photoLibrary: createPhotoLibraryStandIn(device),
  photoPicker: {
    ...expoPhotoPicker,
    pickPhoto: async (source) =>
      source === 'camera' && device.getState().isCameraDenied
        ? { status: 'denied' }
        : expoPhotoPicker.pickPhoto(source),
  },
  sharing: browserSharing,
  system: createSystemStandIn(device, {
    ...nativeSystem,
    logError: (error) => (isSimulatedFault(error) ? console.info(error) : console.error(error)),
  }),
  TimePicker: BrowserTimePicker,
  WebPage: createBrowserWebPage(device),
});
