import {useNavigation} from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';

import {getErrorMessage} from '@core/api/errorMessages';
import {getOrCreateDirectMessage} from '@features/conversations';
import {IconButton} from '@shared/components/IconButton';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';

interface StartVoiceButtonProps {
  commandOperatorId: string;
}

export function StartVoiceButton({commandOperatorId}: StartVoiceButtonProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  async function openVoice() {
    try {
      const {id: conversationId} = await dispatch(getOrCreateDirectMessage([commandOperatorId]));
      // The microphone must not open if the user has left Home during the request.
      if (navigation.isFocused()) {
        navigation.navigate('Voice', {conversationId});
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return <IconButton icon={Mic} label="Start voice" variant="primary" onPress={openVoice} />;
}
