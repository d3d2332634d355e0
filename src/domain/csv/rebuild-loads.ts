import type { BladeLoadRecord } from '@third-pass/protocol';
import { millisecondsInDay } from 'date-fns/constants';
import { takesBlade } from '../blades/formats';
import type { LogItem } from './item-resolver';
import { getSlotItem, type LogEntry } from './log-entries';
import { forEachWithProgress, type ProgressListener } from './progress';

export type Load = Omit<BladeLoadRecord, 'updatedAt' | 'deletedAt'>;

/** A physical blade with its latest load. `lastEventAt` is when it was last loaded, used or removed. */
export type StoredPiece = { load: Load; uses: number; lastEventAt: number };

/** `razor` is set once `load` is one that the import created, and may therefore change. */
type Piece = StoredPiece & { razor?: LogItem };

type Context = {
  storedPieces: StoredPiece[];
  now: number;
  defaultThreshold: number;
  createId(): string;
};

const MAX_IDLE_MS = 30 * millisecondsInDay;

/**
 * Builds the loads under which the ledger gives each of `entries` its `bladeUse`. `entries` must
 * be in ascending order of `performedAt`, without ties. No stored load is modified.
 * The shave of an entry in `newLoads` must take that load's `openedByShaveId` as its id.
 */
export const rebuildLoads = async (
  entries: LogEntry[],
  context: Context,
  onProgress: ProgressListener,
) => {
  const { storedPieces, now, defaultThreshold, createId } = context;
  const newLoads = new Map<LogEntry, Load>();
  const loadIds = new Map<LogEntry, string>();
  const latestByBlade = new Map<string, Piece>();
  const heldByRazor = new Map<string, Piece>();
  const laterStoredPieces = [...storedPieces].sort((a, b) => b.lastEventAt - a.lastEventAt);

  const closeLoad = (
    piece: Piece | undefined,
    endReason: Load['endReason'],
    removedAt?: number,
  ) => {
    if (!piece?.razor) return;
    Object.assign(piece.load, { endReason, removedAt: removedAt ?? piece.lastEventAt + 1 });
    if (heldByRazor.get(piece.razor.id) === piece) heldByRazor.delete(piece.razor.id);
  };

  /** A stored blade can be continued only after its last event, or its shaves would be renumbered. */
  const admitStoredPieces = (instant: number) => {
    for (
      let next = laterStoredPieces.at(-1);
      next && next.lastEventAt < instant;
      next = laterStoredPieces.at(-1)
    ) {
      laterStoredPieces.pop();
      const piece = { ...next };
      latestByBlade.set(piece.load.bladeId, piece);
      if (piece.load.removedAt !== null) continue;
      closeLoad(heldByRazor.get(piece.load.razorId), 'discarded');
      heldByRazor.set(piece.load.razorId, piece);
    }
  };

  const findContinuedPiece = (blade: LogItem, bladeUse: number) => {
    const latest = latestByBlade.get(blade.id);
    if (!latest || bladeUse === 1 || bladeUse < latest.uses) return undefined;
    // Moving or correcting a blade closes its load, which an import may not do to a stored one.
    return latest.razor || latest.load.removedAt !== null ? latest : undefined;
  };

  const openLoad = (entry: LogEntry, razor: LogItem, blade: LogItem, bladeUse: number): Piece => {
    const continued = findContinuedPiece(blade, bladeUse);
    if (continued?.load.removedAt === null) {
      closeLoad(continued, continued.razor === razor ? 'corrected' : 'moved', entry.performedAt);
    } else {
      closeLoad(continued, 'setAside');
    }
    closeLoad(heldByRazor.get(razor.id), 'discarded');

    const load: Load = {
      id: createId(),
      pieceId: continued?.load.pieceId ?? createId(),
      razorId: razor.id,
      bladeId: blade.id,
      loadedAt: entry.performedAt,
      removedAt: null,
      endReason: null,
      startUses: bladeUse === (continued?.uses ?? 0) + 1 ? null : bladeUse - 1,
      threshold: continued?.load.threshold ?? blade.bladeThreshold ?? defaultThreshold,
      remindersOff: continued?.load.remindersOff ?? false,
      openedByShaveId: createId(),
      replacedLoadId: null,
    };
    newLoads.set(entry, load);
    return { load, razor, uses: bladeUse - 1, lastEventAt: entry.performedAt };
  };

  await forEachWithProgress(entries, onProgress, (entry) => {
    const { bladeUse, performedAt } = entry;
    const razor = getSlotItem(entry, 'razor');
    const blade = getSlotItem(entry, 'blade');
    if (!razor || !blade) return;
    admitStoredPieces(performedAt);

    const held = heldByRazor.get(razor.id);
    const holdsBladeItem = held?.load.bladeId === blade.id;
    if (bladeUse === null) {
      if (!holdsBladeItem) closeLoad(held, 'discarded');
      return;
    }
    // The razor's own blade comes first, since two razors can each hold a blade of one item.
    const piece =
      holdsBladeItem && bladeUse === held.uses + 1 ? held : openLoad(entry, razor, blade, bladeUse);
    Object.assign(piece, { uses: bladeUse, lastEventAt: performedAt });
    heldByRazor.set(razor.id, piece);
    latestByBlade.set(blade.id, piece);
    loadIds.set(entry, piece.load.id);
  });

  const occupiedUntil = new Map<string, number>();
  for (const { load } of storedPieces) {
    occupiedUntil.set(
      load.razorId,
      Math.max(occupiedUntil.get(load.razorId) ?? 0, load.removedAt ?? Infinity),
    );
  }
  for (const piece of [...heldByRazor.values()]) {
    const { razor, lastEventAt } = piece;
    if (!razor) continue;
    const isRazorAvailable =
      razor.status === 'active' &&
      takesBlade(razor.format) &&
      (occupiedUntil.get(razor.id) ?? 0) <= lastEventAt;
    if (now - lastEventAt > MAX_IDLE_MS) closeLoad(piece, 'discarded');
    else if (!isRazorAvailable) closeLoad(piece, 'setAside');
  }
  return { newLoads, loadIds };
};
