import {
  BackendError,
  type Backend,
  type BackendErrorReason,
} from '../../src/services/backend/backend';
import type { Device } from './device';

export type BackendFaults = {
  /** How long the reply takes, after the call has had its effect. */
  delayMs?: number;
  /** The call has no effect and rejects with this reason. */
  failure?: BackendErrorReason;
  /** The call has its effect, and then rejects as a dropped connection does. */
  isReplyLost?: boolean;
};

/** Puts `backend` behind a network that `getFaults` describes anew for each call. */
export const injectFaults = (backend: Backend, getFaults: () => BackendFaults): Backend => {
  const wrapCall =
    <Inputs extends unknown[], Result>(call: (...inputs: Inputs) => Promise<Result>) =>
    async (...inputs: Inputs) => {
      const { delayMs, failure, isReplyLost } = getFaults();
      if (failure) throw new BackendError(failure);
      const result = await call(...inputs);
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (isReplyLost) throw new BackendError('unavailable');
      return result;
    };

  return {
    createSession: wrapCall(backend.createSession),
    revokeSession: wrapCall(backend.revokeSession),
    deleteAccount: wrapCall(backend.deleteAccount),
    exchangeChanges: wrapCall(backend.exchangeChanges),
    getMediaStatus: wrapCall(backend.getMediaStatus),
    uploadPhoto: wrapCall(backend.uploadPhoto),
    downloadPhoto: wrapCall(backend.downloadPhoto),
    getFeed: wrapCall(backend.getFeed),
  };
};

/** Fails every call while the simulated phone is offline. */
export const connectToDevice = (backend: Backend, device: Device) =>
  injectFaults(backend, () => (device.getState().isOffline ? { failure: 'unavailable' } : {}));
