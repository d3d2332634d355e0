import { foldText } from '../../domain/fold-text';
import { Chip } from '../chip/Chip';
import { ChipRow } from '../chip/ChipRow';

const MAX_SUGGESTIONS = 8;

type Props = { candidates: readonly string[]; typed: string; onPick(value: string): void };

/** The candidates that contain what was typed, as chips. */
export const Suggestions = ({ candidates, typed, onPick }: Props) => {
  const key = foldText(typed);
  const matches = candidates
    .filter((candidate) => candidate !== typed && foldText(candidate).includes(key))
    .slice(0, MAX_SUGGESTIONS);
  if (matches.length === 0) return null;
  return (
    <ChipRow>
      {matches.map((match) => (
        <Chip
          key={match}
          label={match}
          accessibilityLabel={`Use ${match}`}
          onPress={() => onPick(match)}
        />
      ))}
    </ChipRow>
  );
};
