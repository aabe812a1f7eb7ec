import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets/images'];

/** Expands the native templates in a temporary directory and returns its path. Compiles and installs nothing. */
export function prebuildProject(options: { platform: 'all' | 'android'; appVariant?: string }): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fivefold-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');

  const expoCli = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'prebuild', '--no-install', '--platform', options.platform], {
    cwd: outputDirectory,
    env: { ...process.env, APP_VARIANT: options.appVariant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return outputDirectory;
}
