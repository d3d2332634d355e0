import type { Control, UseFormReturn } from 'react-hook-form';
import type { BladeOptionsInput } from '../../db/blades/blade-options';
import type { ShaveDefaults } from '../../db/shaves/shave-defaults';
import { NO_BLADE_OPTION, type BladeOptions } from '../../domain/blades/options';
import { findSlotItem } from '../../domain/shaves';
import {
  PROPOSED_BLADE,
  type ParsedShaveForm,
  type ShaveFormValues,
} from '../../validation/shave-form';

export type ShaveFormApi = UseFormReturn<ShaveFormValues, unknown, ParsedShaveForm>;
export type ShaveControl = Control<ShaveFormValues, unknown, ParsedShaveForm>;

export const toFormValues = (
  id: string,
  { stored, area, passes }: ShaveDefaults,
): ShaveFormValues => ({
  id,
  time: stored && { performedAt: stored.performedAt, utcOffsetMinutes: stored.utcOffsetMinutes },
  area,
  items: stored?.items.filter(({ slot }) => slot !== 'blade') ?? [],
  blade: PROPOSED_BLADE,
  setting: stored && (stored.setting ?? ''),
  passes,
  rating: stored?.rating ?? null,
  notes: stored?.notes ?? '',
  photoKey: stored?.photoKey ?? null,
});

export const toBladeOptionsInput = ({
  id,
  time,
  items,
}: Pick<ShaveFormValues, 'id' | 'time' | 'items'>): BladeOptionsInput => ({
  shaveId: id,
  razorId: findSlotItem(items, 'razor')?.id ?? null,
  bladeId: findSlotItem(items, 'blade')?.id ?? null,
  performedAt: time?.performedAt ?? null,
});

/** The option that the user chose, for as long as it is on offer, and otherwise the proposal. */
export const getSelectedOption = (
  { options, proposed }: BladeOptions,
  { optionId, takesLaterShaves }: ShaveFormValues['blade'],
) => {
  const option = [...options, NO_BLADE_OPTION].find(({ id }) => id === optionId) ?? proposed;
  if (!('takesLaterShaves' in option.choice) || takesLaterShaves === null) return option;
  return { ...option, choice: { ...option.choice, takesLaterShaves } };
};
