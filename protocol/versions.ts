/** The `updatedAt` of an edit. It exceeds `previousUpdatedAt`, so a slow clock cannot lose the edit. */
export const getNextUpdatedAt = (now: number, previousUpdatedAt: number) =>
  Math.max(now, previousUpdatedAt + 1);
