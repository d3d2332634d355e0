import { MAX_CHANGES_PER_PAGE, MAX_PAGE_BYTES, type Change } from '@third-pass/protocol';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { User } from '../account/lock-user';
import type { Database } from '../database/open-database';
import { records } from '../database/schema';

export const toChange = ({ kind, json }: { kind: Change['kind']; json: string }): Change => ({
  kind,
  record: JSON.parse(json),
});

const selectRows = (tx: Database, userId: string, afterSequence: number) => {
  const { kind, json, sequence } = records;
  const totalBytes = sql`sum(octet_length(${json})) over (order by ${sequence})`.as('total_bytes');
  const candidates = tx
    .select({ kind, json, sequence, totalBytes })
    .from(records)
    .where(and(eq(records.userId, userId), gt(sequence, afterSequence)))
    .orderBy(sequence)
    .limit(MAX_CHANGES_PER_PAGE)
    .as('candidates');
  return tx
    .select()
    .from(candidates)
    .where(lte(candidates.totalBytes, MAX_PAGE_BYTES))
    .orderBy(candidates.sequence);
};

/** The changes that follow `afterSequence`, up to the page's limits in count and in bytes. */
export const readPage = async (tx: Database, user: User, afterSequence: number) => {
  const rows =
    afterSequence < user.lastSequence ? await selectRows(tx, user.id, afterSequence) : [];
  const endSequence = rows.at(-1)?.sequence ?? user.lastSequence;
  return { changes: rows.map(toChange), endSequence, hasMore: endSequence < user.lastSequence };
};
