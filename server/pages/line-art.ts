import { html } from './html';

const DRAWINGS = {
  razor: {
    outline:
      'M12 12c0-3.5 8-6 20-6s20 2.5 20 6M9 12h46M12 16h40v4.5H12zM28.5 20.5l1 4-2 3V52h9V27.5l-2-3 1-4M27.5 52l-1 2v2.5l2 2h7l2-2V54l-1-2',
    detail:
      'M17 16v4.5M22 16v4.5M27 16v4.5M32 16v4.5M37 16v4.5M42 16v4.5M47 16v4.5M27.5 28h9M27.5 36l9-5M27.5 41l9-5M27.5 46l9-5M27.5 51l9-5',
  },
  blade: {
    outline:
      'M9 18h46v6h4v16h-4v6H9v-6H5V24h4zM12 32h16.5M35.5 32H52M28.5 32a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0M13 28v8M51 28v8M21 29v6M43 29v6',
    detail: 'M9 22h46M9 42h46',
  },
  envelope: { outline: 'M7 15h50v34H7zM7 15l25 20 25-20', detail: 'M7 49l18-19M57 49L39 30' },
  check: { outline: 'M20 33l8 8 16-18', detail: 'M9 9h46v46H9z' },
};

export type DrawingName = keyof typeof DRAWINGS;

export const renderLineArt = (name: DrawingName) => html`
  <svg viewBox="0 0 64 64" aria-hidden="true">
    <path d="${DRAWINGS[name].outline}" stroke-width="2" />
    <path d="${DRAWINGS[name].detail}" stroke-width="1.25" />
  </svg>
`;
