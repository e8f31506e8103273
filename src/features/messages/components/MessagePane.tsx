import {useState} from 'react';

import {getErrorCode} from '@core/api/errorMessages';
import type {Conversation, Message} from '@core/api/generated';
import {useMessageAlertSource} from '@features/alerts';
import {selectIsOnlyReader, selectPeerOperator} from '@features/conversations';
import type {Destination} from '@features/outbox';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useListRows} from '../hooks/useListRows';
import {useListScroll} from '../hooks/useListScroll';
import {useMessageList} from '../hooks/useMessageList';
import {useReadMarking} from '../hooks/useReadMarking';
import {useThreadReadMarking} from '../hooks/useThreadReadMarking';
import {ComposerArea} from './composer/ComposerArea';
import {ListPlaceholder} from './list/ListPlaceholder';
import {MessageList} from './list/MessageList';
import {MessageActionsProvider} from './MessageActionsProvider';
import {OperatorIntroduction} from './operatorReplies/OperatorIntroduction';

interface MessagePaneProps {
  destination: Destination;
  conversation: Conversation | undefined;
  /** The error of the request for `conversation`. */
  conversationError: unknown;
  /** The message at which the list opens. */
  anchorId: string | undefined;
  onClearAnchor: () => void;
  onRefetchConversation: () => void;
}

/** The message list and composer of a conversation or a thread. */
export function MessagePane({
  destination,
  conversation,
  conversationError,
  anchorId,
  onClearAnchor,
  onRefetchConversation,
}: MessagePaneProps) {
  const {target, parentId} = destination;
  const isInThread = parentId !== null;
  const conversationId = 'conversationId' in target ? target.conversationId : undefined;
  useMessageAlertSource(conversationId, parentId);
  const list = useMessageList(conversationId, parentId, anchorId);
  const scroll = useListScroll(destination, list, anchorId, onClearAnchor);
  const latestMessage = list.messages.at(-1);
  const latestSequence = latestMessage?.sequence ?? 0;
  const visibleSequence = list.isLoaded && scroll.isAtLatest ? latestSequence : undefined;
  const unreadAfter = useReadMarking(isInThread ? undefined : conversation, visibleSequence);
  useThreadReadMarking(parentId, visibleSequence);
  const rows = useListRows(destination, list, unreadAfter);
  const endsWithLatest = !list.hasNewer && rows.at(-1)?.entry === latestMessage;
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const isUnavailable = [conversationError, list.error].some(
    error => getErrorCode(error) === 'not_found',
  );
  const operator = useAppSelector(state => selectPeerOperator(state, conversation));
  const isOnlyReader = useAppSelector(state => selectIsOnlyReader(state, conversation));
  const introduction =
    operator && !isInThread ? (
      <OperatorIntroduction
        operator={operator}
        destination={destination}
        showsExamples={rows.length === 0}
      />
    ) : null;

  return (
    <MessageActionsProvider
      isInThread={isInThread}
      isReadOnly={Boolean(conversation?.archived)}
      canEscalate={!isOnlyReader}
      onEdit={setEditedMessage}>
      {rows.length > 0 ? (
        <MessageList
          key={`${anchorId}:${list.isLoaded}`}
          rows={rows}
          list={list}
          scroll={scroll}
          anchorId={anchorId}
          introduction={introduction}
        />
      ) : (
        <ListPlaceholder
          introduction={introduction}
          isLoaded={list.isLoaded}
          isUnavailable={isUnavailable}
          error={list.error ?? conversationError}
          onRetry={list.error ? list.retryRequest : onRefetchConversation}
        />
      )}
      <ComposerArea
        destination={destination}
        conversation={conversation}
        isUnavailable={isUnavailable}
        latestMessage={endsWithLatest ? latestMessage : undefined}
        editedMessage={editedMessage}
        onEditEnd={() => setEditedMessage(null)}
      />
    </MessageActionsProvider>
  );
}
