import './global.css';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/app/App';
import { storeBilling } from './src/services/billing/billing.adapter';
import { expoClipboard } from './src/services/clipboard/clipboard.adapter';
import { systemClock } from './src/services/clock/clock.adapter';
import { expoDocuments } from './src/services/documents/documents.adapter';
import { mmkvStore } from './src/services/key-value/key-value.adapter';
import { createExpoNotifications } from './src/services/notifications/notifications.adapter';
import { expoPhotoFiles } from './src/services/photo-files/photo-files.adapter';
import { expoPhotoLibrary } from './src/services/photo-library/photo-library.adapter';
import { expoPhotoPicker } from './src/services/photo-picker/photo-picker.adapter';
import type { Services } from './src/services/services';
import { expoSharing } from './src/services/sharing/sharing.adapter';
import { openExpoSqlDriver } from './src/services/sqlite/sql-driver.adapter';
import { nativeSystem } from './src/services/system/system.adapter';
import { NativeTimePicker } from './src/services/time-picker/time-picker.adapter';

const services: Services = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8787',
  clock: systemClock,
  createId: randomUUID,
  getRandom: Math.random,
  openDatabase: openExpoSqlDriver,
  // Skia is linked into the phone app, so there is nothing to fetch first.
  loadSkia: () => Promise.resolve(),
  billing: storeBilling,
  clipboard: expoClipboard,
  documents: expoDocuments,
  keyValue: mmkvStore,
  notifications: createExpoNotifications(),
  photoFiles: expoPhotoFiles,
  photoLibrary: expoPhotoLibrary,
  photoPicker: expoPhotoPicker,
  sharing: expoSharing,
  system: nativeSystem,
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
