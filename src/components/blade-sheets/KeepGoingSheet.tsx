import { thresholdSchema } from '@third-pass/protocol';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { formatCount } from '../../utils/format';
import { ButtonRow } from '../button/ButtonRow';
import { NumberSheet } from '../sheet/NumberSheet';
import { Text } from '../text/Text';
import { useBladeReminder } from './useBladeReminder';

const QUICK_EXTENSIONS = [1, 3, 5];
const SUGGESTED_EXTENSION = 2;

type Props = { blade: BladeSummary; onClose(): void };

export const KeepGoingSheet = ({ blade, onClose }: Props) => {
  const { setThreshold, noRemindersButton } = useBladeReminder(blade, onClose);
  const extendThreshold = (moreUses: number) => setThreshold(blade.uses + moreUses);

  const quickButtons = QUICK_EXTENSIONS.map((moreUses) => ({
    label: `${moreUses} more`,
    onPress: async () => {
      if (await extendThreshold(moreUses)) onClose();
    },
  }));

  return (
    <NumberSheet
      title="Keep going"
      label="Or this many more"
      schema={thresholdSchema}
      initialValue={SUGGESTED_EXTENSION}
      otherAction={noRemindersButton}
      onSubmit={extendThreshold}
      onClose={onClose}
    >
      <Text>This blade has done {formatCount(blade.uses, 'shave')}. Remind me again after:</Text>
      <ButtonRow buttons={quickButtons} />
    </NumberSheet>
  );
};
