import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks';
import { selectToast } from '../../store/toasts';
import { Toast } from '../toast/Toast';

/** Shows the toasts that arise while a sheet is open. An older one would only cover the sheet's title. */
export const OverlayToast = () => {
  const { top } = useSafeAreaInsets();
  const toast = useAppSelector(selectToast);
  const [olderToast] = useState(toast);
  if (toast === olderToast) return null;
  return (
    <View className="absolute inset-x-0" style={{ top }}>
      <Toast />
    </View>
  );
};
