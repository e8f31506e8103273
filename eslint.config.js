const reactNativeConfig = require('@react-native/eslint-config/flat');

/** A feature imports only the features of later layers. */
const FEATURE_LAYERS = [
  ['home', 'search', 'voice', 'settings'],
  ['messages'],
  ['loads'],
  ['alerts', 'operators', 'files', 'conversations'],
  ['outbox'],
  ['auth'],
];

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    'expo',
    'expo-*',
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-live-audio-stream',
    'react-native-pdf',
    'react-native-permissions',
    '@core/native',
    '**/native/*',
  ],
  message: 'Only core/native imports a device library. Use the injected DeviceServices.',
};

const DEV_IMPORTS = {
  group: ['@dev/*', '**/dev/*', 'react-dom', 'react-native-web'],
  message: 'Release source must not import development code.',
};

const ICON_INDEX_IMPORTS = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds every icon to the bundle.',
};

const APP_LAYER_IMPORTS = {
  regex: '^(@|(\\.\\./)+)(store|navigation)/',
  allowTypeImports: true,
  message: 'Import only types from the store and the navigator.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_IMPORTS, ICON_INDEX_IMPORTS, ...patterns]},
      ],
    },
  };
}

function forbidLayers(...layers) {
  return {
    regex: `^(@|(\\.\\./)+)(${layers.join('|')})/`,
    message: 'Imports follow the order features, core, shared.',
  };
}

function restrictFeatureImports(feature, layerIndex) {
  const allowedFeatures = FEATURE_LAYERS.slice(layerIndex + 1).flat();
  return restrictImports(`src/features/${feature}`, [
    DEVICE_LIBRARY_IMPORTS,
    APP_LAYER_IMPORTS,
    {
      regex: `^@features/(?!(${allowedFeatures.join('|')})$)`,
      message: `${feature} may import only the index of: ${allowedFeatures.join(', ')}.`,
    },
    {
      regex: `^(\\.\\./)+(${FEATURE_LAYERS.flat().join('|')})(/|$)`,
      message: 'Import another feature as @features/<name>.',
    },
  ]);
}

module.exports = [
  {ignores: ['android', 'ios', 'server', 'dist', '.data', 'playwright-report', 'test-results']},
  {ignores: ['src/core/api/generated.ts', 'src/core/api/schema.ts']},
  ...reactNativeConfig,
  {files: ['**/*.ts', '**/*.tsx'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
  restrictImports('src', [DEVICE_LIBRARY_IMPORTS]),
  ...FEATURE_LAYERS.flatMap((features, layerIndex) =>
    features.map(feature => restrictFeatureImports(feature, layerIndex)),
  ),
  restrictImports('src/core', [
    DEVICE_LIBRARY_IMPORTS,
    APP_LAYER_IMPORTS,
    forbidLayers('features'),
  ]),
  restrictImports('src/core/native', [APP_LAYER_IMPORTS, forbidLayers('features')]),
  restrictImports('src/shared', [
    DEVICE_LIBRARY_IMPORTS,
    APP_LAYER_IMPORTS,
    forbidLayers('features', 'core'),
  ]),
];
