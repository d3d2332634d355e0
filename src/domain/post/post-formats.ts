export const POST_FORMATS = ['reddit', 'bbcode', 'plain'] as const;

export type PostFormat = (typeof POST_FORMATS)[number];

export const POST_FORMAT_LABELS: Record<PostFormat, string> = {
  reddit: 'Reddit',
  bbcode: 'BBCode',
  plain: 'Plain',
};
