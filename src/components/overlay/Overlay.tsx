import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { SetOverlayContext } from './overlay-context';

type Props = { children: ReactNode };

/** Renders `children` in the `OverlayHost`, for as long as the screen that declares it is focused. */
export const Overlay = ({ children }: Props) => {
  const id = useId();
  const setOverlay = useContext(SetOverlayContext);
  const navigation = useContext(NavigationContext);
  const isFocused = useIsFocused();
  if (!setOverlay) throw new Error('Overlay was rendered outside OverlayHost');

  useLayoutEffect(() => {
    setOverlay(
      id,
      isFocused ? <NavigationContext value={navigation}>{children}</NavigationContext> : null,
    );
  }, [id, setOverlay, isFocused, navigation, children]);

  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);

  return null;
};
