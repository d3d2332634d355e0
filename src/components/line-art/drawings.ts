import type { Category, Format } from '@third-pass/protocol';

/** Two SVG paths in a square of `VIEW_SIZE`. The `outline` alone identifies the object. */
export type Drawing = { outline: string; detail: string };

export const VIEW_SIZE = 64;
export const STROKE_WIDTHS: Record<keyof Drawing, number> = { outline: 2, detail: 1.25 };

const CATEGORY_DRAWINGS: Record<Category, Drawing> = {
  razor: {
    outline:
      'M12 12c0-3.5 8-6 20-6s20 2.5 20 6M9 12h46M12 16h40v4.5H12zM28.5 20.5l1 4-2 3V52h9V27.5l-2-3 1-4M27.5 52l-1 2v2.5l2 2h7l2-2V54l-1-2',
    detail:
      'M17 16v4.5M22 16v4.5M27 16v4.5M32 16v4.5M37 16v4.5M42 16v4.5M47 16v4.5M27.5 28h9M27.5 36l9-5M27.5 41l9-5M27.5 46l9-5M27.5 51l9-5',
  },
  brush: {
    outline:
      'M24.5 35C20 29 15 23 15 17 15 10 23 5.5 32 5.5S49 10 49 17c0 6-5 12-9.5 18M22 35h20v5H22zM24 40c3 4 2 6-1 9.5-1.5 2-2 4-2 6v3h22v-3c0-2-.5-4-2-6-3-3.5-4-5.5-1-9.5',
    detail:
      'M27.5 31Q22 24 20.5 17M29.5 26Q27 19 26.5 12M32 31.5V15M34.5 26Q37 19 37.5 12M36.5 31Q42 24 43.5 17M21 54.5h22',
  },
  bowl: {
    outline:
      'M6 31h52c0 10-6 18-16 21v4H22v-4C12 49 6 41 6 31zM13 31a6 6 0 0 1 6-8.5 7.5 7.5 0 0 1 8-7c4-.5 7-2.5 8-6.5 5 3 8 7 7 12a7 7 0 0 1 9 10',
    detail: 'M7 36h50M22 52h20M15 41q3 4 8 6M19 22.5q4 0 6 3M42 21q-2 4-7 4.5',
  },
  blade: {
    outline:
      'M9 18h46v6h4v16h-4v6H9v-6H5V24h4zM12 32h16.5M35.5 32H52M28.5 32a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0M13 28v8M51 28v8M21 29v6M43 29v6',
    detail: 'M9 22h46M9 42h46',
  },
  preshave: {
    outline:
      'M26 25h12c4 0 7 3 7 7v23a3 3 0 0 1-3 3H22a3 3 0 0 1-3-3V32c0-4 3-7 7-7zM27 25v-7h10v7M32 18v-7M38 6v5H21l-4 3-2-3.5L20 6z',
    detail: 'M19 34h26M19 53h26M26 38c-3 4 3 7 0 11M32 38c-3 4 3 7 0 11M38 38c-3 4 3 7 0 11',
  },
  soap: {
    outline:
      'M6 24a26 11 0 1 0 52 0 26 11 0 1 0-52 0v7a26 11 0 0 0 52 0v-7M8.5 36v7a23.5 10.5 0 0 0 47 0v-7',
    detail:
      'M17 24a15 5.5 0 1 0 30 0 15 5.5 0 1 0-30 0M27 24h10M11 30.5v7M17 33v7M24 34.5v7M32 35v7M40 34.5v7M47 33v7M53 30.5v7',
  },
  splash: {
    outline:
      'M26 6h12v8H26zM28.5 14v5c0 5-12.5 4-12.5 12v24a3 3 0 0 0 3 3h26a3 3 0 0 0 3-3V31c0-8-12.5-7-12.5-12v-5',
    detail: 'M30 6v8M34 6v8M16 32q4-2.5 8 0t8 0 8 0 8 0M22 39h20v13H22zM27 43.5h10M29 47.5h6',
  },
  balm: {
    outline: 'M17 6h30v6l-5 32-3 4H25l-3-4-5-32zM24 48h16v10H24z',
    detail:
      'M17 12h30M22 6v6M27 6v6M32 6v6M37 6v6M42 6v6M28 52v6M32 52v6M36 52v6M28 34c-4-8 1-14 10-15 2 9-2 15-10 15zM26.5 37.5 33 26',
  },
  additionalCare: {
    outline: 'M7 27l14-12h36v23L43 50H7zM7 27h36v23M43 27l14-12M19.5 38.5h11M25 33v11',
    detail: 'M47 31l6-5M47 37l3-2.5M23 23l5-4.5M30 23l3-2.5',
  },
  scentOil: {
    outline:
      'M13 26h12v6H13zM14 32c-4 1-6 3-6 7v16a3 3 0 0 0 3 3h16a3 3 0 0 0 3-3V39c0-4-2-6-6-7M42.5 19v-8.5a4.5 4.5 0 0 1 9 0V19M40 19h14v5H40zM44.5 24v13l2.5 5 2.5-5V24M47 47.5c-2 3-4 4.5-4 6.5a4 4 0 0 0 8 0c0-2-2-3.5-4-6.5z',
    detail: 'M8 41h22M8 52h22M15 46.5h8M44.5 32h5',
  },
  fragrance: {
    outline: 'M14 28h22l7 7v16l-7 7H14l-7-7V35zM18 28v-6h14v6M21 22V12h8v10',
    detail:
      'M17 34h16l4 4v10l-4 4H17l-4-4V38zM14 28l3 6M36 28l-3 6M14 58l3-6M36 58l-3-6M35 16h8M48 16h9M35 13l7-2.5M46 9l7-2.5M35 19l7 2.5M46 23l7 2.5',
  },
};

const OPEN_RAZOR: Drawing = {
  outline:
    'M60 39q-2 2.5-5 0L16 6q-7.5 2-9 10l21.5 18q1.5-4 6-3.5l10 9M48.5 38.5c-13 2-27 6-40.5 10.5a4.5 4.5 0 0 0 1.5 8.8c14-1.3 29-5.3 41.5-11.3a4.2 4.2 0 0 0-2.5-8z',
  detail: 'M14.5 10.5l19 16M48.5 43h.1M10 53.3h.1M18 51.5q11-2 22-6',
};

const CARTRIDGE_RAZOR: Drawing = {
  outline:
    'M18 6h28a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H18a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3zM24 22c4 3 5 6 5 10 0 7-2 14-2 21.5a5 5 0 0 0 10 0C37 46 35 39 35 32c0-4 1-7 5-10',
  detail: 'M20 10.5h24M20 14h24M20 17.5h24M30.5 43h3M30.5 47h3M30.5 51h3',
};

const CARTRIDGE: Drawing = {
  outline:
    'M11 17h42a5 5 0 0 1 5 5v15a5 5 0 0 1-5 5H11a5 5 0 0 1-5-5V22a5 5 0 0 1 5-5zM21 42l4 7h14l4-7',
  detail: 'M12 17v25M52 17v25M12 23h40M12 27.5h40M12 32h40M12 36.5h40',
};

const SINGLE_EDGE_BLADE: Drawing = {
  outline:
    'M6 17h52v8H6zM8 25v4h2a2.5 2.5 0 0 1 0 5H8v13h48V34h-2a2.5 2.5 0 0 1 0-5h2v-4M29.5 32v3a2.5 2.5 0 0 0 5 0v-3a2.5 2.5 0 0 0-5 0z',
  detail: 'M8 43h48M24 21h16',
};

const FORMAT_DRAWINGS: { [Key in Category]?: Partial<Record<Format, Drawing>> } = {
  razor: { straight: OPEN_RAZOR, shavette: OPEN_RAZOR, cartridge: CARTRIDGE_RAZOR },
  blade: { singleEdge: SINGLE_EDGE_BLADE, cartridge: CARTRIDGE },
};

export const getDrawing = (category: Category, format?: Format | null) =>
  (format && FORMAT_DRAWINGS[category]?.[format]) ?? CATEGORY_DRAWINGS[category];
