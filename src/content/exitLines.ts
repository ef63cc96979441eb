import exitLinesJson from '../../assets/content/exit-lines.json';
import type { Setting } from '../types/enums';
import type { ExitLines } from './types';

const EXIT_LINES: ExitLines = exitLinesJson;

export function listExitLines(setting: Setting): readonly string[] {
  return EXIT_LINES[setting];
}
