import type { RecordByKind, RecordKind } from '@third-pass/protocol';
import { foldText } from '../../domain/fold-text';
import { isIn, upsertRows } from '../bulk-sql';
import { bladeLoads, matchPairs, scentTags } from '../schema';
import { itemRepository } from './item-repository';
import type { Repository } from './repository';
import { shaveRepository } from './shave-repository';

export const REPOSITORIES: { [Kind in RecordKind]: Repository<RecordByKind[Kind]> } = {
  item: itemRepository,
  shave: shaveRepository,
  scentTag: {
    read: (db, ids) => {
      const { id, updatedAt, deletedAt, label } = scentTags;
      return db.select({ id, updatedAt, deletedAt, label }).from(scentTags).where(isIn(id, ids));
    },
    write: (db, records) => {
      const rows = records.map((record) => ({ ...record, labelKey: foldText(record.label) }));
      return upsertRows(db, scentTags, [scentTags.id], rows);
    },
  },
  matchPair: {
    read: (db, ids) => db.select().from(matchPairs).where(isIn(matchPairs.id, ids)),
    write: (db, records) => upsertRows(db, matchPairs, [matchPairs.id], records),
  },
  bladeLoad: {
    read: (db, ids) => db.select().from(bladeLoads).where(isIn(bladeLoads.id, ids)),
    write: (db, records) => upsertRows(db, bladeLoads, [bladeLoads.id], records),
    markStale: (stale, load) => stale.pieceIds.add(load.pieceId),
  },
};
