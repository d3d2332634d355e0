import type { BladeSummary } from '../../db/blades/blade-summary';
import { useUndoableAction } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';

export const useBladeReminder = ({ pieceId, threshold }: BladeSummary, onClose: () => void) => {
  const setBladeReminder = useUndoableAction(bladeEndpoints.setBladeReminder);

  const turnRemindersOff = async () => {
    if (
      await setBladeReminder(
        { pieceId, threshold, remindersOff: true },
        'No reminders for this blade',
      )
    )
      onClose();
  };

  return {
    setThreshold: (value: number) =>
      setBladeReminder(
        { pieceId, threshold: value, remindersOff: false },
        `Next reminder at use ${value}`,
      ),
    noRemindersButton: {
      label: 'No reminders',
      accessibilityLabel: 'No reminders for this blade',
      onPress: turnRemindersOff,
    },
  };
};
