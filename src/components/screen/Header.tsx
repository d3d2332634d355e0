import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Line } from 'react-native-svg';
import { COLORS } from '../../theme/tokens';
import { Text } from '../text/Text';

const GLOW = {
  textShadowColor: `${COLORS.mint}99`,
  textShadowRadius: 8,
  textShadowOffset: { width: 0, height: 0 },
};
/** Wider than any screen: the dashes of one vertical line this wide are the scanlines. */
const SCANLINE_WIDTH = 4_000;

type Props = { title: string; button?: ReactNode };

export const Header = ({ title, button }: Props) => (
  <View style={{ paddingTop: useSafeAreaInsets().top }}>
    <View className="absolute inset-0">
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={0}
          y2="100%"
          stroke={COLORS.rule}
          strokeOpacity={0.5}
          strokeWidth={SCANLINE_WIDTH}
          strokeDasharray="1 3"
        />
      </Svg>
    </View>
    <View className="min-h-14 w-full max-w-content flex-row items-center self-center px-2">
      <View className="w-target">{button}</View>
      <Text
        role="heading"
        tone="mint"
        size="title"
        uppercase
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1 py-1 text-center"
        style={GLOW}
      >
        {title}
      </Text>
      <View className="w-target" />
    </View>
  </View>
);
