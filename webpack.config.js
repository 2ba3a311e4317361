const path = require('path');
const CompressionPlugin = require('compression-webpack-plugin');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const MiniCssExtractPlugin = require('mini-css-extract-plugin');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const webpack = require('webpack');

const resolvePath = relativePath => path.resolve(__dirname, relativePath);

/** Packages that publish untranspiled JSX. */
const JSX_PACKAGES =
  /node_modules[\\/]react-native-(css-interop|toast-message)[\\/]/;

module.exports = (_env, {mode}) => ({
  mode,
  context: __dirname,
  entry: ['./index.web.js', './public/web.css'],
  output: {
    path: resolvePath('dist/web'),
    publicPath: '/app/',
    filename: 'assets/[name].[contenthash].js',
    assetModuleFilename: 'assets/[name].[contenthash][ext]',
    clean: true,
  },
  cache: {
    type: 'filesystem',
    cacheDirectory: resolvePath('.cache/webpack'),
    buildDependencies: {config: [__filename, resolvePath('babel.config.js')]},
  },
  // The content security policy forbids the `eval` devtools.
  devtool: false,
  resolve: {
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.json',
    ],
    alias: {'react-native$': 'react-native-web'},
  },
  module: {
    rules: [
      // React Native packages are ES modules with extensionless imports.
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        exclude: {and: [/node_modules/], not: [JSX_PACKAGES]},
        loader: 'babel-loader',
        options: {cwd: __dirname, envName: mode},
      },
      {
        test: /\.css$/,
        use: [MiniCssExtractPlugin.loader, 'css-loader', 'postcss-loader'],
      },
      {test: /\.(png|jpe?g|woff2)$/, type: 'asset/resource'},
    ],
  },
  // The built-in minifier of webpack 5.114 can give an inlined variable the name of an import.
  optimization: {
    minimizer: [new MinimizerPlugin({minify: MinimizerPlugin.terserMinify})],
  },
  // webpack's own `global` shim calls `new Function`.
  node: {global: false},
  plugins: [
    new HtmlWebpackPlugin({
      template: 'public/index.html',
      favicon: 'public/favicon.svg',
    }),
    new MiniCssExtractPlugin({filename: 'assets/[name].[contenthash].css'}),
    // moment otherwise bundles every locale.
    new webpack.IgnorePlugin({
      resourceRegExp: /^\.\/locale$/,
      contextRegExp: /moment$/,
    }),
    new webpack.DefinePlugin({
      __DEV__: JSON.stringify(mode !== 'production'),
      global: 'globalThis',
    }),
    // The server sends these copies, so it spends no CPU on compression.
    ...(mode === 'production' ? ['gzip', 'brotliCompress'] : []).map(
      algorithm => new CompressionPlugin({algorithm, test: /\.(js|css)$/}),
    ),
  ],
  // Warns when the first load exceeds its budget of gzipped JavaScript.
  performance: {
    assetFilter: name => /main\.\w+\.js\.gz$/.test(name),
    maxAssetSize: 550_000,
  },
  stats: 'errors-warnings',
});
