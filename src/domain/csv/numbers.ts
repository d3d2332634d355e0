// Three decimals are excluded, because "1,000" and "1.000" may be a thousand.
const DECIMAL = /^[+-]?(?:\d+|\d*[.,](?!\d{3}$)\d+)(?:e[+-]?\d+)?$/i;
const USE_NUMBER =
  /^[([]?(?:use |#|x)?(\d+)(?:st|nd|rd|th|x)?(?: uses?| shaves?| ?(?:\/|of) ?\d+)?[)\]]?$/i;

/** Parses a number with a decimal point or comma. Returns NaN for anything else. */
export const parseDecimal = (text: string) =>
  DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;

/** Parses "3", "#3", "3rd", "(3)", "3/5" or "new". Returns NaN for anything else. */
export const parseUseNumber = (text: string) =>
  /^(?:new|fresh)$/i.test(text) ? 1 : parseDecimal(USE_NUMBER.exec(text)?.[1] ?? text);
