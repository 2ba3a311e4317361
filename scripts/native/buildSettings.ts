import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

/** Reads a setting with react-native-dotenv's precedence, so that native code and the bundle agree. */
export function readBuildSetting(
  name: string,
  mode: string,
): string | undefined {
  const fileSettings = [
    `.env.${mode}.local`,
    '.env.local',
    `.env.${mode}`,
    '.env',
  ]
    .filter(filePath => existsSync(filePath))
    .map(
      filePath =>
        parseEnv(readFileSync(filePath, 'utf8')) as NodeJS.Dict<string>,
    );
  return [process.env, ...fileSettings]
    .map(settings => settings[name])
    .find(Boolean);
}
