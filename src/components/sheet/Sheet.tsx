import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Overlay } from '../overlay/Overlay';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A panel at the bottom of the screen, open for as long as it is rendered. */
export const Sheet = (props: SheetProps) => {
  // Otherwise typing would go on in the field behind the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
};
