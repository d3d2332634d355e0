import type { BladeLoadRecord, EndReason } from '@third-pass/protocol';
import { and, eq, isNull, or } from 'drizzle-orm';
import { takesBlade } from '../../domain/blades/formats';
import { RefusalError } from '../../domain/errors';
import type { Transaction } from '../context';
import { IS_LIVE_LOAD } from '../derived/read-ledgers';
import { readLiveItem } from '../items/read-live-item';
import { createRecord, readRecord, updateRecord, type RecordFields } from '../records';
import { bladeLoads, bladePieces } from '../schema';

type NewLoad = Pick<BladeLoadRecord, 'razorId' | 'bladeId' | 'loadedAt'> &
  Partial<RecordFields<'bladeLoad'>>;

/** Records a load. Without a `pieceId` it starts a new physical blade, with the preferred threshold. */
export const openLoad = async (tx: Transaction, load: NewLoad) => {
  const razor = await readRecord(tx, 'item', load.razorId);
  const blade = await readLiveItem(tx, load.bladeId);
  if (!takesBlade(razor.format)) throw new RefusalError('A straight razor takes no blade.');
  return createRecord(tx, 'bladeLoad', {
    pieceId: tx.createId(),
    removedAt: null,
    endReason: null,
    startUses: null,
    threshold: blade.bladeThreshold ?? tx.getDefaultThreshold(),
    remindersOff: false,
    openedByShaveId: null,
    replacedLoadId: null,
    ...load,
  });
};

export const closeLoad = (
  tx: Transaction,
  loadId: string,
  removedAt: number,
  endReason: EndReason,
) => updateRecord(tx, 'bladeLoad', loadId, { removedAt, endReason });

/** `instant`, or 1 ms after the latest of `loads`: a new load must sort last even under a slow clock. */
export const getInstantAfter = (instant: number, ...loads: ({ loadedAt: number } | undefined)[]) =>
  Math.max(instant, ...loads.map((load) => (load ? load.loadedAt + 1 : 0)));

/**
 * Closes the loads of a razor or a blade that a sync left open although a later load has won.
 * Left open, such a load would return to its razor as soon as the winner is taken out.
 */
export const closeSupersededLoads = async (tx: Transaction, razorId: string, pieceId?: string) => {
  const isOpen = isNull(bladeLoads.removedAt);
  const openLoads = await tx.db
    .select({ id: bladeLoads.id, piece: bladePieces })
    .from(bladeLoads)
    .innerJoin(bladePieces, eq(bladePieces.id, bladeLoads.pieceId))
    .where(
      and(
        or(
          and(eq(bladeLoads.razorId, razorId), isOpen),
          pieceId ? and(eq(bladeLoads.pieceId, pieceId), isOpen) : undefined,
        ),
        IS_LIVE_LOAD,
      ),
    );

  for (const { id, piece } of openLoads) {
    if (id !== piece.loadId) await closeLoad(tx, id, piece.loadedAt, 'moved');
    else if (piece.state !== 'loaded')
      await closeLoad(tx, id, getInstantAfter(tx.now, piece), 'setAside');
  }
};
