import type { Transaction } from '../context';
import { readRecord, updateRecord } from '../records';

type Entries = { loads: { id: string }[]; shaves: { id: string }[] };

type Target = {
  pieceId: string;
  bladeId: string;
  /** Shaves linked to the load `from` are linked to `to` instead. */
  relink?: { from: string; to: string };
};

/** Gives loads and shaves to another physical blade, and makes the shaves name its blade item. */
export const reassignLedger = async (
  tx: Transaction,
  { loads, shaves }: Entries,
  { pieceId, bladeId, relink }: Target,
) => {
  for (const { id } of loads) await updateRecord(tx, 'bladeLoad', id, { pieceId, bladeId });
  for (const { id } of shaves) {
    const { items, bladeLoadId } = await readRecord(tx, 'shave', id);
    await updateRecord(tx, 'shave', id, {
      items: items.map((item) => (item.slot === 'blade' ? { ...item, itemId: bladeId } : item)),
      bladeLoadId: bladeLoadId === relink?.from ? relink.to : bladeLoadId,
    });
  }
};
