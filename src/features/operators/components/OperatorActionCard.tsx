import Hourglass from 'lucide-react-native/icons/hourglass';
import {StyleSheet, View} from 'react-native';

import type {OperatorAction} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {CARD_PADDING} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';
import {formatMoney} from '@shared/utils/numbers';

import {useActionCommands} from '../hooks/useActionCommands';
import {
  getActionStatus,
  STATUS_APPEARANCES,
  type ActionStatus,
  type StatusAppearance,
} from '../services/actionStatus';
import {ActionButtons} from './ActionButtons';
import {ActionDelivery} from './ActionDelivery';
import {ActionHeader} from './ActionHeader';
import {ActionReportTable} from './ActionReportTable';
import {ActionStepList} from './ActionStepList';

interface OperatorActionCardProps {
  action: OperatorAction;
  /** The first name of `action.requestedBy`. */
  requesterName: string;
  /** The reply's text. The card does not repeat a failure reason that it contains. */
  replyBody?: string;
}

function getHeaderAppearance(
  status: ActionStatus,
  isRequester: boolean,
  requesterName: string,
): StatusAppearance {
  if (status !== 'needs_approval') {
    return STATUS_APPEARANCES[status];
  }
  return isRequester
    ? {...STATUS_APPEARANCES[status], label: 'Needs your approval'}
    : {label: `Waiting for ${requesterName}`, tone: 'info', icon: Hourglass};
}

export function OperatorActionCard({
  action: cachedAction,
  requesterName,
  replyBody = '',
}: OperatorActionCardProps) {
  const {action, pendingCommand, sendCommand} = useActionCommands(cachedAction);
  const isRequester = useCurrentUser().id === action.requestedBy;
  const status = getActionStatus(action);
  const {card, failureReason} = action;

  return (
    <Card style={styles.card}>
      <ActionHeader
        {...getHeaderAppearance(status, isRequester, requesterName)}
        isBusy={status === 'running'}
      />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="message" style={styles.title}>
            {card.title}
          </AppText>
          {card.amountCents !== null && (
            <AppText variant="message" style={styles.title}>
              {formatMoney(card.amountCents)}
            </AppText>
          )}
        </View>
        {card.table && <ActionReportTable table={card.table} />}
        {card.steps.length > 0 && <ActionStepList steps={card.steps} />}
        <ActionDelivery card={card} />
        {status === 'failed' && failureReason !== null && !replyBody.includes(failureReason) && (
          <AppText tone="danger">{failureReason}</AppText>
        )}
        {isRequester && (status === 'needs_approval' || action.canRetry) && (
          <ActionButtons
            canRetry={action.canRetry}
            pendingCommand={pendingCommand}
            onCommand={sendCommand}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'stretch', padding: 0, overflow: 'hidden'},
  body: {gap: SPACING.md, padding: CARD_PADDING},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: {flexShrink: 1, fontWeight: '700'},
});
