import {StyleSheet} from 'react-native';

import type {ApiError} from '@core/api/ApiError';
import {selectIsOffline} from '@core/realtime/connectionSlice';
import {AppText} from '@shared/components/AppText';
import {NextPageFooter} from '@shared/components/NextPageFooter';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface PageStatusProps {
  error: ApiError | undefined;
  onRetry: () => void;
}

/** Marks an end of the list beyond which messages are not loaded yet. */
export function PageStatus({error, onRetry}: PageStatusProps) {
  const isOffline = useAppSelector(selectIsOffline);

  if (error?.code === 'not_found') {
    return null;
  }
  if (isOffline) {
    return (
      <AppText variant="caption" tone="neutral" style={styles.notice}>
        More messages load when you’re back online.
      </AppText>
    );
  }
  return <NextPageFooter isLoading={!error} hasError={Boolean(error)} onRetry={onRetry} />;
}

const styles = StyleSheet.create({
  notice: {padding: SPACING.lg, textAlign: 'center'},
});
