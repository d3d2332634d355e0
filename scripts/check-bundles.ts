import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { assertShippable } from './assert-shippable';
import { EXPO_ENVIRONMENT } from './expo-environment';

const PLATFORMS = ['ios', 'android'];

const outputDirectory = mkdtempSync(join(tmpdir(), 'third-pass-bundles-'));
const readJson = (path: string) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));

try {
  // No bytecode, because Hermes ships no compiler for Linux on Arm.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('expo', ['export', ...platformOptions, ...options], {
    stdio: 'inherit',
    env: EXPO_ENVIRONMENT,
  });

  const { fileMetadata } = readJson('metadata.json');
  for (const platform of PLATFORMS) {
    const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
    assertShippable(platform, sources);
    console.log(`${platform}: ${sources.length} modules, none of them development code`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
