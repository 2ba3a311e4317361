import config from '../../../dev/web/webpack.config';
import {runWebpack} from './runWebpack';

/** Playwright's global setup, which must be a default export. */
export default async function buildWebApp(): Promise<void> {
  await runWebpack(config);
}
