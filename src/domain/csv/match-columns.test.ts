import { assignColumn, detectFileKind, matchColumns } from './match-columns';

test.each([
  ['DATE', 'date'],
  ['Pre-Shave', 'preshave'],
  ['Soap / Cream', 'soap'],
  ['Soap brand', 'soapBrand'],
  ['After shave', 'splash'],
  ['Blade uses', 'bladeUse'],
  ['Blade (use)', 'blade'],
  ['# of passes', 'passes'],
  ['Rating (1-10)', 'rating'],
  ['Score out of 10', 'rating'],
  ['Water temperature', null],
])('matches the log column "%s" to %s', (name, expected) => {
  expect(matchColumns([name], 'log')).toEqual([expected]);
});

test('"Blade (uses)" is the count when another column is the blade', () => {
  expect(matchColumns(['Blade (uses)', 'Blade'], 'log')).toEqual(['bladeUse', 'blade']);
});

test('numbered columns of one name share a field that takes several', () => {
  expect(matchColumns(['Notes 1', 'Notes 2', 'Review'], 'log')).toEqual(['notes', 'notes', null]);
});

test('the more specific of two names takes the field', () => {
  expect(matchColumns(['Day', 'Date'], 'log')).toEqual([null, 'date']);
});

test.each([
  [['Date', 'Razor'], 'log'],
  [['Type', 'Brand', 'Name', 'Date'], 'den'],
  [['Brand', 'Soap', 'Rating'], 'den'],
])('%j is the header of a %s', (header, expected) => {
  expect(detectFileKind(header)).toBe(expected);
});

test('assigning a field takes it from the column that had it', () => {
  expect(assignColumn(['soap', null], 1, 'soap')).toEqual([null, 'soap']);
});

test('several columns can hold notes', () => {
  expect(assignColumn(['notes', null], 1, 'notes')).toEqual(['notes', 'notes']);
});
