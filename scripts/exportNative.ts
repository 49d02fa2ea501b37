// The phone bundles catch imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './build/expo';

const folder = mkdtempSync(join(tmpdir(), 'curve-sketch-native-'));
try {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode]);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
