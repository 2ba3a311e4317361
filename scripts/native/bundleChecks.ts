import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {type PlatformName, runReactNative} from './reactNativeCli';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 6;
const NON_RELEASE_DIRECTORIES = ['dev', 'test', 'bench', 'server', 'scripts'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
/** The flags of a Gradle release build. */
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

function getMegabytes(filePath: string): number {
  return statSync(filePath).size / BYTES_PER_MEGABYTE;
}

function buildBundle(
  entryFile: string,
  platform: PlatformName,
  bundlePath: string,
): void {
  runReactNative('bundle', {
    'entry-file': entryFile,
    platform,
    dev: 'false',
    minify: 'true',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
}

function listNonReleaseModules(bundlePath: string): string[] {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources
    .map(source => path.relative('.', source))
    .filter(source =>
      NON_RELEASE_DIRECTORIES.some(directory =>
        source.startsWith(directory + path.sep),
      ),
    );
}

export function checkReleaseBundle(
  platform: PlatformName,
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  buildBundle('index.js', platform, bundlePath);

  const nonReleaseModules = listNonReleaseModules(bundlePath);
  assert.ok(
    nonReleaseModules.length === 0,
    `The ${platform} release bundle includes ${nonReleaseModules.join(', ')}`,
  );

  const megabytes = getMegabytes(bundlePath);
  assert.ok(
    megabytes <= MAX_BUNDLE_MEGABYTES,
    `The ${platform} release bundle is ${megabytes.toFixed(2)} MB; the limit is ${MAX_BUNDLE_MEGABYTES} MB`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    ...HERMESC_FLAGS,
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: release bundle of ${megabytes.toFixed(2)} MB, ${getMegabytes(bytecodePath).toFixed(2)} MB as Hermes bytecode`,
  );
}

export function checkDevBundle(
  platform: PlatformName,
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, 'dev.js');
  buildBundle('dev/index.tsx', platform, bundlePath);
  assert.ok(
    listNonReleaseModules(bundlePath).length > 0,
    'No dev/ module was detected in the dev bundle, so the release check cannot fail',
  );
  console.log(`${platform}: the dev entry bundles`);
}
