import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card, Checkbox, Chip, ItemPicker, QueryBoundary } from '../../components';
import type { ItemSummary } from '../../db/summaries';
import { describeBladeChange } from '../../domain/blades/describe-change';
import { fitsRazor, takesBlade } from '../../domain/blades/formats';
import { NO_BLADE_OPTION, type BladeOption } from '../../domain/blades/options';
import { assignSlots, findSlotItem } from '../../domain/shaves';
import { useQuery } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import type { PickedItem } from '../../validation/picked-item';
import { PROPOSED_BLADE } from '../../validation/shave-form';
import { BladePreview, isDueBeforeShave } from './BladePreview';
import { getSelectedOption, toBladeOptionsInput, type ShaveControl } from './form-values';
import { ItemChips } from './ItemChips';
import type { Picks } from './usePicks';

const MAX_BLADE_CHIPS = 3;

type Props = {
  control: ShaveControl;
  picker: Picks;
  recentItems: ItemSummary[];
  showsWithoutRazor: boolean;
};

export const BladeField = ({
  control,
  picker: { picks, setPicks },
  recentItems,
  showsWithoutRazor,
}: Props) => {
  const [id, time] = useWatch({ control, name: ['id', 'time'] });
  const { value: blade, onChange: setBlade } = useController({ control, name: 'blade' }).field;
  const query = useQuery(
    bladeEndpoints.getBladeOptions,
    toBladeOptionsInput({ id, time, items: picks }),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const razor = findSlotItem(picks, 'razor');
  const needsBlade = razor ? takesBlade(razor.format) : showsWithoutRazor;
  if (!needsBlade && !query.data?.proposed.item) return null;

  const otherPicks = picks.filter(({ slot }) => slot !== 'blade');
  const fittingBlades = recentItems.filter(
    ({ category, format }) => category === 'blade' && (!razor || fitsRazor(format, razor.format)),
  );

  const selectOption = (option: BladeOption) => {
    if (option.item?.id !== findSlotItem(picks, 'blade')?.id) setPicks(otherPicks);
    setBlade({ ...PROPOSED_BLADE, optionId: option.id });
    setIsPickerOpen(false);
  };

  const pickBlade = (item: Omit<PickedItem, 'slot'>) => {
    setPicks([...otherPicks, ...assignSlots([item])]);
    setBlade(PROPOSED_BLADE);
    setIsPickerOpen(false);
  };

  return (
    <QueryBoundary query={query}>
      {(bladeOptions) => {
        const { options, replaceable } = bladeOptions;
        const laterShaveCount = replaceable?.laterShaveCount ?? 0;
        const selected = getSelectedOption(bladeOptions, blade);
        // A repeated shave whose blade is already in the razor has no need of one from elsewhere.
        const hidesMoves = blade.isUnconfirmed && selected.id === 'same';
        const chips = options.filter(({ isElsewhere }) => !(hidesMoves && isElsewhere));
        return (
          <Card outline={isDueBeforeShave(selected) ? 'coral' : 'rule'} className="mt-2 gap-2">
            <BladePreview
              option={selected}
              change={describeBladeChange(selected, bladeOptions)}
              razor={razor}
            />
            <View className="flex-row flex-wrap gap-2">
              {chips.map((option) => (
                <Chip
                  key={option.id}
                  className="max-w-full px-3"
                  role="radio"
                  label={option.label}
                  uppercase={!option.isElsewhere}
                  selected={option.id === selected.id}
                  onPress={() => selectOption(option)}
                />
              ))}
              {options.length === 0 && (
                <ItemChips
                  items={assignSlots(fittingBlades.slice(0, MAX_BLADE_CHIPS))}
                  selectedIds={[]}
                  onToggle={pickBlade}
                />
              )}
              <Chip
                label={options.length > 0 ? 'Other' : 'Pick a blade'}
                accessibilityLabel={options.length > 0 ? 'Other blade' : undefined}
                uppercase
                onPress={() => setIsPickerOpen(true)}
              />
            </View>
            {'takesLaterShaves' in selected.choice && laterShaveCount > 0 && (
              <Checkbox
                label={
                  laterShaveCount === 1
                    ? 'The later shave used this blade too'
                    : `The ${laterShaveCount} later shaves used this blade too`
                }
                checked={selected.choice.takesLaterShaves === true}
                onChange={(takesLaterShaves) => setBlade({ ...blade, takesLaterShaves })}
              />
            )}
            {isPickerOpen && (
              <ItemPicker
                category="blade"
                razorFormat={razor?.format}
                otherAction={{
                  label: NO_BLADE_OPTION.label,
                  onPress: () => selectOption(NO_BLADE_OPTION),
                }}
                onPick={pickBlade}
                onClose={() => setIsPickerOpen(false)}
              />
            )}
          </Card>
        );
      }}
    </QueryBoundary>
  );
};
