import { useState } from 'react';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { BladeMenu, type BladeSheetName } from './BladeMenu';
import { CorrectCountSheet } from './CorrectCountSheet';
import { KeepGoingSheet } from './KeepGoingSheet';
import { LoadBladeSheet } from './LoadBladeSheet';
import { MoveBladeSheet } from './MoveBladeSheet';
import { ThresholdSheet } from './ThresholdSheet';

const SHEETS = {
  move: MoveBladeSheet,
  correct: CorrectCountSheet,
  threshold: ThresholdSheet,
  keepGoing: KeepGoingSheet,
};

type Props = {
  blade: BladeSummary;
  firstSheet: BladeSheetName;
  linksToRazor?: boolean;
  onClose(): void;
};

/** A blade's menu and the sheets that it leads to, one at a time. */
export const BladeSheets = ({ blade, firstSheet, linksToRazor, onClose }: Props) => {
  const [sheet, setSheet] = useState(firstSheet);
  if (sheet === 'menu')
    return (
      <BladeMenu
        blade={blade}
        linksToRazor={linksToRazor}
        onOpenSheet={setSheet}
        onClose={onClose}
      />
    );
  if (sheet === 'load') return <LoadBladeSheet razor={blade.razor} onClose={onClose} />;
  const OpenSheet = SHEETS[sheet];
  return <OpenSheet blade={blade} onClose={onClose} />;
};
