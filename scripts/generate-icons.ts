import sharp from 'sharp';
import { LINE_ART_PATHS } from '../src/components/line-art/paths';
import { COLORS } from '../src/theme/tokens';

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-8 -8 80 80">
  <path d="${LINE_ART_PATHS.razor}" fill="none" stroke="${COLORS.mint}" stroke-width="2.5" stroke-linejoin="round"/>
</svg>`;

sharp(Buffer.from(svg)).flatten({ background: COLORS.ground }).toFile('assets/icon.png');
sharp(Buffer.from(svg)).resize(64).png().toFile('dev/public/favicon.ico');
