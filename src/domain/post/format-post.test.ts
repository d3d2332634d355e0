import { buildSharedItem, buildSharedShave } from '../../../test/support/shared-shave';
import { formatPost } from './format-post';
import { POST_FORMATS } from './post-formats';

const razor = buildSharedItem('razor', 'CB', 'Karve');
const blade = buildSharedItem('blade', 'Superior Platinum', 'Astra');

const createPost = (format, items, fields = {}) =>
  formatPost(buildSharedShave(items, fields), { format, includesNotes: true });

const getLastLine = (post) => post.split('\n').at(-1);

test('a Reddit post is a bold date, then a labelled line for each item', () => {
  const items = [
    razor,
    blade,
    buildSharedItem('brush', 'Silvertip', 'Mühle'),
    buildSharedItem('bowl', 'Copper bowl'),
    buildSharedItem('preshave', 'Green', 'Proraso'),
    buildSharedItem('soap', 'Seville', 'Barrister and Mann'),
    buildSharedItem('splash', 'Tabac', 'Mäurer & Wirtz'),
    buildSharedItem('balm', 'Sensitive', 'Nivea'),
    buildSharedItem('additionalCare', 'Alum block', 'Osma'),
    buildSharedItem('scentOil', 'Vetiver'),
    buildSharedItem('fragrance', 'Eau Sauvage', 'Dior'),
  ];
  expect(
    createPost('reddit', items, { setting: 'Plate C', bladeUseNumber: 3 }).split('\n'),
  ).toEqual([
    '**January 8, 2027**',
    '',
    '* **Prep:** Copper bowl',
    '* **Prep:** Proraso Green',
    '* **Brush:** Mühle Silvertip',
    '* **Razor:** Karve CB (Plate C)',
    '* **Blade:** Astra Superior Platinum (3)',
    '* **Lather:** Barrister and Mann - Seville',
    '* **Post Shave:** Mäurer & Wirtz - Tabac',
    '* **Post Shave:** Nivea - Sensitive',
    '* **Post Shave:** Osma Alum block',
    '* **Fragrance:** Vetiver',
    '* **Fragrance:** Dior - Eau Sauvage',
  ]);
});

test('a BBCode post has a bold date and bold labels', () => {
  expect(createPost('bbcode', [razor])).toBe('[b]January 8, 2027[/b]\n\n[b]Razor:[/b] Karve CB');
});

test('a plain post adds no markup and no escapes', () => {
  expect(createPost('plain', [buildSharedItem('razor', '*[CB]*')])).toBe(
    'January 8, 2027\n\nRazor: *[CB]*',
  );
});

test('a blade without a use number ends in its name', () => {
  expect(getLastLine(createPost('plain', [blade]))).toBe('Blade: Astra Superior Platinum');
});

test('a use number has no thousands separator', () => {
  expect(createPost('plain', [blade], { bladeUseNumber: 1200 })).toMatch(/ \(1200\)$/);
});

test('a line break in a name does not start a line', () => {
  const post = createPost('plain', [buildSharedItem('razor', 'CB\r\nBlade: Other')]);
  expect(getLastLine(post)).toBe('Razor: CB Blade: Other');
});

test.each([
  ['reddit', '* **Razor:** \\*A\\* \\[b\\]B (\\_C\\_)'],
  ['bbcode', '[b]Razor:[/b] *A* [\u200bb]B (_C_)'],
])('%s: markup in a brand, name or setting is escaped', (format, expected) => {
  const post = createPost(format, [buildSharedItem('razor', '[b]B', '*A*')], { setting: '_C_' });
  expect(getLastLine(post)).toBe(expected);
});

describe('notes', () => {
  test.each(POST_FORMATS)('%s: are left out unless asked for', (format) => {
    const shave = buildSharedShave([razor], { notes: 'Private' });
    expect(formatPost(shave, { format, includesNotes: false })).not.toContain('Private');
  });

  test.each(POST_FORMATS)('%s: follow the items after a blank line', (format) => {
    expect(createPost(format, [razor], { notes: ' Smooth\n' })).toMatch(/Karve CB\n\nSmooth$/);
  });

  test('become one escaped paragraph a line on Reddit', () => {
    const post = createPost('reddit', [razor], { notes: '# Good\n    * **Razor:** Other' });
    expect(post.split('\n\n').slice(2)).toEqual(['\\# Good', '\\* \\*\\*Razor:\\*\\* Other']);
  });

  test('cannot open a BBCode tag', () => {
    expect(getLastLine(createPost('bbcode', [razor], { notes: '[img]' }))).toBe('[\u200bimg]');
  });
});
