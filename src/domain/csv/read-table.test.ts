import { buildDocument, readTestTable } from '../../../test/support/csv';
import { ignoreProgress } from './progress';
import { readTable } from './read-table';

const HEADER = 'Date,Razor,Notes';
const ROW = '2024-03-01,Mühle R89,"Smooth, close"';

test.each([
  ['commas', [HEADER, ROW]],
  ['semicolons', ['Date;Razor;Notes', '2024-03-01;Mühle R89;Smooth, close']],
  ['tabs', ['Date\tRazor\tNotes', '2024-03-01\tMühle R89\tSmooth, close']],
  ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['mixed line endings', `${HEADER}\r${ROW}\n`],
  ['stray spaces', [' Date , Razor , Notes', '2024-03-01, Mühle R89 , "Smooth, close" ']],
  ['empty rows', ['', HEADER, ',,', '  ', ROW, ',,']],
  ['a title above the header', ['Shaves; razors; soaps; more', 'Razor,,', '', HEADER, ROW]],
  ['a repeated header', [HEADER, ROW, HEADER]],
  ['decomposed accents', [HEADER, ROW.normalize('NFD')]],
])('reads a file with %s', async (_description, content) => {
  const { header, rows } = await readTestTable(content);
  expect(header).toEqual(['Date', 'Razor', 'Notes']);
  expect(rows.map(({ cells }) => cells)).toEqual([['2024-03-01', 'Mühle R89', 'Smooth, close']]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readTestTable(['Title', HEADER, '2024-03-01,R89,"a\nb"', '', ROW]);
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

test('keeps the first row of a log that has no header', async () => {
  expect((await readTestTable([ROW, ROW])).rows).toHaveLength(2);
});

test('refuses a file that is not UTF-8, and says how to save it', async () => {
  const bytes = Buffer.from(`${HEADER}\n${ROW}`, 'latin1');
  const file = { size: bytes.length, readBytes: async () => bytes };
  await expect(readTable(file, ignoreProgress)).rejects.toThrow('"CSV UTF-8"');
});

test('refuses a file whose stray quote would swallow later rows', async () => {
  await expect(readTestTable([HEADER, ROW, '2024-03-02,R89,"Best shave', ROW])).rejects.toThrow(
    'Row 3 has a stray quotation mark',
  );
});

test('refuses a file with NUL characters', async () => {
  await expect(readTestTable([HEADER, '2024-03-01,R\u00008\u00009'])).rejects.toThrow(
    'Row 2 has a character that is not text',
  );
});

test('refuses a cell of more than 50,000 characters', async () => {
  await expect(readTestTable([HEADER, 'x'.repeat(50_001)])).rejects.toThrow(
    'Row 2 has a cell of more than 50,000 characters',
  );
});

test('refuses an empty file', async () => {
  await expect(readTestTable(' \n')).rejects.toThrow('This file is empty.');
});

test('refuses more than 20 MB without reading it', async () => {
  const file = { size: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };
  await expect(readTable(file, ignoreProgress)).rejects.toThrow('more than 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('reads 100,000 rows intact while it pauses to report progress', async () => {
  const onProgress = jest.fn(ignoreProgress);
  const { rows } = await readTable(
    buildDocument([HEADER, ...Array(100_000).fill(ROW)]),
    onProgress,
  );
  expect(rows.filter(({ cells }) => cells[2] === 'Smooth, close')).toHaveLength(100_000);
  expect(rows.at(-1).rowNumber).toBe(100_001);
  expect(onProgress.mock.calls.length).toBeGreaterThan(10);
});

test('refuses 100,001 rows', async () => {
  await expect(readTestTable([HEADER, ...Array(100_001).fill(ROW)])).rejects.toThrow(
    'more than 100,000 rows',
  );
});
