import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Sheet, Text } from '../../components';
import { createRange } from '../../utils/collections';
import type { Progress } from './useProgressTask';

/** A usual file takes less than this, and a sheet that flashes reads as a glitch. */
const SHOW_DELAY_MS = 300;
const SEGMENT_COUNT = 20;

type Props = { progress: Progress; onCancel(): void };

export const ProgressSheet = ({ progress: { label, fraction }, onCancel }: Props) => {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  const percent = Math.floor(fraction * 100);
  return (
    <Sheet title={label} actions={[{ label: 'Cancel', onPress: onCancel }]} onClose={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="gap-2"
      >
        <Text tone="mint" size="hero">
          {percent}%
        </Text>
        <View className="flex-row gap-0.5">
          {createRange(1, SEGMENT_COUNT).map((segment) => (
            <View
              key={segment}
              className={`h-4 flex-1 ${segment <= fraction * SEGMENT_COUNT ? 'bg-mint' : 'bg-rule'}`}
            />
          ))}
        </View>
      </View>
      <Text tone="sage">Nothing is saved until the whole file is in.</Text>
    </Sheet>
  );
};
