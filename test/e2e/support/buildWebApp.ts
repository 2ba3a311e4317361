import CompressionPlugin from 'compression-webpack-plugin';
import devConfig from '../../../dev/web/webpack.config';
import createReleaseConfig from '../../../webpack.config';
import {runWebpack} from './runWebpack';
import {WEB_DIRECTORY} from './webDirectory';

/**
 * Playwright's global setup, which must be a default export. It compiles the dev entry with the
 * release settings, so that the tests run the optimised code that users get.
 */
export default async function buildWebApp(): Promise<void> {
  const releaseConfig = createReleaseConfig({}, {mode: 'production'});
  await runWebpack({
    ...releaseConfig,
    name: 'test',
    entry: devConfig.entry,
    output: {...releaseConfig.output, path: WEB_DIRECTORY},
    plugins: releaseConfig.plugins.filter(
      plugin => !(plugin instanceof CompressionPlugin),
    ),
  });
}
