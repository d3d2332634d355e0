import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Absorbs the second tap of a double tap, which would otherwise land on the screen that the first one revealed. */
export const TapGuard = () => {
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );

  return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
};
