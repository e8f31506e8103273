import {Platform} from 'react-native';

// Expo's Babel preset would inline these values. Expo reads them when its first module loads,
// so an entry point must import this module first.
process.env.EXPO_OS = Platform.OS;
// Otherwise Expo replaces the global fetch with one that rejects `{uri}` form parts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
