import { formatDate } from '../../utils/format';
import { toLocalDay } from '../local-time';
import { DATE_ORDERS, parseDate, type DateOrder } from './dates';
import type { Choice } from './import-options';
import { forEachWithProgress, type ProgressListener } from './progress';

const STARTS_WITH_YEAR = /^\d{4}/;

const listReadings = (cell: string) =>
  DATE_ORDERS.flatMap((order) => {
    const date = parseDate(cell, order);
    return date ? [{ order, day: toLocalDay(date.utcMidnight, 0) }] : [];
  });

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const describeAmbiguity = (cell: string) => {
  const days = new Set(listReadings(cell).map(({ day }) => formatDate(day, 'MMMM d, yyyy')));
  return `Does ${cell} mean ${[...days].join(' or ')}?`;
};

/**
 * The choice of how to read dates such as 03/04/2024, or null if no cell depends on it. Its value
 * is `chosenOrder`, else the order that fits all of `cells`. It is null when that is ambiguous.
 */
export const createDateOrderChoice = async (
  cells: string[],
  chosenOrder: DateOrder | null,
  onProgress: ProgressListener,
): Promise<Choice<'dateOrder'> | null> => {
  const possibleOrders = new Set<DateOrder>(['dayFirst', 'monthFirst']);
  let fittingOrders: DateOrder[] = [...DATE_ORDERS];
  let ambiguousCell: string | undefined;

  await forEachWithProgress(cells, onProgress, (cell) => {
    const readings = STARTS_WITH_YEAR.test(cell) ? [] : listReadings(cell);
    if (readings.length === 0) return;
    for (const { order } of readings) possibleOrders.add(order);
    fittingOrders = fittingOrders.filter((order) =>
      readings.some((reading) => reading.order === order),
    );
    if (new Set(readings.map(({ day }) => day)).size > 1) ambiguousCell ??= cell;
  });
  if (fittingOrders.length === DATE_ORDERS.length && !ambiguousCell) return null;

  const isAmbiguous = fittingOrders.length > 1 && ambiguousCell;
  return {
    option: 'dateOrder',
    label: 'Dates',
    question: ambiguousCell
      ? describeAmbiguity(ambiguousCell)
      : 'Some dates start with the day and some with the month. Which are right?',
    answers: [...possibleOrders].map((value) => ({ value, label: ORDER_LABELS[value] })),
    value: chosenOrder ?? (isAmbiguous ? null : (fittingOrders[0] ?? null)),
  };
};
