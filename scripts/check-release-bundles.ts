import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentSources } from '@/scripts/release-bundles/development-sources';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;

/** The Hermes compiler has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

type Platform = (typeof PLATFORMS)[number];

/** The metadata.json of `expo export`. Its paths are relative to the output directory. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface ReleaseBundle {
  platform: Platform;
  bundlePath: string;
  assetPaths: string[];
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

function exportBundles(outputDirectory: string): void {
  const exportOptions = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ];
  execFileSync('npx', ['expo', 'export', ...exportOptions], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

function listBundles(outputDirectory: string): ReleaseBundle[] {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      bundlePath: path.join(outputDirectory, bundle),
      assetPaths: assets.map((asset) => path.join(outputDirectory, asset.path)),
    };
  });
}

function formatTotalSize(filePaths: readonly string[]): string {
  const sizeBytes = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB (${sizeBytes} bytes)`;
}

function printSizes({ platform, bundlePath, assetPaths }: ReleaseBundle): void {
  const label = `${platform} ${HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript'}`;
  console.log(`${label}: ${formatTotalSize([bundlePath])}`);
  console.log(`${label} plus assets: ${formatTotalSize([bundlePath, ...assetPaths])}`);
}

function checkSources({ platform, bundlePath }: ReleaseBundle): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  for (const source of findDevelopmentSources(sources)) {
    console.error(`The ${platform} release bundle contains the development source ${source}`);
    process.exitCode = 1;
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kavio-release-'));
try {
  exportBundles(temporaryDirectory);
  for (const bundle of listBundles(temporaryDirectory)) {
    printSizes(bundle);
    checkSources(bundle);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
