import { HOUR } from '../../../test/support/test-clock';
import { createDateOrderChoice } from './date-order';
import { parseDate } from './dates';
import { ignoreProgress } from './progress';

const MARCH_FIRST = Date.UTC(2024, 2, 1);

describe('parseDate', () => {
  test.each([
    '2024-03-01',
    '2024/3/1',
    '20240301',
    '01.03.2024',
    '1/3/24',
    '1 Mar 2024',
    '01-Mar-24',
    'March 1st, 2024',
    'Friday, 1st of March 2024',
    '45352',
  ])('reads "%s"', (cell) => {
    expect(parseDate(cell, 'dayFirst')).toEqual({ utcMidnight: MARCH_FIRST, time: null });
  });

  test.each([
    ['2024-03-01T07:30:00-08:00', 7.5, -480],
    ['2024-03-01T07:30:00.250Z', 7.5, 0],
    ['2024-03-01 07:30 +0530', 7.5, 330],
    ['1/3/2024 7:30 PM', 19.5, null],
    ['March 1, 2024 at 12am', 0, null],
    ['45352,3125', 7.5, null],
  ])('reads the time in "%s"', (cell, hours, utcOffsetMinutes) => {
    expect(parseDate(cell, 'dayFirst')).toEqual({
      utcMidnight: MARCH_FIRST,
      time: { sinceMidnightMs: hours * HOUR, utcOffsetMinutes },
    });
  });

  test.each(['2023-02-29', '2024-13-01', 'March 2024', '1 Mar', '2024-03-01 25:00', 'Total', '7'])(
    'rejects "%s"',
    (cell) => {
      expect(parseDate(cell, 'dayFirst')).toBeNull();
    },
  );
});

describe('createDateOrderChoice', () => {
  const createChoice = (cells) => createDateOrderChoice(cells, null, ignoreProgress);

  test.each([
    [['01/03/2024', '14/03/2024'], 'dayFirst'],
    [['03/01/24', '03/14/24'], 'monthFirst'],
  ])('infers the order of %j', async (cells, expected) => {
    expect((await createChoice(cells)).value).toBe(expected);
  });

  test.each([
    [['01/03/2024', '02/03/2024'], 'Does 01/03/2024 mean March 1, 2024 or January 3, 2024?'],
    [['24-03-01'], 'Does 24-03-01 mean March 24, 2001 or March 1, 2024?'],
    [['14/03/2024', '03/15/2024'], expect.stringContaining('Which are right?')],
  ])('asks about %j', async (cells, question) => {
    expect(await createChoice(cells)).toMatchObject({ value: null, question });
  });

  test('offers no choice when no date depends on the order', async () => {
    expect(await createChoice(['2024-03-01', '2 Mar 2024'])).toBeNull();
  });
});
