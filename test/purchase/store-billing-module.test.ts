import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/store-billing');

function resolveAutolinkedModule(platform: 'apple' | 'android'): unknown {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.find(({ packageName }) => packageName === 'store-billing');
}

/** Returns the first capture group of each match, and throws when `pattern` matches nothing. */
function extractNames(filePath: string, pattern: RegExp): string[] {
  const source = readFileSync(path.join(MODULE_DIRECTORY, filePath), 'utf8');
  const names = [...source.matchAll(pattern)].map((match) => match[1]);
  if (names.length === 0) {
    throw new Error(`${filePath} has no match for ${pattern}`);
  }
  return names.sort();
}

describe('autolinking', () => {
  it('finds the pod and the Swift module', () => {
    expect(resolveAutolinkedModule('apple')).toMatchObject({
      pods: [{ podName: 'StoreBilling' }],
      modules: [{ class: 'AppStoreBillingModule' }],
    });
  });

  it('finds the Gradle project and the Kotlin module', () => {
    expect(resolveAutolinkedModule('android')).toMatchObject({
      projects: [{ modules: [{ classifier: 'app.kavio.storebilling.PlayBillingModule' }] }],
    });
  });
});

describe.each([
  { contractPath: 'app-store-billing.ts', nativePath: 'ios/AppStoreBillingModule.swift' },
  {
    contractPath: 'play-billing.ts',
    nativePath: 'android/src/main/java/app/kavio/storebilling/PlayBillingModule.kt',
  },
])('$contractPath', ({ contractPath, nativePath }) => {
  it('loads the module under its native name', () => {
    const nativeNames = extractNames(nativePath, /\bName\("(\w+)"\)/g);

    expect(extractNames(contractPath, /NativeModule<\w+>\('(\w+)'\)/g)).toEqual(nativeNames);
  });

  it('declares exactly the native functions', () => {
    const nativeNames = extractNames(nativePath, /AsyncFunction\("(\w+)"\)/g);

    expect(extractNames(contractPath, /(\w+)\([^)]*\): Promise</g)).toEqual(nativeNames);
  });

  it('declares exactly the native events', () => {
    const nativeNames = extractNames(nativePath, /event = "(\w+)"/gi);

    expect(extractNames(contractPath, /eventName: '(\w+)'/g)).toEqual(nativeNames);
  });
});
