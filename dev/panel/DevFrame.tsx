import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '../../src/app/App';
import type { Services } from '../../src/services/services';
import { COLORS, SIZES } from '../../src/theme/tokens';
import type { Device } from '../stand-ins/device';
import { DevPanel } from './DevPanel';

const MIN_WIDTH_FOR_PANEL = 860;

type Props = { services: Services; device: Device };

/** On a wide window, shows the app at phone size beside the dev panel. */
export const DevFrame = ({ services, device }: Props) => {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <View style={styles.window}>
      <View style={isWide ? styles.phone : styles.fullWindow}>
        <App services={services} />
      </View>
      {isWide && (
        <View role="complementary" aria-label="Dev panel" style={styles.panel}>
          <DevPanel device={device} serverUrl={services.serverUrl} />
        </View>
      )}
    </View>
  );
};

const column = { height: '100%', maxHeight: 848 } as const;

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
  },
  fullWindow: { flex: 1, height: '100%' },
  phone: {
    ...column,
    width: 394,
    overflow: 'hidden',
    borderWidth: SIZES.outline,
    borderColor: COLORS.edge,
  },
  panel: { ...column, width: 400 },
});
