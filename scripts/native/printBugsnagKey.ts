// Run by Gradle and Xcode. Prints nothing when the key is not set.
import {readBuildSetting} from './buildSettings';

const [mode = 'production'] = process.argv.slice(2);

process.stdout.write(readBuildSetting('BUGSNAG_API_KEY', mode) ?? '');
