import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../context';
import { bladePieces } from '../schema';
import { IS_DUE } from './blade-queries';
import { listBladeSummaries } from './blade-summary';

/** Returns the blade if it is due and this device has not yet notified, and marks it as notified. */
export const claimReminder = async (tx: Transaction, pieceId: string) => {
  const isThisPiece = eq(bladePieces.id, pieceId);
  const [blade] = await listBladeSummaries(
    tx,
    and(isThisPiece, IS_DUE, eq(bladePieces.reminded, false)),
  );
  if (blade) await tx.db.update(bladePieces).set({ reminded: true }).where(isThisPiece);
  return blade;
};
