import type {
  ArchiveReason,
  Area,
  Category,
  ItemStatus,
  ScentCategory,
} from '@third-pass/protocol';
import { toKeyword } from './cell-text';

/** The accepted spellings of each value, in `toKeyword` form and separated by spaces. */
type Spellings<Value extends string> = Record<Value, string>;

export const CATEGORY_SPELLINGS: Spellings<Category> = {
  razor: 'razor razors safetyrazor derazor straightrazor shavette',
  blade: 'blade blades razorblade razorblades deblade',
  brush: 'brush brushes shavingbrush',
  bowl: 'bowl bowls latherbowl scuttle mug',
  preshave: 'preshave preshaves preshaveoil prep',
  soap: 'soap soaps shavingsoap shavesoap soapcream creamsoap soaporcream lather cream creams shavingcream',
  splash: 'splash splashes aftershavesplash aftershave aftershaves postshave',
  balm: 'balm balms aftershavebalm',
  additionalCare: 'additionalcare additionalcares extras',
  scentOil: 'scentoil scentoils',
  fragrance: 'fragrance fragrances frag cologne perfume edt edp',
};

const createLookup = <Value extends string>(spellings: Spellings<Value>) => {
  const valuesByKeyword = new Map(
    (Object.keys(spellings) as Value[]).flatMap((value) =>
      spellings[value].split(' ').map((keyword) => [keyword, value] as const),
    ),
  );
  return (cell: string) => valuesByKeyword.get(toKeyword(cell));
};

export const findCategory = createLookup(CATEGORY_SPELLINGS);

export const findArea = createLookup<Area>({
  head: 'head scalp dome',
  face: 'face beard neck faceneck face&neck faceandneck',
  body: 'body legs leg chest underarms',
});

export const findScentCategory = createLookup<ScentCategory>({
  citrus: 'citrus citrusy',
  fougere: 'fougere',
  woody: 'woody wood woods woodsy',
  floral: 'floral',
  gourmand: 'gourmand',
  fresh: 'fresh',
  other: 'other',
});

export const findStatus = createLookup<ItemStatus | ArchiveReason>({
  active: 'active owned own current inuse inrotation',
  archived: 'archived archive inactive retired',
  notOwned: 'notowned nolongerowned sold traded gifted givenaway pif finished usedup lost',
  onLoan: 'onloan loaned lent',
});
