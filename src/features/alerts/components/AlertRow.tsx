import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import type {Alert} from '@core/api/generated';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';
import {formatTimeAgo} from '@shared/utils/time';

import {ALERT_APPEARANCES, ESCALATION_APPEARANCES} from '../services/alertLabels';
import {alertsRead} from '../state/alertsSlice';
import {RecentTime} from './RecentTime';

const STATE_PREFIXES = {open: '', acknowledged: 'Being handled · ', resolved: 'Resolved · '};

interface AlertRowProps {
  alert: Alert;
  /** Epoch milliseconds, from `useCurrentTime`. */
  now: number;
}

function AlertRowView({alert, now}: AlertRowProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openMessage = useOpenMessage();
  const {conversationId, parentId, refId, escalationState: state, createdAt} = alert;
  const appearance = state ? ESCALATION_APPEARANCES[state] : ALERT_APPEARANCES[alert.kind];
  const subtitle = (state ? STATE_PREFIXES[state] : '') + alert.body.replace(/\s+/g, ' ');
  const labelParts = [
    alert.title,
    !alert.read && 'unread',
    subtitle,
    formatTimeAgo(createdAt, now),
  ];

  function openSource() {
    if (!alert.read) {
      dispatch(alertsRead([alert.id]));
    }
    if (conversationId) {
      openMessage({conversationId, parentId, messageId: refId});
    } else {
      navigation.navigate('LoadDetail', {loadId: refId});
    }
  }

  return (
    <ListRow
      label={labelParts.filter(Boolean).join(', ')}
      title={alert.title}
      titleVariant={alert.read ? 'body' : 'bodyStrong'}
      subtitle={subtitle}
      maxLines={2}
      leading={<IconTile {...appearance} />}
      trailing={<RecentTime time={createdAt} now={now} />}
      onPress={openSource}
    />
  );
}

export const AlertRow = memo(AlertRowView);
