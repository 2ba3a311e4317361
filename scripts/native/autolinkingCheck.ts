import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {PLATFORMS, type PlatformName, runReactNative} from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<PlatformName, object | null>}
  >;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

export function checkAutolinking(): void {
  const config = JSON.parse(runReactNative('config')) as AutolinkingConfig;
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.ok(
      unlinkedPackages.length === 0,
      `Autolinking for ${platform} misses ${unlinkedPackages.join(', ')}`,
    );
    console.log(
      `${platform}: ${nativePackages.length} native packages autolink`,
    );
  }
}
