import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import {useUpdateChannelMutation, type Conversation} from '@core/api/generated';
import {BottomSheet} from '@shared/components/BottomSheet';
import {Button} from '@shared/components/Button';
import {TextField} from '@shared/components/TextField';
import {SPACING} from '@shared/constants/theme';
import {useToast} from '@shared/hooks/useToast';
import type {CloseSheet} from '@shared/types/overlays';

import {normalizeChannelName, validateChannelName} from '../services/channelRules';

interface RenameChannelSheetProps {
  channel: Conversation;
  onClose: () => void;
}

export function RenameChannelSheet({channel, onClose}: RenameChannelSheetProps) {
  const showToast = useToast();
  const [name, setName] = useState(channel.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [updateChannel, {isLoading}] = useUpdateChannelMutation();

  function handleChangeText(text: string) {
    setName(text);
    setErrorMessage(undefined);
  }

  async function saveName(closeSheet: CloseSheet) {
    const nameError = validateChannelName(name);
    setErrorMessage(nameError);
    if (nameError) {
      return;
    }
    const {error} = await updateChannel({
      conversationId: channel.id,
      channelUpdateRequest: {name: normalizeChannelName(name)},
    });
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      closeSheet(() => showToast('Channel renamed'));
    }
  }

  return (
    <BottomSheet title="Rename channel" onClose={onClose}>
      {closeSheet => (
        <View style={styles.form}>
          <TextField
            label="Name"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            value={name}
            error={errorMessage}
            onChangeText={handleChangeText}
            onSubmitEditing={() => saveName(closeSheet)}
          />
          <Button label="Save" isBusy={isLoading} onPress={() => saveName(closeSheet)} />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.lg, paddingHorizontal: SPACING.lg},
});
