import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SCRIPT_PATH = join(__dirname, '../classifyReplies.ts');
const inputDirectory = mkdtempSync(join(tmpdir(), 'thaw-replies-'));

afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runScript(fileContent: string) {
  const filePath = join(inputDirectory, 'replies.jsonl');
  writeFileSync(filePath, fileContent);
  return spawnSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH, filePath], {
    encoding: 'utf8',
  });
}

it('prints one line a row, despite a byte-order mark, CRLF and blank lines', () => {
  const result = runScript(
    '\uFEFF{"id":"a","reply":"do you sail"}\r\n\r\n{"id":2,"reply":"yeah"}\r\n',
  );
  expect(result).toMatchObject({
    status: 0,
    stdout: '{"id":"a","kind":"question"}\n{"id":2,"kind":"minimal"}\n',
  });
});

it('reports metrics on standard error, counting open and closed as question', () => {
  const rows = [
    { id: 1, reply: 'why sailing', label: 'open' },
    { id: 2, reply: 'you sail at weekends', label: 'closed' },
  ];
  const { stderr } = runScript(rows.map((row) => JSON.stringify(row)).join('\n'));
  expect(stderr).toContain('question   precision 1.000  recall 0.500  F1 0.667');
});

it.each([
  ['{"id":', 'line 3: Invalid JSON'],
  ['{"id":2}', 'line 3: field "reply"'],
])('names the line of the invalid row %s', (line, expectedMessage) => {
  expect(runScript(`{"id":1,"reply":"yes"}\n\n${line}`)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
