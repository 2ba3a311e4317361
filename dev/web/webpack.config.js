/* eslint-env node */
const path = require('path');
const createReleaseConfig = require('../../webpack.config');

const baseConfig = createReleaseConfig({}, {mode: 'development'});

module.exports = {
  ...baseConfig,
  name: 'dev',
  entry: ['./dev/web/index.tsx', './public/web.css'],
  output: {
    ...baseConfig.output,
    path: path.resolve(__dirname, '../../.cache/web-dev'),
  },
};
