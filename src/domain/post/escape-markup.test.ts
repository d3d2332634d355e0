import { escapeBbcode, escapeInlineMarkdown, escapeMarkdownLine } from './escape-markup';

test.each([
  ['**bold**', String.raw`\*\*bold\*\*`],
  ['__bold__', String.raw`\_\_bold\_\_`],
  ['~~struck~~', String.raw`\~\~struck\~\~`],
  ['`code`', '\\`code\\`'],
  ['B^2', String.raw`B\^2`],
  ['[link](target)', String.raw`\[link\](target)`],
  ['>!spoiler!<', String.raw`\>!spoiler!\<`],
  ['a|b', String.raw`a\|b`],
  [String.raw`\*`, String.raw`\\\*`],
  ['&amp; &#42;', String.raw`\&amp; \&#42;`],
  ['u/maker for /r/group', String.raw`u\/maker for /r\/group`],
])('Markdown markup is escaped: %s', (text, expected) => {
  expect(escapeInlineMarkdown(text)).toBe(expected);
});

test.each([
  'Tobacco & Leather',
  'B&M',
  "7 O'Clock Super Platinum (Black)",
  'Ever-Ready No. 2 #5',
  'Badger/boar',
  'https://example.com/r/shaving/my_post',
])('text that is not Markdown markup is unchanged: %s', (text) => {
  expect(escapeInlineMarkdown(text)).toBe(text);
});

test.each([
  ['# Heading', String.raw`\# Heading`],
  ['- item', String.raw`\- item`],
  ['+ item', String.raw`\+ item`],
  ['12. item', String.raw`12\. item`],
  ['> quote', String.raw`\> quote`],
  ['4.5 stars - good', '4.5 stars - good'],
])('a line cannot start a Markdown block: %s', (line, expected) => {
  expect(escapeMarkdownLine(line)).toBe(expected);
});

test('every opening and closing BBCode tag is broken by an invisible character', () => {
  expect(escapeBbcode('[url=x]CB[/url]')).toBe('[\u200burl=x]CB[\u200b/url]');
});
