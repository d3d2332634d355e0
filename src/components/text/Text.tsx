import { PixelRatio, Text as NativeText, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, type FontSize } from '../../theme/tokens';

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

/** Larger text gets more lines, so that it is cut off no earlier than normal text. */
const scaleLineCount = (lineCount?: number) =>
  lineCount && Math.ceil(lineCount * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE));

export type TextTone = keyof typeof TONE_CLASSES;

type Props = TextProps & { tone?: TextTone; size?: FontSize; uppercase?: boolean };

export const Text = ({
  tone = 'foam',
  size = 'body',
  uppercase,
  className = '',
  numberOfLines,
  ...props
}: Props) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    className={`font-display ${TONE_CLASSES[tone]} ${SIZE_CLASSES[size]} ${uppercase ? 'uppercase' : ''} ${className}`}
    numberOfLines={props.adjustsFontSizeToFit ? numberOfLines : scaleLineCount(numberOfLines)}
    {...props}
  />
);
