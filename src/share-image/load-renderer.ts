// This module loads Skia. Import it dynamically, after `services.loadSkia()` has resolved.

import { NotoSansMono_600SemiBold } from '@expo-google-fonts/noto-sans-mono/600SemiBold';
import { VT323_400Regular } from '@expo-google-fonts/vt323/400Regular';
import * as skiaModule from '@shopify/react-native-skia';
import { createRenderer } from './skia/create-renderer';

let renderer: ReturnType<typeof createRenderer> | undefined;

const loadTypeface = async (fontAsset: number) => {
  const typeface = await skiaModule.loadData(fontAsset, (data) =>
    skiaModule.Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`Font asset ${fontAsset} could not be decoded`);
  return typeface;
};

/** The renderer and its fonts are kept for as long as the app runs. */
export const loadRenderer = async () => {
  if (renderer) return renderer;
  const [display, fallback] = await Promise.all([
    loadTypeface(VT323_400Regular),
    loadTypeface(NotoSansMono_600SemiBold),
  ]);
  renderer = createRenderer(skiaModule, { display, fallback });
  return renderer;
};
