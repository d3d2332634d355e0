import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const runTryImport = (texts, flags = []) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'try-import-'));
  const filePaths = texts.map((text, index) => {
    const filePath = path.join(directory, `${index}.csv`);
    writeFileSync(filePath, text);
    return filePath;
  });
  const result = spawnSync('npm', ['run', '-s', 'try-import', '--', ...flags, ...filePaths], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
};

test("prints the export of the last file's kind", () => {
  const result = runTryImport(['Date,Razor\n2024-03-01T07:00Z,Tech', 'Category,Name\nsoap,Tabac']);
  expect(result).toMatchObject({ status: 0, stderr: '' });
  expect(result.stdout.split('\r\n').slice(1)).toEqual([
    'razor,,Tech,,,,,,active,1,2024-03-01T07:00:00+00:00',
    'soap,,Tabac,,,,,,active,0,',
    '',
  ]);
});

test('a refused row goes to stderr and fails the run', () => {
  expect(runTryImport(['Date,Razor\n,Tech'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('row 2 refused: No date.'),
  });
});

test('a question goes to stderr and fails the run', () => {
  expect(runTryImport(['Date,Razor\n01/03/2024,Tech'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--dateOrder dayFirst|monthFirst'),
  });
});

test('options answer the questions and match the columns', () => {
  const flags = ['--dateOrder', 'dayFirst', '--column', '1=date', '--column', '2=razor'];
  expect(runTryImport(['Datum,Hobel\n01/03/2024,Tech'], flags)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/2024-03-01T.*,Tech,/),
  });
});
