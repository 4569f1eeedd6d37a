import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

import { ignoreRequestError } from '@/lib/api/errors';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/**
 * Keeps React Query's `onlineManager` and `focusManager` current, and returns the function that
 * stops doing so. Online means that the API answers, so only a response ends the offline state.
 */
export function startConnectivityMonitor(api: AxiosInstance) {
  let isChecking = false;

  async function checkHealth() {
    if (isChecking || onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    isChecking = true;
    // The client reports either outcome to onlineManager.
    await api
      .get('/health')
      .catch(ignoreRequestError)
      .finally(() => {
        isChecking = false;
      });
  }

  // NetInfo's own reachability check would call a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      void checkHealth();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    void checkHealth();
  });
  const timer = setInterval(() => void checkHealth(), HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
