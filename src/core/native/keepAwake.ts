import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import type {KeepAwakeService} from '../device/KeepAwakeService';

// Both calls reject on Android when the activity has been destroyed.
export const keepAwake: KeepAwakeService = {
  keepScreenAwake() {
    activateKeepAwakeAsync().catch(console.warn);
    return () => {
      deactivateKeepAwake().catch(console.warn);
    };
  },
};
