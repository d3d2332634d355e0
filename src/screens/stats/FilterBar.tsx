import { AREAS } from '@third-pass/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceGroup, ChoiceSheet, Label, Text, Touchable } from '../../components';
import { AREA_LABELS } from '../../domain/labels';
import { PERIODS, type StatsFilter } from '../../domain/stats/filter';
import { getAreaLabel, PERIOD_LABELS } from './labels';

export type FilterChoice = Omit<StatsFilter, 'today'>;

type Props = { value: FilterChoice; onChange(value: FilterChoice): void };

export const FilterBar = ({ value, onChange }: Props) => {
  const [isChoosingArea, setIsChoosingArea] = useState(false);
  return (
    <View className="flex-row items-start pt-3">
      <View className="shrink grow-[4]">
        <ChoiceGroup
          label="Period"
          options={PERIODS}
          value={value.period}
          getLabel={(period) => PERIOD_LABELS[period]}
          fill
          onChange={(period) => onChange({ ...value, period })}
        />
      </View>
      <Touchable
        aria-label={`Area: ${getAreaLabel(value.area)}`}
        className="grow items-end justify-center"
        onPress={() => setIsChoosingArea(true)}
      >
        <Label>Area</Label>
        <Text tone="mint" uppercase className="text-right">
          [{value.area ? AREA_LABELS[value.area] : 'All'}]
        </Text>
      </Touchable>
      {isChoosingArea && (
        <ChoiceSheet
          title="Area"
          options={[null, ...AREAS]}
          value={value.area}
          getLabel={getAreaLabel}
          onChange={(area) => onChange({ ...value, area })}
          onClose={() => setIsChoosingArea(false)}
        />
      )}
    </View>
  );
};
