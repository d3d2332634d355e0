import type { ArchiveReason, Area, Format, ScentCategory } from '@third-pass/protocol';

export const AREA_LABELS: Record<Area, string> = { head: 'Head', face: 'Face', body: 'Body' };

export const ARCHIVE_REASON_LABELS: Record<ArchiveReason, string> = {
  notOwned: 'No longer owned',
  onLoan: 'On loan',
};

export const SCENT_CATEGORY_LABELS: Record<ScentCategory, string> = {
  citrus: 'Citrus',
  fougere: 'Fougère',
  woody: 'Woody',
  floral: 'Floral',
  gourmand: 'Gourmand',
  fresh: 'Fresh',
  other: 'Other',
};

export const FORMAT_LABELS: Record<Format, string> = {
  doubleEdge: 'Double edge',
  singleEdge: 'Single edge/GEM',
  injector: 'Injector',
  artistClub: 'Artist Club',
  shavette: 'Shavette',
  cartridge: 'Cartridge',
  straight: 'Straight',
};

export const describeArchived = (reason: ArchiveReason | null) =>
  reason ? `Archived: ${ARCHIVE_REASON_LABELS[reason].toLowerCase()}` : 'Archived';
