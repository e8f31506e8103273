import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';

import type {Conversation, Message} from '@core/api/generated';
import type {Destination} from '@features/outbox';
import {BottomActionBar} from '@shared/components/BottomActionBar';
import {NoticeBanner} from '@shared/components/NoticeBanner';

import {SuggestionBar} from '../operatorReplies/SuggestionBar';
import {DriverUpdates} from './DriverUpdates';
import {EditComposer} from './EditComposer';
import {InternalReplyNotice} from './InternalReplyNotice';
import {JoinBar} from './JoinBar';
import {MessageComposer} from './MessageComposer';

interface ComposerAreaProps {
  destination: Destination;
  conversation: Conversation | undefined;
  isUnavailable: boolean;
  /** The last entry of the list, unless that entry is unsent or newer ones are not loaded. */
  latestMessage: Message | undefined;
  editedMessage: Message | null;
  onEditEnd: () => void;
}

/** The composer, or the reason why the user cannot write. */
export function ComposerArea({
  destination,
  conversation,
  isUnavailable,
  latestMessage,
  editedMessage,
  onEditEnd,
}: ComposerAreaProps) {
  if (isUnavailable || conversation?.archived) {
    const notice = isUnavailable
      ? {icon: Lock, message: 'You can’t post in this conversation.'}
      : {
          icon: Archive,
          title: 'This channel is archived.',
          message: 'You can still read and search it.',
        };
    return (
      <BottomActionBar>
        <NoticeBanner {...notice} tone="neutral" isRounded />
      </BottomActionBar>
    );
  }
  if (editedMessage) {
    return (
      <EditComposer
        key={editedMessage.id}
        message={editedMessage}
        conversation={conversation}
        onClose={onEditEnd}
      />
    );
  }
  return (
    <>
      {latestMessage && (
        <SuggestionBar
          destination={destination}
          conversation={conversation}
          latestMessage={latestMessage}
        />
      )}
      {conversation && <JoinBar conversation={conversation} />}
      <DriverUpdates destination={destination} conversation={conversation} />
      {conversation && destination.parentId && (
        <InternalReplyNotice conversationId={conversation.id} parentId={destination.parentId} />
      )}
      <MessageComposer destination={destination} conversation={conversation} />
    </>
  );
}
