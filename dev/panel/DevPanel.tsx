import { useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { Checkbox, ChoiceGroup, Field, Section } from '../../src/components';
import type { Device } from '../stand-ins/device';
import { DataControls } from './DataControls';
import { MailList } from './MailList';
import { NotificationList } from './NotificationList';

type Props = { device: Device; serverUrl: string };

export const DevPanel = ({ device, serverUrl }: Props) => {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const { setState } = device;
  return (
    <ScrollView>
      <DataControls device={device} />
      <MailList serverUrl={serverUrl} />
      <Section title="Store">
        <ChoiceGroup
          label="Tier"
          options={['free', 'premium'] as const}
          value={state.tier}
          onChange={(tier) => setState({ tier })}
        />
        <Field label="The next purchase is">
          <ChoiceGroup
            label="Purchase outcome"
            options={['success', 'cancelled', 'pending', 'error'] as const}
            value={state.purchaseOutcome}
            onChange={(purchaseOutcome) => setState({ purchaseOutcome })}
          />
        </Field>
        <View>
          <Checkbox
            label="Bought on another phone"
            checked={state.hasRestorablePurchase}
            onChange={(hasRestorablePurchase) => setState({ hasRestorablePurchase })}
          />
          <Checkbox
            label="Store unavailable"
            checked={state.isStoreUnavailable}
            onChange={(isStoreUnavailable) => setState({ isStoreUnavailable })}
          />
        </View>
      </Section>
      <Section title="Phone">
        <View>
          <Checkbox
            label="Offline"
            checked={state.isOffline}
            onChange={(isOffline) => setState({ isOffline })}
          />
          <Checkbox
            label="Deny notifications"
            checked={state.notificationPermission === 'denied'}
            onChange={(isDenied) =>
              setState({ notificationPermission: isDenied ? 'denied' : 'granted' })
            }
          />
          <Checkbox
            label="Deny the camera"
            checked={state.isCameraDenied}
            onChange={(isCameraDenied) => setState({ isCameraDenied })}
          />
          <Checkbox
            label={`Deny saving photos (${state.savedImageNames.length} saved)`}
            checked={state.isPhotoSavingDenied}
            onChange={(isPhotoSavingDenied) => setState({ isPhotoSavingDenied })}
          />
          <Checkbox
            label="Fail database writes"
            checked={state.databaseFault === 'write'}
            onChange={(isFaulty) => setState({ databaseFault: isFaulty ? 'write' : 'none' })}
          />
        </View>
      </Section>
      <NotificationList
        notifications={state.notifications}
        onTap={(tappedRazorId) => setState({ tappedRazorId })}
      />
    </ScrollView>
  );
};
