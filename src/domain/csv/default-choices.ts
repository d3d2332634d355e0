import { AREAS, MAX_PASSES } from '@third-pass/protocol';
import { createRange } from '../../utils/collections';
import { AREA_LABELS } from '../labels';
import type { Choice, ImportOptions } from './import-options';
import type { TableReader } from './table-reader';

/** The defaults that at least one row of a log needs. */
export const listDefaultChoices = (reader: TableReader, options: ImportOptions) => {
  const choices: Choice<'area' | 'passes'>[] = [
    {
      option: 'area',
      label: 'Area where missing',
      answers: AREAS.map((value) => ({ value, label: AREA_LABELS[value] })),
      value: options.area,
    },
    {
      option: 'passes',
      label: 'Passes where missing',
      answers: createRange(1, MAX_PASSES).map((value) => ({ value, label: String(value) })),
      value: options.passes,
    },
  ];
  return choices.filter(({ option }) => reader.hasEmptyCell(option));
};
