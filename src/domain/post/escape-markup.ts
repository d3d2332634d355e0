const ZERO_WIDTH_SPACE = '\u200b';

// Tallies match names in the raw Markdown, so a character is escaped only where it could be markup.
const INLINE_MARKDOWN = new RegExp(
  [
    /[\\`*~^|<>[\]]/,
    // Emphasis. An underscore inside a word or a URL is already literal.
    /(?<![a-z\d])_|_(?![a-z\d])/,
    // A character reference such as &amp;, but not the ampersand in "Tobacco & Leather".
    /&(?=#?\w+;)/,
    // The slash that makes u/name a mention and r/name a link.
    /(?<=(?:^|[^\w/])\/?[ur])\//,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

/** The character that makes a line a heading, a list item or a rule. */
const BLOCK_MARKDOWN = /^[#+-]|(?<=^\d+)[.)](?= |$)/;

export const escapeInlineMarkdown = (text: string) => text.replace(INLINE_MARKDOWN, '\\$&');

/** For `line`, which has no indentation, as a paragraph of its own. */
export const escapeMarkdownLine = (line: string) =>
  escapeInlineMarkdown(line).replace(BLOCK_MARKDOWN, '\\$&');

/** Forums share no escape syntax, but none reads a tag whose name starts with this character. */
export const escapeBbcode = (text: string) => text.replace(/\[/g, `[${ZERO_WIDTH_SPACE}`);
