import { randomUUID } from 'node:crypto';
import { connectToDevice } from '../../dev/stand-ins/faulty-backend';
import { signIn } from '../../src/store/account';
import { denEndpoints } from '../../src/store/den';
import { openStore } from '../../src/store/open-store';
import { selectSettings } from '../../src/store/settings';
import { syncEndpoints } from '../../src/store/sync';
import { CHANGE_DELAY_MS } from '../../src/store/sync/start-sync';
import { createTestServices } from './test-services';

/** Lets every sync run that a change has asked for. It needs Jest's fake timers. */
export const waitForSync = () => jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

/** The whole store, with its background tasks, on a simulated phone that reaches `backend`. */
export const openAccountPhone = async (backend, deviceState = {}) => {
  const services = createTestServices(deviceState);
  services.backend = connectToDevice(backend, services.device);
  let app = await openStore(services);

  const phone = {
    services,
    dispatch: (action) => app.store.dispatch(action),
    select: (selector) => selector(app.store.getState()),
    callEndpoint: (endpoint, input?) =>
      phone.dispatch(endpoint.initiate(input, { subscribe: false, forceRefetch: true })).unwrap(),
    setOffline: (isOffline) => services.device.setState({ isOffline }),
    restartApp: async () => {
      await app.close();
      app = await openStore(services);
      await waitForSync();
    },
    signInAs: async (email) => {
      services.signIn.requestGrant.mockResolvedValueOnce(await backend.issueGrant(email));
      const isSignedIn = await phone.dispatch(signIn());
      await waitForSync();
      return isSignedIn;
    },
    addItem: async (name, category = 'soap', fields = {}) => {
      const input = { id: randomUUID(), category, brand: '', name, ...fields };
      return (await phone.callEndpoint(denEndpoints.saveItem, input)).result;
    },
    listItemNames: async () =>
      (await services.driver.executeStatement('select name from items order by name', [])).flat(),
    getSummary: () =>
      phone.callEndpoint(
        syncEndpoints.getSyncSummary,
        phone.select(selectSettings).preferences.updatedAt,
      ),
  };
  return phone;
};

/** The names of the items that the in-memory `backend` holds for `email`. */
export const listUploadedNames = (backend, email) =>
  backend.state.accounts[email].log.map(({ change }) => change.record.name).sort();
