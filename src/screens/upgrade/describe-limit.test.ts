import { describeLimit } from './describe-limit';

test.each([
  [
    { name: 'addItems', category: 'brush', total: 6 },
    'The free plan holds 5 brushes, archived ones included.',
  ],
  [{ name: 'addShaves', total: 9 }, 'The free plan holds 8 shaves.'],
  [{ name: 'addShaves', total: 1_200 }, 'The free plan holds 8 shaves. This would make 1,200.'],
  [{ name: 'randomize' }, 'Randomize is part of Premium.'],
])('%j is explained as "%s"', (capability, expected) => {
  expect(describeLimit(capability).explanation).toBe(expected);
});
