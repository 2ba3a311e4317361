// Run by Gradle and Xcode before a release build.
import {parseReleaseApiUrl} from '../../src/platform/native/releaseApiUrl';
import {readBuildSetting} from './buildSettings';

try {
  parseReleaseApiUrl(readBuildSetting('API_URL', 'production'));
} catch (error) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
