/**
 * Usage: npm run --silent coach -- FILE
 *
 * FILE holds one JSON object a line: {"id", "reply", "label"?}. Prints one {"id", "kind"} line for
 * each row. Precision, recall and F1 over the labelled rows go to standard error.
 */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import * as v from 'valibot';

import { classifyReply, type ReplyKind } from '../src/rules/coach';

const REPLY_KINDS = ['question', 'statement', 'minimal'] as const satisfies ReplyKind[];

const rowSchema = v.object({
  id: v.union([v.string(), v.number()]),
  reply: v.string(),
  label: v.nullish(
    v.pipe(
      v.picklist([...REPLY_KINDS, 'open', 'closed']),
      v.transform((label) => (label === 'open' || label === 'closed' ? 'question' : label)),
    ),
  ),
});

type Row = v.InferOutput<typeof rowSchema>;
type ClassifiedRow = Row & { kind: ReplyKind };

function parseRow(line: string, location: string): Row {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), rowSchema), line);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  throw new Error(`${location}: ${field ? `field "${field}": ` : ''}${issue.message}`);
}

function readRows(filePath: string): Row[] {
  // npm runs scripts from the project root and records the caller's directory in INIT_CWD.
  return readFileSync(resolve(process.env.INIT_CWD ?? '', filePath), 'utf8')
    .replace(/^\uFEFF/, '')
    .split(/\r?\n/)
    .flatMap((line, index) =>
      line.trim() ? [parseRow(line, `${filePath}, line ${index + 1}`)] : [],
    );
}

function formatRatio(numerator: number, denominator: number): string {
  return denominator === 0 ? 'n/a' : (numerator / denominator).toFixed(3);
}

function formatMetrics(kind: ReplyKind, rows: readonly ClassifiedRow[]): string {
  const predictedCount = rows.filter((row) => row.kind === kind).length;
  const labelledCount = rows.filter((row) => row.label === kind).length;
  const correctCount = rows.filter((row) => row.kind === kind && row.label === kind).length;
  return [
    kind.padEnd(9),
    `precision ${formatRatio(correctCount, predictedCount)}`,
    `recall ${formatRatio(correctCount, labelledCount)}`,
    `F1 ${formatRatio(2 * correctCount, predictedCount + labelledCount)}`,
    `rows ${labelledCount}`,
  ].join('  ');
}

function classifyFile(filePath: string): void {
  const rows = readRows(filePath).map((row) => ({ ...row, kind: classifyReply(row.reply) }));
  for (const { id, kind } of rows) console.log(JSON.stringify({ id, kind }));

  const labelledRows = rows.filter((row) => row.label);
  if (labelledRows.length === 0) return;
  for (const kind of REPLY_KINDS) console.error(formatMetrics(kind, labelledRows));
}

try {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0)
    throw new Error('Usage: npm run --silent coach -- FILE');
  classifyFile(filePath);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
