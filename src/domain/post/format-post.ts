import type { Category } from '@third-pass/protocol';
import { formatDate } from '../../utils/format';
import { escapeBbcode, escapeInlineMarkdown, escapeMarkdownLine } from './escape-markup';
import type { PostFormat } from './post-formats';
import {
  collapseWhitespace,
  formatNameWithSetting,
  type SharedItem,
  type SharedShave,
} from './shared-shave';

export type PostOptions = { format: PostFormat; includesNotes: boolean };

type Markup = {
  formatHeading(date: string): string;
  formatLine(label: string, value: string): string;
  formatNotes(notes: string): string;
};

/** The labels that Reddit's tallies read, in the customary order. */
const LABELS = ['Prep', 'Brush', 'Razor', 'Blade', 'Lather', 'Post Shave', 'Fragrance'] as const;

const LABEL_BY_SLOT: Record<Category, (typeof LABELS)[number]> = {
  preshave: 'Prep',
  // Under Lather, a bowl would be tallied as a soap.
  bowl: 'Prep',
  brush: 'Brush',
  razor: 'Razor',
  blade: 'Blade',
  soap: 'Lather',
  splash: 'Post Shave',
  balm: 'Post Shave',
  additionalCare: 'Post Shave',
  scentOil: 'Fragrance',
  fragrance: 'Fragrance',
};

/** The slots that are written as "Maker - Scent". */
const SCENTED_SLOTS: readonly Category[] = ['soap', 'splash', 'balm', 'scentOil', 'fragrance'];

const splitLines = (text: string) =>
  text
    .split(/[\r\n]/)
    .map(collapseWhitespace)
    .filter(Boolean);

const MARKUP: Record<PostFormat, Markup> = {
  reddit: {
    formatHeading: (date) => `**${date}**`,
    formatLine: (label, value) => `* **${label}:** ${escapeInlineMarkdown(value)}`,
    // Markdown joins lines that have no blank line between them.
    formatNotes: (notes) => splitLines(notes).map(escapeMarkdownLine).join('\n\n'),
  },
  bbcode: {
    formatHeading: (date) => `[b]${date}[/b]`,
    formatLine: (label, value) => `[b]${label}:[/b] ${escapeBbcode(value)}`,
    formatNotes: escapeBbcode,
  },
  plain: {
    formatHeading: (date) => date,
    formatLine: (label, value) => `${label}: ${value}`,
    formatNotes: (notes) => notes,
  },
};

const formatItem = (item: SharedItem, { setting, bladeUseNumber }: SharedShave) => {
  if (item.brand && SCENTED_SLOTS.includes(item.slot)) return `${item.brand} - ${item.name}`;
  const name = formatNameWithSetting(item, setting);
  return item.slot === 'blade' && bladeUseNumber !== null ? `${name} (${bladeUseNumber})` : name;
};

/** The text that a shaving group expects beside the image. */
export const formatPost = (shave: SharedShave, { format, includesNotes }: PostOptions) => {
  const { formatHeading, formatLine, formatNotes } = MARKUP[format];
  const lines = LABELS.flatMap((label) =>
    shave.items
      .filter(({ slot }) => LABEL_BY_SLOT[slot] === label)
      .map((item) => formatLine(label, collapseWhitespace(formatItem(item, shave)))),
  );
  const blocks = [formatHeading(formatDate(shave.localDay, 'MMMM d, yyyy')), lines.join('\n')];
  const notes = shave.notes?.trim();
  if (includesNotes && notes) blocks.push(formatNotes(notes));
  return blocks.join('\n\n');
};
