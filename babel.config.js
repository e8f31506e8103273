module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@core': './src/core',
          '@features': './src/features',
          '@navigation': './src/navigation',
          '@shared': './src/shared',
          '@store': './src/store',
          '@dev': './dev',
        },
      },
    ],
    ['transform-inline-environment-variables', {include: ['OUTGATE_SERVER_URL']}],
    // react-native-worklets requires its plugin to be last.
    'react-native-worklets/plugin',
  ],
};
