/** The `updatedAt` of an edit. It exceeds `previousUpdatedAt`, so a slow clock cannot lose the edit. */
export const getNextUpdatedAt = (now: number, previousUpdatedAt: number) =>
  Math.max(now, previousUpdatedAt + 1);

type Version = { updatedAt: number };

const sortKeys = (_key: string, value: unknown) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/**
 * Whether `candidate` replaces `current`. The later `updatedAt` wins. A tie goes to the greater
 * canonical JSON, so that phones and server agree whichever version reaches them first.
 */
export const isNewerVersion = (candidate: Version, current: Version) =>
  candidate.updatedAt === current.updatedAt
    ? JSON.stringify(candidate, sortKeys) > JSON.stringify(current, sortKeys)
    : candidate.updatedAt > current.updatedAt;
