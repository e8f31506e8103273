import {StackActions, useNavigation} from '@react-navigation/native';

import type {MessageLocation} from '@core/api/generated';

/** Returns a function that opens a message in its thread or conversation. */
export function useOpenMessage() {
  const navigation = useNavigation();

  return ({conversationId, parentId, messageId}: MessageLocation) =>
    navigation.dispatch(
      parentId
        ? StackActions.push('Thread', {conversationId, parentId, messageId})
        : StackActions.push('Conversation', {conversationId, messageId}),
    );
}
