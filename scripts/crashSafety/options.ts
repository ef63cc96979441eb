import { parseArgs } from 'node:util';

/** A longer run could use up the scenarios, each of which is played once. */
const MAX_CLOSE_COUNT = 400;
const MAX_SEED = 1_000_000_000;

export interface CheckOptions {
  closeCount: number;
  seed: number;
}

function parsePositiveInteger(optionName: string, text: string, maximum: number): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value < 1 || value > maximum) {
    throw new RangeError(
      `${optionName} must be an integer from 1 to ${maximum}, received "${text}"`,
    );
  }
  return value;
}

export function parseOptions(): CheckOptions {
  const { values } = parseArgs({
    options: {
      closes: { type: 'string', default: '100' },
      seed: { type: 'string', default: '20270108' },
    },
  });
  return {
    closeCount: parsePositiveInteger('--closes', values.closes, MAX_CLOSE_COUNT),
    seed: parsePositiveInteger('--seed', values.seed, MAX_SEED),
  };
}
