import type { Category } from '@third-pass/protocol';
import type { ItemFields } from '../../src/domain/items';

export type CatalogEntry = Partial<ItemFields> & {
  category: Category;
  brand: string;
  name: string;
  tags?: string[];
};

type Row = [brand: string, name: string, fields?: Partial<CatalogEntry>];

const listCategory = (category: Category, rows: Row[]): CatalogEntry[] =>
  rows.map(([brand, name, fields]) => ({ category, brand, name, ...fields }));

/** Real products with invented ratings and notes. */
export const CATALOG = [
  ...listCategory('razor', [
    ['Rockwell', '6S', { material: 'Stainless steel', aggression: 5, rating: 5 }],
    [
      'Merkur',
      '34C',
      {
        material: 'Chromed zamak',
        aggression: 4,
        rating: 4.5,
        notes: 'My first safety razor. Still the one I travel with.',
      },
    ],
    ['GEM', '1912', { material: 'Brass', aggression: 7, rating: 4, format: 'singleEdge' }],
    ['Mühle', 'R41', { material: 'Chromed zamak', aggression: 10, rating: 3 }],
    ['Dovo', 'Bismarck', { material: 'Carbon steel', rating: 4, format: 'straight' }],
  ]),
  ...listCategory('blade', [
    ['Gillette', 'Nacet', { rating: 4.5, bladeThreshold: 6 }],
    ['Astra', 'Superior Platinum', { rating: 4 }],
    ['Feather', 'Hi-Stainless', { rating: 4, bladeThreshold: 3 }],
    ['Personna', 'GEM PTFE', { rating: 4, bladeThreshold: 8, format: 'singleEdge' }],
  ]),
  ...listCategory('brush', [
    ['Semogue', '830', { material: 'Boar', rating: 4.5 }],
    ['Omega', '10049', { material: 'Boar', rating: 4 }],
    ['Simpson', 'Chubby 2', { material: 'Badger', rating: 5 }],
    [
      'Yaqi',
      'Sagrada Familia',
      { material: 'Synthetic', status: 'archived', archiveReason: 'onLoan' },
    ],
  ]),
  ...listCategory('soap', [
    [
      'Barrister and Mann',
      'Seville',
      { rating: 5, scentCategory: 'fougere', tags: ['bergamot', 'lavender'] },
    ],
    [
      'Mäurer & Wirtz',
      'Tabac',
      { rating: 4, scentCategory: 'floral', tags: ['tobacco', 'powder'] },
    ],
    ['D.R. Harris', 'Arlington', { rating: 4.5, scentCategory: 'citrus', tags: ['lemon', 'fern'] }],
    ["L'Occitane", 'Cade', { rating: 3, scentCategory: 'woody', tags: ['juniper'] }],
    ['Cella', 'Crema da Barba', { rating: 4, scentCategory: 'gourmand', tags: ['almond'] }],
  ]),
  ...listCategory('splash', [
    [
      'Barrister and Mann',
      'Seville',
      { rating: 4.5, scentCategory: 'fougere', tags: ['bergamot', 'lavender'] },
    ],
    ['Pinaud', 'Clubman', { rating: 3.5, scentCategory: 'fougere', tags: ['powder'] }],
    ['D.R. Harris', 'Arlington', { rating: 4, scentCategory: 'citrus', tags: ['lemon', 'fern'] }],
  ]),
  ...listCategory('bowl', [['Timeless', 'Lather Bowl', { material: 'ABS', rating: 4 }]]),
  ...listCategory('preshave', [
    ['Proraso', 'Green', { scentCategory: 'fresh', tags: ['menthol'] }],
  ]),
  ...listCategory('balm', [['Nivea', 'Sensitive', { rating: 4, scentCategory: 'fresh' }]]),
  ...listCategory('additionalCare', [
    ['Osma', 'Alum Block', { rating: 4 }],
    ['Thayers', 'Witch Hazel', { rating: 4.5 }],
  ]),
  ...listCategory('scentOil', [['Nemat', 'Amber', { scentCategory: 'woody' }]]),
  ...listCategory('fragrance', [
    ['Guerlain', 'Vetiver', { rating: 5, scentCategory: 'woody', tags: ['vetiver', 'tobacco'] }],
    [
      'Mäurer & Wirtz',
      '4711',
      { rating: 3.5, scentCategory: 'citrus', tags: ['bergamot', 'lemon'] },
    ],
  ]),
];

export const SHAVE_NOTES = [
  'Two days of growth. Very close, no irritation.',
  'Lather was a little dry; load for longer next time.',
  'Some tugging on the chin.',
  'Cold water shave.',
  'One weeper on the neck, otherwise smooth.',
];
