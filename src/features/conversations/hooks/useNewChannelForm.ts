import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorCode, getErrorMessage} from '@core/api/errorMessages';
import {useCreateConversationMutation, type Visibility} from '@core/api/generated';
import {useDiscardConfirmation} from '@shared/hooks/useDiscardConfirmation';
import type {SelectionOption} from '@shared/types/overlays';

import {normalizeChannelName, validateChannelName} from '../services/channelRules';
import type {LinkTargetType} from './useLinkOptions';

export interface ChannelLink extends SelectionOption {
  type: LinkTargetType;
}

interface FormValues {
  name: string;
  visibility: Visibility;
  link: ChannelLink | null;
  /** Excludes the user, whom the server adds. */
  memberIds: string[];
}

type FormErrors = Partial<Record<'name' | 'link' | 'members' | 'form', string>>;

const INITIAL_VALUES: FormValues = {name: '', visibility: 'public', link: null, memberIds: []};

const FIELDS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, keyof FormErrors>> = {
  channel_name_taken: 'name',
  invalid_character: 'name',
  load_channel_exists: 'link',
  unknown_link: 'link',
  unknown_member: 'members',
};

export function useNewChannelForm() {
  const navigation = useNavigation();
  const [values, setValues] = useState(INITIAL_VALUES);
  const [errors, setErrors] = useState<FormErrors>({});
  const [createConversation, {data: channel, isLoading}] = useCreateConversationMutation();
  const {name, visibility, link, memberIds} = values;
  const hasInput = name.trim() !== '' || link !== null || memberIds.length > 0;

  useDiscardConfirmation(hasInput && !channel, 'Discard this channel?');

  // An effect, so that the discard confirmation is already off when the screen is replaced.
  useEffect(() => {
    if (channel) {
      navigation.dispatch(StackActions.replace('Conversation', {conversationId: channel.id}));
    }
  }, [channel, navigation]);

  function updateValues(changes: Partial<FormValues>) {
    setValues(currentValues => ({...currentValues, ...changes}));
    setErrors({});
  }

  /** A link also names the channel, unless the user has typed a name. */
  function setLink(nextLink: ChannelLink | null) {
    const isNameTyped = name !== '' && name !== link?.title;
    updateValues({link: nextLink, name: isNameTyped ? name : (nextLink?.title ?? name)});
  }

  async function submitForm() {
    const nameError = validateChannelName(name);
    setErrors({name: nameError});
    if (nameError) {
      return;
    }
    const {error} = await createConversation({
      conversationCreateRequest: {
        kind: 'channel',
        name: normalizeChannelName(name),
        visibility,
        linkType: link?.type ?? 'none',
        linkId: link?.id ?? null,
        memberIds,
      },
    });
    if (error) {
      setErrors({[FIELDS_BY_ERROR_CODE[getErrorCode(error)] ?? 'form']: getErrorMessage(error)});
    }
  }

  return {values, errors, isSubmitting: isLoading, updateValues, setLink, submitForm};
}
