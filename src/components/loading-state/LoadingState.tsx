import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Label } from '../text/Label';

/** Most reads finish sooner than this, and a label that flashes reads as a glitch. */
const LABEL_DELAY_MS = 300;

type Props = { label?: string };

export const LoadingState = ({ label = 'Loading' }: Props) => {
  const [isLabelVisible, setIsLabelVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLabelVisible(true), LABEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="progressbar" aria-label={label} className="grow items-center justify-center py-6">
      {isLabelVisible && <Label size="action">{label}...</Label>}
    </View>
  );
};
