import { formatOffer } from './format-offer';

test.each([
  ['$14.99', 1, 'year', '$14.99 / year'],
  ['4,99 €', 3, 'month', '4,99 € / 3 months'],
])('%s every %d %s reads "%s"', (price, count, unit, expected) => {
  expect(formatOffer({ price, period: { count, unit } })).toBe(expected);
});
