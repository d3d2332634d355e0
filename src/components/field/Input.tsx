import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { COLORS } from '../../theme/tokens';
import { NO_LIGATURES } from '../text/Text';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export const Input = ({ className = '', ...props }: InputProps) => (
  <TextInput
    maxFontSizeMultiplier={2}
    keyboardAppearance="dark"
    placeholderTextColor={COLORS.sage}
    selectionColor={COLORS.edge}
    cursorColor={COLORS.mint}
    className={`min-w-0 flex-1 font-display text-action text-foam ${className}`}
    style={NO_LIGATURES}
    {...props}
  />
);
