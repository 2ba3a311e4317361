import {promisify} from 'node:util';
import webpack from 'webpack';
import config from '../../../dev/web/webpack.config';

/** Playwright's global setup, which must be a default export. */
export default async function buildWebApp(): Promise<void> {
  const compiler = webpack(config);
  const stats = await promisify(compiler.run.bind(compiler))();
  // Closing the compiler writes its cache.
  await promisify(compiler.close.bind(compiler))();
  if (stats?.hasErrors()) {
    throw new Error(stats.toString('errors-only'));
  }
}
