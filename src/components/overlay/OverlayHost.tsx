import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToastTimeout } from '../toast/useToastTimeout';
import { HasOverlayContext, SetOverlayContext } from './overlay-context';
import { OverlayToast } from './OverlayToast';

type Props = { children: ReactNode };

/**
 * Draws sheets over `children`. React Native's Modal does not fit: iOS presents only one at a time,
 * it hides toasts, and it blocks the camera from opening while it closes.
 */
export const OverlayHost = ({ children }: Props) => {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const hasOverlay = overlays.size > 0;
  useToastTimeout();

  const setOverlay = useCallback((id: string, content: ReactNode) => {
    setOverlays((current) => {
      const next = new Map(current);
      if (content === null) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  return (
    <SetOverlayContext value={setOverlay}>
      <HasOverlayContext value={hasOverlay}>
        <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
          {children}
        </View>
        {[...overlays].map(([id, content], index) => (
          <View
            key={id}
            aria-hidden={index < overlays.size - 1}
            collapsable={false}
            className="absolute inset-0"
          >
            {content}
          </View>
        ))}
        {hasOverlay && <OverlayToast />}
      </HasOverlayContext>
    </SetOverlayContext>
  );
};
