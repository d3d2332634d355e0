import { countSchema } from '@third-pass/protocol';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { useUndoableAction } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { NumberSheet } from '../sheet/NumberSheet';

type Props = { blade: BladeSummary; onClose(): void };

export const CorrectCountSheet = ({ blade: { pieceId, uses }, onClose }: Props) => {
  const correctCount = useUndoableAction(bladeEndpoints.correctCount);
  return (
    <NumberSheet
      title="Correct the count"
      label="Uses so far"
      hint="Earlier shaves keep their numbers. The next shave counts on from here."
      schema={countSchema}
      initialValue={uses}
      onSubmit={async (value) =>
        value === uses || correctCount({ pieceId, uses: value }, `Count corrected to ${value}`)
      }
      onClose={onClose}
    />
  );
};
