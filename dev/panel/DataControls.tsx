import { ButtonRow, Section } from '../../src/components';
import { mmkvStore } from '../../src/services/key-value/key-value.adapter';
import { storedSettings } from '../../src/store/settings';
import { scheduleReplacement } from '../browser/browser-database';
import { deleteAllPhotos } from '../browser/browser-photo-files';
import type { SampleSize } from '../sample-data/generate-records';
import type { Device } from '../stand-ins/device';

type Props = { device: Device };

export const DataControls = ({ device }: Props) => {
  const reinstallApp = async (size?: SampleSize) => {
    localStorage.clear();
    await deleteAllPhotos();
    scheduleReplacement({ size });
    if (size) {
      // The samples exceed the free limits.
      device.setState({ tier: 'premium', notifications: [], notificationPermission: 'granted' });
      storedSettings.write(mmkvStore, { ...storedSettings.read(mmkvStore), hasOnboarded: true });
    }
    location.reload();
  };

  return (
    <Section title="Dev panel">
      <ButtonRow
        buttons={[
          { label: 'Sample den', variant: 'primary', onPress: () => reinstallApp('sample') },
          { label: '2,000 shaves', onPress: () => reinstallApp('usual') },
          { label: 'Reset', variant: 'danger', onPress: () => reinstallApp() },
        ]}
      />
    </Section>
  );
};
