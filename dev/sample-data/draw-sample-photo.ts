import sharp from 'sharp';

const PALETTES = {
  light: { wall: '#f7f3ea', shade: '#d9d2c3', table: '#d8b98c' },
  dark: { wall: '#2b211c', shade: '#070505', table: '#22130a' },
};

type Options = { width: number; height: number; tone: keyof typeof PALETTES };

/** A brush, a razor and a tub of soap, standing on y = 0 in a box 100 units wide. */
const GEAR = `
  <ellipse cy="1" rx="48" ry="3" opacity="0.3"/>
  <path d="M-36-22c-14-20-6-30 6-30s20 10 6 30z" fill="#b9a58a"/>
  <path d="M-38-23h16v4q-5 6 1 13v6h-18v-6q6-7 1-13z" fill="#a3361f"/>
  <path d="M-14-40q11-7 22 0v3H-1V0h-4v-37h-9z" fill="#9aa3ab"/>
  <rect x="9" y="-34" width="34" height="34" rx="17" fill="#1d3f6e"/>
  <circle cx="26" cy="-17" r="11" fill="#efe2c0"/>
  <circle cx="26" cy="-17" r="5" fill="#e08a1e"/>`;

/** A JPEG still life. Its noise makes it as slow to decode and encode as a camera's photo. */
export const drawSamplePhoto = async ({ width, height, tone }: Options) => {
  const { wall, shade, table } = PALETTES[tone];
  const scale = Math.min(width / 125, height / 90);
  const tableY = height / 2 + 18 * scale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="wall" r="0.8">
      <stop stop-color="${wall}"/><stop offset="1" stop-color="${shade}"/>
    </radialGradient>
    <g opacity="0.94">
      <rect width="100%" height="100%" fill="url(#wall)"/>
      <rect y="${tableY}" width="100%" height="100%" fill="${table}"/>
      <g transform="translate(${width / 2} ${tableY + 7 * scale}) scale(${scale})">${GEAR}</g>
    </g>
  </svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const jpeg = await sharp({ create: { width, height, channels: 3, background: wall, noise } })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg({ quality: 85 })
    .toBuffer();
  return new Uint8Array(jpeg);
};
