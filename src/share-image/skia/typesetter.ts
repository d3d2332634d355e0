import type {
  SkCanvas,
  Skia as SkiaApi,
  SkParagraphBuilder,
  SkTextStyle,
  SkTypeface,
} from '@shopify/react-native-skia';
import { IMAGE_SIZE, type Size } from '../layout/geometry';
import type { PlacedText, TextBlock } from '../layout/text';

export type Typefaces = { display: SkTypeface; fallback: SkTypeface };
export type TextColors = { color: string; glowColor?: string };
export type Typesetter = ReturnType<typeof createTypesetter>;

/** At this scale Noto Sans Mono has the line height of VT323, and nearly its cap height. */
const FALLBACK_SCALE = 0.73;
const GLOW_RADIUS = 10;
const MISSING_GLYPH_ID = 0;
/** VT323 would draw "fi" and "fl" in the width of one letter. */
const NO_LIGATURES = [{ name: 'liga', value: 0 }];

/**
 * Lays out text as Skia paragraphs. On a phone, a paragraph takes the glyphs that both `typefaces`
 * lack, such as CJK and emoji, from the system's fonts.
 */
export const createTypesetter = (Skia: typeof SkiaApi, typefaces: Typefaces) => {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typefaces.display, 'display');
  fontProvider.registerFont(typefaces.fallback, 'fallback');

  // Builders are reused because the native ones have no `dispose`, although their type declares it.
  const buildersByMaxLines = new Map<number, SkParagraphBuilder>();
  const getEmptyBuilder = (maxLines: number) => {
    const builder =
      buildersByMaxLines.get(maxLines) ??
      Skia.ParagraphBuilder.Make({ maxLines, ellipsis: '...' }, fontProvider);
    buildersByMaxLines.set(maxLines, builder);
    builder.reset();
    return builder;
  };

  /** The font is chosen for a whole word, so that no word mixes two styles of letter. */
  const selectFont = (word: string, fontSize: number): SkTextStyle =>
    typefaces.display.getGlyphIDs(word).includes(MISSING_GLYPH_ID)
      ? { fontFamilies: ['fallback'], fontSize: fontSize * FALLBACK_SCALE }
      : { fontFamilies: ['display'], fontSize };

  const buildParagraph = (block: TextBlock, style: SkTextStyle) => {
    const { text, fontSize, maxWidth = IMAGE_SIZE.width, maxLines = 1 } = block;
    const builder = getEmptyBuilder(maxLines);
    for (const word of text.normalize('NFC').match(/\S+|\s+/g) ?? []) {
      builder.pushStyle({ ...style, ...selectFont(word, fontSize), fontFeatures: NO_LIGATURES });
      builder.addText(word);
      builder.pop();
    }
    const paragraph = builder.build();
    paragraph.layout(maxWidth);
    return paragraph;
  };

  return {
    measureText: (block: TextBlock): Size => {
      const paragraph = buildParagraph(block, {});
      const size = { width: paragraph.getLongestLine(), height: paragraph.getHeight() };
      paragraph.dispose();
      return size;
    },

    drawText: (canvas: SkCanvas, text: PlacedText, { color, glowColor }: TextColors) => {
      const paragraph = buildParagraph(text, {
        color: Skia.Color(color),
        shadows: glowColor ? [{ color: Skia.Color(glowColor), blurRadius: GLOW_RADIUS }] : [],
      });
      paragraph.paint(canvas, text.x, text.y);
      paragraph.dispose();
    },
  };
};
