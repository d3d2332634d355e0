import type { ComponentType } from 'react';
import type { Backend } from './backend/backend';
import type { Billing } from './billing/billing';
import type { Clipboard } from './clipboard/clipboard';
import type { Clock } from './clock/clock';
import type { Documents } from './documents/documents';
import type { KeyValueStore } from './key-value/key-value';
import type { Notifications } from './notifications/notifications';
import type { PhotoFiles } from './photo-files/photo-files';
import type { PhotoLibrary } from './photo-library/photo-library';
import type { PhotoPicker } from './photo-picker/photo-picker';
import type { SecureStore } from './secure-store/secure-store';
import type { Sharing } from './sharing/sharing';
import type { SignIn } from './sign-in/sign-in';
import type { SqlDriver } from './sqlite/sql-driver';
import type { System } from './system/system';
import type { TimePickerProps } from './time-picker/time-picker';
import type { WebPageProps } from './web-page/web-page';

/** Everything outside the app's own code. An entry point builds it and hands it to `App`. */
export type Services = {
  /** The API's origin, without a trailing slash. It also serves /privacy and /terms. */
  serverUrl: string;
  clock: Clock;
  createId(): string;
  getRandom(): number;
  openDatabase(): Promise<SqlDriver>;
  /** Resolves once code that imports Skia may be loaded. */
  loadSkia(): Promise<void>;
  backend: Backend;
  billing: Billing;
  clipboard: Clipboard;
  documents: Documents;
  keyValue: KeyValueStore;
  notifications: Notifications;
  photoFiles: PhotoFiles;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  sharing: Sharing;
  signIn: SignIn;
  system: System;
  TimePicker: ComponentType<TimePickerProps>;
  WebPage: ComponentType<WebPageProps>;
};
