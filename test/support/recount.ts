// A deliberately naive recount from the stored facts. It shares no code with the app's.

const isBefore = (a, b) => {
  if (a.performedAt !== b.performedAt) return a.performedAt < b.performedAt;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt;
  return a.id < b.id;
};

/** `shaves` are the live ones; the other tables are whole. */
export const recountFromFacts = ({ loads, shaves, shaveItems, items }) => {
  const liveLoads = loads
    .filter(
      ({ id, deletedAt }) =>
        deletedAt === null || shaves.some(({ bladeLoadId }) => bladeLoadId === id),
    )
    .sort((a, b) => a.loadedAt - b.loadedAt || (a.id < b.id ? -1 : 1));
  const getPieceId = (shave) => liveLoads.find(({ id }) => id === shave.bladeLoadId)?.pieceId;

  const countUsesBefore = (pieceId, moment) => {
    const [firstLoad, ...laterLoads] = liveLoads.filter((load) => load.pieceId === pieceId);
    const correction = laterLoads.findLast(
      ({ startUses, loadedAt }) => startUses !== null && loadedAt <= moment.performedAt,
    );
    const counted = shaves.filter(
      (shave) =>
        getPieceId(shave) === pieceId &&
        shave.performedAt >= (correction?.loadedAt ?? 0) &&
        isBefore(shave, moment),
    );
    return ((correction ?? firstLoad).startUses ?? 0) + counted.length;
  };

  const countItemUses = (itemId) =>
    shaveItems.filter(
      (link) => link.itemId === itemId && shaves.some(({ id }) => id === link.shaveId),
    ).length;

  return {
    liveLoads,
    useNumbers: Object.fromEntries(
      shaves.map((shave) => [
        shave.id,
        getPieceId(shave) ? countUsesBefore(getPieceId(shave), shave) + 1 : null,
      ]),
    ),
    bladeUses: Object.fromEntries(
      liveLoads.map(({ pieceId }) => [
        pieceId,
        countUsesBefore(pieceId, { performedAt: Infinity }),
      ]),
    ),
    itemUses: Object.fromEntries(items.map(({ id }) => [id, countItemUses(id)])),
  };
};
