import { useState } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Text } from '../../../components';
import { SIZES } from '../../../theme/tokens';
import type { Bar } from './bars';
import { layOutBars } from './chart-layout';
import { SegmentedBar } from './SegmentedBar';

const FULL_BAR_HEIGHT = 76;
const WRAPPED_BAR_HEIGHT = 40;

type Props = {
  /** Begins the text alternative. */
  title: string;
  bars: Bar[];
  /** The value of a full-height bar; by default the largest value. */
  maxValue?: number;
};

/** Bars that do not fit continue on further rows, so nothing needs a swipe or a smaller font. */
export const BarChart = ({
  title,
  bars,
  maxValue = Math.max(1, ...bars.map(({ value }) => value)),
}: Props) => {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The estimate lets the first frame show the chart.
  const [width, setWidth] = useState(Math.min(windowWidth, SIZES.content) - 2 * SIZES.gutter);
  const { rows, columnCount, labelKey } = layOutBars(bars, width, fontScale);
  const maxHeight = rows.length > 1 ? WRAPPED_BAR_HEIGHT : FULL_BAR_HEIGHT;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden tab is laid out at zero width.
    if (layout.width > 0) setWidth(layout.width);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...bars.map(({ description }) => description)].join('. ')}
      className="gap-3"
      onLayout={handleLayout}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {row.map((bar, columnIndex) => {
            const height = Math.max(SIZES.outline, Math.round((bar.value / maxValue) * maxHeight));
            return (
              <View
                key={columnIndex}
                className="items-center gap-0.5 px-0.5"
                style={{ width: `${100 / columnCount}%`, paddingTop: maxHeight - height }}
              >
                <Text size="small" tone={bar.value > 0 ? 'foam' : 'sage'}>
                  {bar.valueLabel}
                </Text>
                <SegmentedBar height={height} color={bar.value > 0 ? bar.color : 'rule'} />
                <Text size="small" tone="sage" className="text-center">
                  {bar[labelKey]}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
};
