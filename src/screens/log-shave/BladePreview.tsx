import { View } from 'react-native';
import { BladeMeter, FieldError, LineArt, Text, WEAR_COLORS } from '../../components';
import type { BladeOption } from '../../domain/blades/options';
import { formatReminderTitle } from '../../domain/blades/reminders';
import { getWear, isDue } from '../../domain/blades/wear';
import type { PickedItem } from '../../validation/picked-item';

type Props = { option: BladeOption; change: string | null; razor?: PickedItem };

const getCountBeforeShave = ({ count }: BladeOption) =>
  count && { ...count, uses: count.useNumber - 1 };

export const isDueBeforeShave = (option: BladeOption) => {
  const count = getCountBeforeShave(option);
  return count !== undefined && isDue(count);
};

/** What saving the form would do to the blade. */
export const BladePreview = ({ option, change, razor }: Props) => {
  const { item } = option;
  const count = getCountBeforeShave(option);
  const tone = count ? WEAR_COLORS[getWear(count)] : 'sage';

  return (
    <>
      <View className="flex-row items-center gap-3">
        <LineArt category="blade" format={razor?.format} size={44} color={tone} />
        <View aria-live="polite" className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text
              size="action"
              tone={item ? 'foam' : 'sage'}
              numberOfLines={2}
              className="min-w-28 flex-1"
            >
              {item?.name ?? 'No blade'}
            </Text>
            {count && (
              <Text tone={tone} uppercase>
                {count.remindersOff
                  ? `Use ${count.useNumber}`
                  : `Use ${count.useNumber} of ${count.threshold}`}
              </Text>
            )}
          </View>
          {count && <BladeMeter blade={count} hasPendingUse />}
        </View>
      </View>
      {razor && isDueBeforeShave(option) && <FieldError message={formatReminderTitle(razor)} />}
      {change !== null && <Text tone="amber">{change}</Text>}
    </>
  );
};
