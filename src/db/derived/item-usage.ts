import { sql } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { Database } from '../connection';
import { items } from '../schema';

export const recomputeItemUsage = async (db: Database, itemIds: ReadonlySet<string>) => {
  if (itemIds.size === 0) return;
  await db.run(sql`
    update items set
      use_count = (
        select count(*) from shave_items where item_id = items.id and used_at is not null
      ),
      (last_used_at, last_used_day) = (
        select used_at, local_day
        from shave_items join shaves on shaves.id = shave_id
        where item_id = items.id and used_at is not null
        order by used_at desc, shave_id desc limit 1
      )
    where ${isIn(items.id, itemIds)}
  `);
};
