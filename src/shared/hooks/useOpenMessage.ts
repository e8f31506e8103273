import {StackActions, useNavigation} from '@react-navigation/native';

interface MessageLocation {
  conversationId: string;
  parentId: string | null;
  messageId: string;
}

/** Returns a function that opens a message in its conversation or thread. */
export function useOpenMessage() {
  const navigation = useNavigation();

  return function openMessage({conversationId, parentId, messageId}: MessageLocation): void {
    // `navigate` would reuse the current screen when that is another conversation or thread.
    const action = parentId
      ? StackActions.push('Thread', {conversationId, parentId, messageId})
      : StackActions.push('Conversation', {conversationId, messageId});
    // The second press of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };
}
