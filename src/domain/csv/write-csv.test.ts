import { writeCsv } from './write-csv';

const writeCell = (value) => writeCsv([[value]]).slice(1, -2);

test('starts with a byte-order mark and ends each row with CRLF', () => {
  expect(
    writeCsv([
      ['a', 'b'],
      [0, null],
    ]),
  ).toBe('\ufeffa,b\r\n0,\r\n');
});

test.each([
  ['Mühle R89', 'Mühle R89'],
  ['Lime, basil', '"Lime, basil"'],
  ['6/8" round', '"6/8"" round"'],
  ['one\ntwo', '"one\ntwo"'],
])('writes %j as %j', (text, expected) => {
  expect(writeCell(text)).toBe(expected);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-1', `"'-1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['＝1', `"'＝1"`],
  ['\t=1', `"'=1"`],
  ['lime;=1', `"lime;'=1"`],
  ['lime;"=1', `"lime;'""=1"`],
  ['lime\r\n=1', `"lime\n'=1"`],
])('keeps the formula %j as text', (text, expected) => {
  expect(writeCell(text)).toBe(expected);
});
