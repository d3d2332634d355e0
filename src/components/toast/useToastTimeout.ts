import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { selectToast, toastClosed } from '../../store/toasts';

const SHORT_DURATION_MS = 4_000;
/** Long enough to dry a hand before tapping Undo. */
const LONG_DURATION_MS = 12_000;

/** Announces each toast and closes it in time. It runs once, while the toast moves between screens. */
export const useToastTimeout = () => {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.actionLabels.length > 0 || toast.tone === 'coral';
    const timer = setTimeout(
      () => dispatch(toastClosed(null)),
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
};
