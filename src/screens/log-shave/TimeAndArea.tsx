import { AREAS } from '@third-pass/protocol';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceGroup, FieldError, Icon, Text, Touchable } from '../../components';
import { AREA_LABELS } from '../../domain/labels';
import { toLocalDay, toLocalTime } from '../../domain/local-time';
import { useServices, useToday } from '../../hooks';
import { getShaveTime } from '../../services/clock/clock';
import { formatRelativeDay } from '../../utils/format';
import type { ShaveControl } from './form-values';
import { TimeSheet } from './TimeSheet';

type Props = { control: ShaveControl };

export const TimeAndArea = ({ control }: Props) => {
  const { clock } = useServices();
  const today = useToday();
  const { field: timeField, fieldState } = useController({ control, name: 'time' });
  const { field: area } = useController({ control, name: 'area' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const time = timeField.value ?? getShaveTime(clock);
  const { performedAt, utcOffsetMinutes } = time;
  const label = `${formatRelativeDay(toLocalDay(performedAt, utcOffsetMinutes), today)}, ${toLocalTime(performedAt, utcOffsetMinutes)}`;

  return (
    <View className="gap-1 pt-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <Touchable
          aria-label={`Date and time: ${label}`}
          className="-ml-1 flex-row items-center"
          onPress={() => setIsSheetOpen(true)}
        >
          <Icon name="next" size={18} />
          <Text size="action">{label}</Text>
        </Touchable>
        <ChoiceGroup
          label="Area"
          options={AREAS}
          value={area.value}
          getLabel={(option) => AREA_LABELS[option]}
          onChange={area.onChange}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      {isSheetOpen && (
        <TimeSheet
          initialTime={time}
          onChange={timeField.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};
