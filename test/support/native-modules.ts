import BetterSqlite from 'better-sqlite3';

// The native halves that jest-expo lacks. The libraries' own JavaScript runs on top of them.

class NativeStatement {
  runAsync = async (_database, parametersByIndex) => {
    const parameters = Object.values(parametersByIndex);
    this.hasFailed = true;
    if (this.prepared.reader) this.rows = this.prepared.raw().all(parameters);
    else this.prepared.run(parameters);
    this.hasFailed = false;
    return { firstRowValues: this.rows?.shift() ?? [] };
  };
  getAllAsync = async () => this.rows;
  getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);

  // sqlite3_finalize repeats the error code of a failed step.
  async finalizeAsync() {
    if (this.hasFailed) throw new Error('Error finalizing statement');
  }
}

class NativeDatabase {
  connection = new BetterSqlite(':memory:');

  async initAsync() {}
  async execAsync(script) {
    this.connection.exec(script);
  }
  async prepareAsync(statement, source) {
    statement.prepared = this.connection.prepare(source);
  }
  async closeAsync() {
    this.connection.close();
  }
}

/** A test sends such a module's events through `DeviceEventEmitter`. */
const EVENT_EMITTER = { addListener: () => {}, removeListeners: () => {} };

const mockResolved = (value?) => jest.fn(async () => value);

export const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
export const DENIED = { granted: false, status: 'denied', canAskAgain: false };

export const nativeModules = {
  ExpoSQLite: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/mock/document/SQLite',
    ensureDatabasePathExistsAsync: mockResolved(),
  },
  ExpoDocumentPicker: { getDocumentAsync: mockResolved({ canceled: true, assets: null }) },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: mockResolved(GRANTED),
    launchCameraAsync: mockResolved({ canceled: true, assets: null }),
    launchImageLibraryAsync: mockResolved({ canceled: true, assets: null }),
    getPendingResultAsync: mockResolved(null),
  },
  ExpoMediaLibraryNext: {
    Album: jest.fn(),
    Query: jest.fn(),
    Asset: class {
      static create = mockResolved();
      // jest-expo replaces a class without methods by a bare mock function.
      getUri() {}
    },
    requestPermissionsAsync: mockResolved(GRANTED),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: mockResolved(null),
    deleteValueWithKeyAsync: mockResolved(),
  },
  ExpoSharing: { shareAsync: mockResolved() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: mockResolved(null) },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: mockResolved(GRANTED),
    requestPermissionsAsync: mockResolved(GRANTED),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: mockResolved([]),
    dismissNotificationAsync: mockResolved(),
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: mockResolved([]),
    scheduleNotificationAsync: mockResolved(),
    cancelScheduledNotificationAsync: mockResolved(),
  },
  ExpoNotificationsEmitter: {
    ...EVENT_EMITTER,
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationsHandlerModule: { ...EVENT_EMITTER, handleNotificationAsync: mockResolved() },
  ExpoTopicSubscriptionModule: {},
  StoreBilling: { listPurchases: mockResolved([]) },
};
