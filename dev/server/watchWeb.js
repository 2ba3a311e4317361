// A child process of main.ts, so that compiling never blocks the server. It reports each build.
const webpack = require('webpack');
const config = require('../web/webpack.config');

process.on('disconnect', () => process.exit());

webpack(config).watch({ignored: /node_modules/}, (error, stats) => {
  if (error) {
    throw error;
  }
  if (stats.hasErrors() || stats.hasWarnings()) {
    console.error(stats.toString(config.stats));
  }
  process.send({hasErrors: stats.hasErrors()});
});
