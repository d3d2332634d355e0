import { sql } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { Database } from '../connection';
import { bladePieces } from '../schema';

/**
 * Decides which blade each of `razorIds` holds. Sync can bring several open loads for one razor, or
 * one for a razor that was archived: the latest load of an active razor wins, and the rest read as
 * set aside.
 */
export const recomputeLoadedBlades = async (db: Database, razorIds: ReadonlySet<string>) => {
  if (razorIds.size === 0) return;
  await db.run(sql`
    update blade_pieces set state = iif(
      id = (
        select candidate.id
        from blade_pieces candidate join items razor on razor.id = candidate.razor_id
        where candidate.razor_id = blade_pieces.razor_id and candidate.is_open = 1
          and razor.status = 'active' and razor.deleted_at is null
        order by candidate.loaded_at desc, candidate.load_id desc limit 1
      ),
      'loaded',
      'setAside'
    )
    where is_open = 1 and ${isIn(bladePieces.razorId, razorIds)}
  `);
};
