import {promisify} from 'node:util';
import webpack, {type Configuration} from 'webpack';

export async function runWebpack(config: Configuration) {
  const compiler = webpack(config);
  const stats = (await promisify(compiler.run.bind(compiler))())!;
  // Closing the compiler writes its cache.
  await promisify(compiler.close.bind(compiler))();
  if (stats.hasErrors()) {
    throw new Error(stats.toString('errors-only'));
  }
  return stats;
}
