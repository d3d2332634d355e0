/** The mark is centred on the origin and this tall. */
export const APP_MARK_SIZE = 60;

const CAP = 'M-23-22c0-5 9-8 23-8s23 3 23 8z';
const COMB =
  'M-23-19.5h46v7h-4V-16h-2v3.5h-4V-16h-2v3.5H7V-16H5v3.5L3.5-11v2l3 3v4L0 2.5-6.5-2v-4l3-3v-2L-5-12.5V-16h-2v3.5h-4V-16h-2v3.5h-4V-16h-2v3.5h-4z';
const HANDLE =
  'M-6.5.8 0 5.3 6.5.8v5L0 10.3l-6.5-4.5zM-6.5 8.6 0 13.1l6.5-4.5v5L0 18.1l-6.5-4.5zM-6.5 16.4 0 20.9l6.5-4.5V27l-3 3h-7l-3-3z';

/** The app's mark as a filled SVG path: a safety razor with one chevron for each of three passes. */
export const APP_MARK_PATH = CAP + COMB + HANDLE;
