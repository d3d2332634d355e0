import { thresholdSchema } from '@third-pass/protocol';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { NumberSheet } from '../sheet/NumberSheet';
import { useBladeReminder } from './useBladeReminder';

type Props = { blade: BladeSummary; onClose(): void };

export const ThresholdSheet = ({ blade, onClose }: Props) => {
  const { setThreshold, noRemindersButton } = useBladeReminder(blade, onClose);
  return (
    <NumberSheet
      title="When to change it"
      label="Change after"
      hint={
        blade.remindersOff
          ? 'Saving turns reminders for this blade back on.'
          : 'Shaves in all, for this one blade.'
      }
      schema={thresholdSchema}
      initialValue={blade.threshold}
      otherAction={blade.remindersOff ? undefined : noRemindersButton}
      onSubmit={setThreshold}
      onClose={onClose}
    />
  );
};
