import type { System } from '../../src/services/system/system';
import type { Device, DeviceState } from './device';

// On a phone these change outside the app, so a change implies that the user then returned to it.
const describeOutsideState = ({ tier, isOffline, notificationPermission }: DeviceState) =>
  JSON.stringify([tier, isOffline, notificationPermission]);

export const createSystemStandIn = (
  device: Device,
  base: Omit<System, 'openSettings'>,
): System => ({
  ...base,
  openSettings: async () =>
    device.setState({ settingsOpenCount: device.getState().settingsOpenCount + 1 }),
  addForegroundListener: (listener) => {
    let outsideState = describeOutsideState(device.getState());
    const unsubscribeFromDevice = device.subscribe(() => {
      const previous = outsideState;
      outsideState = describeOutsideState(device.getState());
      if (outsideState !== previous) listener();
    });
    const unsubscribeFromBase = base.addForegroundListener(listener);
    return () => {
      unsubscribeFromDevice();
      unsubscribeFromBase();
    };
  },
});
