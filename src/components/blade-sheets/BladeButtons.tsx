import { useState } from 'react';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { isDue } from '../../domain/blades/wear';
import { useBladeChange } from '../../hooks';
import { ButtonRow } from '../button/ButtonRow';
import { BladeSheets } from './BladeSheets';
import type { BladeSheetName } from './BladeMenu';
import { formatFreshLabel } from './fresh-label';

type Props = { blade: BladeSummary; hasMenu?: boolean };

/** The quick ways to deal with the blade in a razor. */
export const BladeButtons = ({ blade, hasMenu }: Props) => {
  const [sheet, setSheet] = useState<BladeSheetName | null>(null);
  const { loadBlade } = useBladeChange();
  const { razor, item } = blade;
  const variant = isDue(blade) ? 'primary' : 'outline';

  return (
    <>
      <ButtonRow
        buttons={[
          item.status === 'active'
            ? {
                label: formatFreshLabel(item),
                variant,
                disabled: blade.uses === 0,
                onPress: () => loadBlade(razor, item),
              }
            : { label: 'New blade', variant, onPress: () => setSheet('load') },
          isDue(blade) && { label: 'Keep going', onPress: () => setSheet('keepGoing') },
          hasMenu && {
            label: 'More',
            accessibilityLabel: 'More blade actions',
            onPress: () => setSheet('menu'),
          },
        ]}
      />
      {sheet && <BladeSheets blade={blade} firstSheet={sheet} onClose={() => setSheet(null)} />}
    </>
  );
};
