import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { COLORS, MAX_FONT_SCALE } from '../../theme/tokens';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export const Input = ({ className = '', ...props }: InputProps) => (
  <TextInput
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    keyboardAppearance="dark"
    placeholderTextColor={COLORS.sage}
    selectionColor={COLORS.edge}
    cursorColor={COLORS.mint}
    className={`min-w-0 flex-1 font-display text-action text-foam ${className}`}

    {...props}
  />
);
