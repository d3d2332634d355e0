import { sql, type SQLWrapper } from 'drizzle-orm';
import { foldText } from '../domain/fold-text';

/** Each word adds a subquery. A longer search is matched as one phrase instead. */
const MAX_SEARCH_WORDS = 8;

/** Unlike LIKE, `instr` has no wildcards, so `%` and `_` in `term` are plain text. */
export const containsText = (foldedColumn: SQLWrapper, term: string) =>
  sql`instr(${foldedColumn}, ${term}) > 0`;

/** The folded terms that must all match. */
export const toSearchTerms = (search: string) => {
  const phrase = foldText(search);
  const words = phrase.split(' ').filter(Boolean);
  return words.length > MAX_SEARCH_WORDS ? [phrase] : words;
};
