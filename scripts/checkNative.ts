// Checks what can be checked of the phone apps without the Android SDK or Xcode.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAutolinking} from './native/autolinkingCheck';
import {checkDevBundle, checkReleaseBundle} from './native/bundleChecks';
import {PLATFORMS, runReactNative} from './native/reactNativeCli';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pitchlight-native-'));

try {
  checkAutolinking();
  // One platform at a time: each Metro start empties NativeWind's style files.
  for (const platform of PLATFORMS) {
    runReactNative('codegen', {platform, outputPath: outputDirectory});
    console.log(`${platform}: codegen succeeds`);
    checkReleaseBundle(platform, outputDirectory);
  }
  checkDevBundle('android', outputDirectory);
} finally {
  rmSync(outputDirectory, {recursive: true});
}
