import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import {
  canCancelUpload,
  isTransientError,
  uploadCancelled,
  type OutboxItem,
} from '@features/outbox';
import {AppText} from '@shared/components/AppText';
import {SPACING} from '@shared/constants/theme';
import {useAppDispatch} from '@shared/hooks/useAppStore';

import {useMessageActions} from '../../hooks/useMessageActions';
import {InlineAction} from './InlineAction';
import {StatusLabel} from './StatusLabel';

interface UnsentStatusProps {
  item: OutboxItem;
}

export function UnsentStatus({item}: UnsentStatusProps) {
  const dispatch = useAppDispatch();
  const {retrySend, deleteEntry} = useMessageActions();

  if (item.sendState === 'pending') {
    return (
      <View style={styles.row}>
        <StatusLabel icon={Clock} label="Pending" />
        {canCancelUpload(item) && (
          <InlineAction
            label="Cancel upload"
            onPress={() => dispatch(uploadCancelled(item.clientId))}
          />
        )}
      </View>
    );
  }
  return (
    <>
      {item.errorCode && !isTransientError(item.errorCode) && (
        <AppText role="alert" variant="caption" tone="danger" style={styles.reason}>
          {getErrorMessage({code: item.errorCode})}
        </AppText>
      )}
      <View style={styles.row}>
        <StatusLabel icon={CircleAlert} label="Not sent" tone="danger" />
        <InlineAction label="Retry" onPress={() => retrySend(item)} />
        <InlineAction label="Delete" onPress={() => deleteEntry(item)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  reason: {textAlign: 'right'},
});
