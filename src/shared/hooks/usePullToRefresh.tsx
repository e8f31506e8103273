import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from './useTheme';

/**
 * Returns the `refreshControl` of a list. Its spinner shows only for a pull, until the promise
 * that `onRefresh` returns has settled, so background refetches do not move the list.
 */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const {colors, tones} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.secondaryText}
        colors={[tones.info.foreground]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
