import {
  changeSchema,
  MAX_ITEMS_PER_SHAVE,
  MAX_TAGS_PER_ITEM,
  type Change,
  type SyncResponse,
} from '@third-pass/protocol';
import { z } from 'zod';

// Zod validates every element of a list before its length, which takes seconds for a million
// invalid ones. This checks the lengths first.
const listLengthsSchema = z.object({
  record: z.object({
    items: z.array(z.unknown()).max(MAX_ITEMS_PER_SHAVE).optional(),
    tagIds: z.array(z.unknown()).max(MAX_TAGS_PER_ITEM).optional(),
  }),
});

const parseChange = (input: unknown) => {
  const lengths = listLengthsSchema.safeParse(input);
  return lengths.success ? changeSchema.safeParse(input) : lengths;
};

const describeFirstIssue = ({ issues: [issue] }: z.ZodError) =>
  [issue?.path.filter((key) => key !== 'record').join('.'), issue?.message]
    .filter(Boolean)
    .join(': ');

export const validateChanges = (inputs: unknown[]) => {
  const changes: Change[] = [];
  const refusals: SyncResponse['refusals'] = [];
  for (const [index, input] of inputs.entries()) {
    const parsed = parseChange(input);
    if (parsed.success) changes.push(parsed.data);
    else refusals.push({ index, reason: describeFirstIssue(parsed.error) });
  }
  return { changes, refusals };
};
