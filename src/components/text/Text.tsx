import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { FontSize } from '../../theme/tokens';

const TONE_CLASSES = {
  foam: 'text-foam',
  sage: 'text-sage',
  mint: 'text-mint',
  amber: 'text-amber',
  coral: 'text-coral',
  ground: 'text-ground',
};

const SIZE_CLASSES: Record<FontSize, string> = {
  small: 'text-small',
  body: 'text-body',
  action: 'text-action',
  name: 'text-name',
  figure: 'text-figure',
  title: 'text-title',
  hero: 'text-hero',
};

/** VT323 would squeeze "fi" and "fl" into one character cell. */
export const NO_LIGATURES: TextStyle = { fontVariant: ['no-common-ligatures'] };

export type TextTone = keyof typeof TONE_CLASSES;

type Props = TextProps & { tone?: TextTone; size?: FontSize; uppercase?: boolean };

export const Text = ({
  tone = 'foam',
  size = 'body',
  uppercase,
  className = '',
  style,
  ...props
}: Props) => (
  <NativeText
    maxFontSizeMultiplier={2}
    className={`font-display ${TONE_CLASSES[tone]} ${SIZE_CLASSES[size]} ${uppercase ? 'uppercase' : ''} ${className}`}
    style={[NO_LIGATURES, style]}
    {...props}
  />
);
