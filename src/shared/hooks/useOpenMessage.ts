import {useNavigation} from '@react-navigation/native';

interface MessageLocation {
  conversationId: string;
  parentId: string | null;
  messageId: string;
}

/** Returns a function that opens a message in its conversation or thread. */
export function useOpenMessage() {
  const navigation = useNavigation();

  return function openMessage({conversationId, parentId, messageId}: MessageLocation): void {
    if (parentId) {
      navigation.navigate('Thread', {conversationId, parentId, messageId});
    } else {
      navigation.navigate('Conversation', {conversationId, messageId});
    }
  };
}
