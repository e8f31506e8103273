import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  useAcknowledgeEscalationMutation,
  useResolveEscalationMutation,
  type Escalation,
  type Message,
} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {ESCALATION_APPEARANCES} from '@features/alerts';
import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useConfirm} from '@shared/hooks/useConfirm';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';

import {selectEscalationStatus} from '../../services/escalationLabels';
import {isStoredMessage} from '../../services/listRows';
import type {ListEntry} from '../../types';
import {InlineAction} from '../row/InlineAction';
import {MessageCard} from './MessageCard';

interface StoredEscalationProps {
  message: Message;
  escalation: Escalation;
}

function EscalationStatus({message: {conversationId}, escalation}: StoredEscalationProps) {
  const openMessage = useOpenMessage();
  const status = useAppSelector(state => selectEscalationStatus(state, escalation));
  const {sourceMessageId: messageId, sourceParentId: parentId} = escalation;

  return (
    <View style={styles.status}>
      <AppText variant="caption" tone="neutral" aria-live="polite">
        {status}
      </AppText>
      {messageId && (
        <InlineAction
          label="See message"
          onPress={() => openMessage({conversationId, parentId, messageId})}
        />
      )}
    </View>
  );
}

/** Others take an open escalation. Its author, or anyone once it has an owner, resolves it. */
function EscalationButton({message, escalation}: StoredEscalationProps) {
  const userId = useCurrentUser().id;
  const confirm = useConfirm();
  const reportOutcome = useRequestFeedback();
  const [acknowledge, {isLoading: isAcknowledging}] = useAcknowledgeEscalationMutation();
  const [resolve, {isLoading: isResolving}] = useResolveEscalationMutation();
  const request = {messageId: message.id};

  async function confirmResolution() {
    const isConfirmed = await confirm({
      title: 'Is this taken care of?',
      message: 'The escalation leaves everyone’s Home and can’t be reopened.',
      confirmLabel: 'Mark resolved',
    });
    if (isConfirmed) {
      reportOutcome(resolve(request), 'Escalation resolved');
    }
  }

  return escalation.state === 'open' && message.authorId !== userId ? (
    <Button
      label="I’m on it"
      variant="tinted"
      isBusy={isAcknowledging}
      onPress={() => reportOutcome(acknowledge(request))}
    />
  ) : (
    <Button label="Resolve" variant="secondary" isBusy={isResolving} onPress={confirmResolution} />
  );
}

interface EscalationCardProps {
  entry: ListEntry;
  /** The reason. */
  children: ReactNode;
}

export function EscalationCard({entry, children}: EscalationCardProps) {
  const stored = isStoredMessage(entry) &&
    entry.escalation && {message: entry, escalation: entry.escalation};
  const state = stored ? stored.escalation.state : 'open';

  return (
    <MessageCard
      {...ESCALATION_APPEARANCES[state]}
      title={state === 'resolved' ? 'Resolved escalation' : 'Escalation'}>
      {children}
      {stored && <EscalationStatus {...stored} />}
      {stored && state !== 'resolved' && <EscalationButton key={stored.message.id} {...stored} />}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
