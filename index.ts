import './global.css';
import { APP_REDIRECT_URI } from '@third-pass/protocol';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createHttpBackend } from './src/services/backend/backend.adapter';
import { resolveServerUrl } from './src/services/backend/server-url';
import { storeBilling } from './src/services/billing/billing.adapter';
import { expoClipboard } from './src/services/clipboard/clipboard.adapter';
import { systemClock } from './src/services/clock/clock.adapter';
import { expoDocuments } from './src/services/documents/documents.adapter';
import { mmkvStore } from './src/services/key-value/key-value.adapter';
import { createExpoNotifications } from './src/services/notifications/notifications.adapter';
import { expoPhotoFiles } from './src/services/photo-files/photo-files.adapter';
import { expoPhotoLibrary } from './src/services/photo-library/photo-library.adapter';
import { expoPhotoPicker } from './src/services/photo-picker/photo-picker.adapter';
import { expoSecureStore } from './src/services/secure-store/secure-store.adapter';
import type { Services } from './src/services/services';
import { expoSharing } from './src/services/sharing/sharing.adapter';
import { createExpoSignIn } from './src/services/sign-in/sign-in.adapter';
import { openExpoSqlDriver } from './src/services/sqlite/sql-driver.adapter';
import { nativeSystem } from './src/services/system/system.adapter';
import { NativeTimePicker } from './src/services/time-picker/time-picker.adapter';
import { NativeWebPage } from './src/services/web-page/web-page.adapter';

const serverUrl = resolveServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__);

const services: Services = {
  serverUrl,
  clock: systemClock,
  createId: randomUUID,
  getRandom: Math.random,
  openDatabase: openExpoSqlDriver,
  // Skia is linked into the phone app, so there is nothing to fetch first.
  loadSkia: () => Promise.resolve(),
  backend: createHttpBackend(serverUrl),
  billing: storeBilling,
  clipboard: expoClipboard,
  documents: expoDocuments,
  keyValue: mmkvStore,
  notifications: createExpoNotifications(),
  photoFiles: expoPhotoFiles,
  photoLibrary: expoPhotoLibrary,
  photoPicker: expoPhotoPicker,
  secureStore: expoSecureStore,
  sharing: expoSharing,
  signIn: createExpoSignIn({
    serverUrl,
    redirectUri: APP_REDIRECT_URI,
    secureStore: expoSecureStore,
  }),
  system: nativeSystem,
  TimePicker: NativeTimePicker,
  WebPage: NativeWebPage,
};

registerRootComponent(() => createElement(App, { services }));
