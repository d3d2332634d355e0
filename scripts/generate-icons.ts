import sharp from 'sharp';
import { APP_MARK_PATH } from '../src/components/line-art/app-mark';
import { COLORS } from '../src/theme/tokens';

const WHITE = '#ffffff';
/** Three stripes that follow the razor's cap off the edge of the icon. */
const TRAIL_PATH =
  'M-23-27v-70h13v64.5q-9 1.5-13 5.5zM-6.5-33v-64h13v64q-6.5-.6-13 0zM23-27v-70H10v64.5q9 1.5 13 5.5z';

// The side of each icon's square, in the units of the mark.
const ICON_VIEW_SIZE = 88;
/** Keeps the razor inside Android's safe zone, a circle 66/108 as wide as the image. */
const ADAPTIVE_VIEW_SIZE = 132;
/** Android 12 and later crop the splash image to a circle. */
const SPLASH_VIEW_SIZE = 84;
const STATUS_BAR_VIEW_SIZE = 66;

const BACKGROUND = `
  <radialGradient id="glow" r="0.75">
    <stop stop-color="${COLORS.rule}"/>
    <stop offset="1" stop-color="${COLORS.ground}"/>
  </radialGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#glow)"/>`;

const drawMark = (color: string) => `<path d="${APP_MARK_PATH}" fill="${color}"/>`;

const drawMarkWithTrail = (markColor: string, trailColor: string) => `
  <linearGradient id="trail" x2="0" y1="1" y2="0.2">
    <stop stop-color="${trailColor}"/>
    <stop offset="1" stop-color="${markColor}" stop-opacity="0"/>
  </linearGradient>
  <g transform="rotate(-45) translate(0 10) scale(0.92)">
    <path d="${TRAIL_PATH}" fill="url(#trail)"/>
    ${drawMark(markColor)}
  </g>`;

const renderPng = (content: string, viewSize: number, pixelSize = 1024) => {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9, adaptiveFiltering: true });
};

const foreground = drawMarkWithTrail(COLORS.mint, COLORS.foam);

const ICONS = {
  // The App Store rejects an icon with an alpha channel.
  'assets/icon.png': renderPng(BACKGROUND + foreground, ICON_VIEW_SIZE).removeAlpha(),
  'assets/adaptive-icon.png': renderPng(foreground, ADAPTIVE_VIEW_SIZE),
  'assets/monochrome-icon.png': renderPng(drawMarkWithTrail(WHITE, WHITE), ADAPTIVE_VIEW_SIZE),
  'assets/splash-icon.png': renderPng(drawMark(COLORS.mint), SPLASH_VIEW_SIZE),
  'assets/notification-icon.png': renderPng(drawMark(WHITE), STATUS_BAR_VIEW_SIZE, 96),
  // Browsers accept PNG data under this name.
  'dev/public/favicon.ico': renderPng(BACKGROUND + foreground, ICON_VIEW_SIZE, 64),
};

Promise.all(Object.entries(ICONS).map(([outputPath, icon]) => icon.toFile(outputPath)));
