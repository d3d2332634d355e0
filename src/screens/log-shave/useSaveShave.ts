import { useState } from 'react';
import { showFieldErrors } from '../../components';
import type { BladeOption } from '../../domain/blades/options';
import { describeSavedShave, findSlotItem } from '../../domain/shaves';
import { useAppDispatch, useBladeChange, useTask } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { readQuery } from '../../store/read-query';
import { shaveEndpoints } from '../../store/shaves';
import { PROPOSED_BLADE, type ParsedShaveForm } from '../../validation/shave-form';
import { getSelectedOption, toBladeOptionsInput, type ShaveFormApi } from './form-values';

export type BladeQuestion = { held: BladeOption; repeated: BladeOption };

type Options = { isEdit: boolean; onSaved(): void };

export const useSaveShave = (form: ShaveFormApi, { isEdit, onSaved }: Options) => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const { confirmChange } = useBladeChange();
  const [question, setQuestion] = useState<BladeQuestion | null>(null);

  // The blade and the setting are read again, because Save can be tapped before they are on screen.
  const saveValues = async (values: ParsedShaveForm) => {
    const bladeOptions = await dispatch(
      readQuery(bladeEndpoints.getBladeOptions, toBladeOptionsInput(values)),
    );
    const selected = getSelectedOption(bladeOptions, values.blade);
    const held = bladeOptions.options.find(({ id }) => id === 'same');
    if (values.blade.isUnconfirmed && held && held.item?.id !== selected.item?.id) {
      setQuestion({ held, repeated: selected });
      return;
    }

    const razor = findSlotItem(values.items, 'razor');
    const setting =
      razor &&
      (values.setting ?? (await dispatch(readQuery(shaveEndpoints.getLastSetting, razor.id))));
    const items = values.items.map(({ id, slot }) => ({ itemId: id, slot }));
    const input = { ...values, items, setting: setting || null, blade: selected.choice };
    const endpoint = isEdit ? shaveEndpoints.editShave : shaveEndpoints.logShave;
    const outcome = await dispatch(endpoint.initiate(input, { track: false })).unwrap();
    confirmChange(isEdit ? 'Changes saved' : describeSavedShave(outcome.result), outcome);
    onSaved();
  };

  const submitForm = form.handleSubmit((values) =>
    runTask(() => saveValues(values), showFieldErrors(form)),
  );

  const answerQuestion = ({ id }: BladeOption) => {
    form.setValue('blade', { ...PROPOSED_BLADE, optionId: id });
    setQuestion(null);
    submitForm();
  };

  return { submitForm, question, answerQuestion, dismissQuestion: () => setQuestion(null) };
};
