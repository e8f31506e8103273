import type {NetworkService} from '@core/device/NetworkService';

export const network: NetworkService = {
  subscribe(listener) {
    const reportState = () => listener(window.navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
