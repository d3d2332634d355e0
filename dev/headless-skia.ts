import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { SkiaModule } from '../src/share-image/skia/graphics';

// Skia's headless entry has no type declarations.
const requireModule = createRequire(__filename);

const FONT_FILES = {
  display: '@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf',
  fallback: '@expo-google-fonts/noto-sans-mono/600SemiBold/NotoSansMono_600SemiBold.ttf',
};

/** Skia on CanvasKit in Node, and the share image's fonts. */
export const loadHeadlessSkia = async () => {
  await requireModule('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = requireModule('@shopify/react-native-skia/lib/commonjs/headless');
  const skiaModule: SkiaModule = { ...headless, ...headless.getSkiaExports() };

  const readTypeface = (fontFile: string) => {
    const { Data, Typeface } = skiaModule.Skia;
    const bytes = readFileSync(requireModule.resolve(fontFile));
    const typeface = Typeface.MakeFreeTypeFaceFromData(Data.fromBytes(bytes));
    if (!typeface) throw new Error(`${fontFile} could not be decoded`);
    return typeface;
  };

  return {
    skiaModule,
    typefaces: {
      display: readTypeface(FONT_FILES.display),
      fallback: readTypeface(FONT_FILES.fallback),
    },
  };
};
