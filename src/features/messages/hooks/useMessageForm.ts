import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {RootStackParamList} from '@navigation/types';
import {useDiscardConfirmation} from '@shared/hooks/useDiscardConfirmation';

type ListScreenName = 'Conversation' | 'Thread';

interface ListRoute {
  name: ListScreenName;
  params: RootStackParamList[ListScreenName];
}

/** The state of a screen that writes one message. `showResult` leaves it for the message's list. */
export function useMessageForm(initialText: string, discardTitle: string) {
  const navigation = useNavigation();
  const [text, setText] = useState(initialText);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);
  const [resultRoute, showResult] = useState<ListRoute | null>(null);

  useDiscardConfirmation(!resultRoute && text.trim() !== initialText.trim(), discardTitle);

  // Navigates after the render that turns the confirmation off.
  useEffect(() => {
    if (!resultRoute) {
      return;
    }
    const {name, params} = resultRoute;
    const isListBelow = navigation.getState()?.routes.at(-2)?.name === name;
    navigation.dispatch(isListBelow ? StackActions.pop() : StackActions.replace(name, params));
  }, [navigation, resultRoute]);

  function changeText(nextText: string) {
    setText(nextText);
    setErrorCode(null);
  }

  return {text, changeText, errorCode, setErrorCode, isSubmitted: resultRoute !== null, showResult};
}
