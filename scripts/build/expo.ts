import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { mobile } from './paths';

const expoCommand = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without the network. Its output shows only when it fails. */
export function runExpo(args: readonly string[], cwd = mobile): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [expoCommand, ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}
