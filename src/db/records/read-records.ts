import type { RecordKind } from '@third-pass/protocol';
import { RefusalError } from '../../domain/errors';
import type { QueryContext } from '../context';
import { REPOSITORIES } from './repositories';

/** The records among `ids` that exist, deleted ones included, in no particular order. */
export const readRecords = <Kind extends RecordKind>(
  { db }: QueryContext,
  kind: Kind,
  ids: string[],
) => REPOSITORIES[kind].read(db, ids);

/** The record with `id`, deleted or not. */
export const readRecord = async <Kind extends RecordKind>(
  context: QueryContext,
  kind: Kind,
  id: string,
) => {
  const [record] = await readRecords(context, kind, [id]);
  if (!record) throw new RefusalError('That entry is no longer on this phone.');
  return record;
};
