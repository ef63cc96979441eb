import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];
const EXPO_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface ProjectCopy {
  /** Returns the command's standard output. */
  runExpo(...commandArguments: string[]): string;
  readFile(relativePath: string): string;
  deleteCopy(): void;
}

/** Copies the native configuration to a temporary directory, because prebuild writes in place. */
export function createProjectCopy(): ProjectCopy {
  const directory = mkdtempSync(path.join(tmpdir(), 'thaw-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  return {
    runExpo: (...commandArguments) =>
      execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
        cwd: directory,
        env: { ...process.env, ...OFFLINE_ENVIRONMENT },
        encoding: 'utf8',
        stdio: 'pipe',
      }),
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    deleteCopy: () => rmSync(directory, { recursive: true, force: true }),
  };
}
