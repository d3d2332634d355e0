import { foldText } from '../fold-text';

// Export and import normalize text with the same functions, which keeps a round trip exact.

const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u200b]/g;

export const normalizeLineEndings = (text: string) => text.replace(/\r\n?/g, '\n');

export const normalizeText = (text: string) =>
  normalizeLineEndings(text).replace(CONTROL_CHARACTERS, '').normalize('NFC').trim();

// The pattern skips single spaces, so that most text is returned without a copy.
export const collapseSpaces = (text: string) => text.replace(/\s{2,}|[^\S ]/g, ' ');

export const normalizeName = (text: string) => collapseSpaces(normalizeText(text));

/** The form in which column names and keywords are compared: "Pre-Shave " becomes "preshave". */
export const toKeyword = (text: string) => foldText(text).replace(/[\s_.:*'()[\]/-]/g, '');

// A spreadsheet whose locale separates by semicolon ignores our quotes, so for it a cell also
// starts after each semicolon or line break. The lookahead skips apostrophes so that text which
// already has one gets another, and unguarding restores it.
const CELL_START = String.raw`(^|[;\t\n])`;
const BEFORE_FORMULA = `(?=[ '"]*[-=+@＝＋－＠])`;
const UNGUARDED_FORMULA = new RegExp(`${CELL_START}${BEFORE_FORMULA}`, 'g');
const GUARDED_FORMULA = new RegExp(`${CELL_START}'${BEFORE_FORMULA}`, 'g');

/** Inserts an apostrophe wherever a spreadsheet could start to evaluate `text`. */
export const guardFormulas = (text: string) => text.replace(UNGUARDED_FORMULA, "$1'");

export const unguardFormulas = (text: string) => text.replace(GUARDED_FORMULA, '$1');

/** Joins `values` with ";". A ";" or "\" inside a value is escaped with "\". */
export const joinList = (values: string[]) =>
  values.map((value) => value.replace(/[\\;]/g, '\\$&')).join(';');

export const splitList = (cell: string) =>
  (cell.match(/(?:\\[\\;]|[^;])+/g) ?? [])
    .map((value) => normalizeName(value.replace(/\\([\\;])/g, '$1')))
    .filter(Boolean);

/** Splits a list that a person typed, in which commas separate unless there is a semicolon. */
export const splitTypedList = (cell: string) =>
  splitList(cell.includes(';') ? cell : cell.replace(/[,\n]/g, ';'));

/** Whether `cell` is one of the ways in which people write "nothing". */
export const isEmptyMarker = (cell: string) => /^(?:[-–—?]*|#?n\/a|na|none|null)$/i.test(cell);
