import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';

import {Button} from '@shared/components/Button';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectCloseNotice} from '../services/notices';
import {selectStatus} from '../state/voiceSlice';

interface ClosedSessionActionsProps {
  onRestart: () => void;
  onDone: () => void;
}

export function ClosedSessionActions({onRestart, onDone}: ClosedSessionActionsProps) {
  const isFailed = useAppSelector(selectStatus) === 'failed';
  const notice = useAppSelector(selectCloseNotice);
  const hasTranscript = useAppSelector(state => state.voice.entries.length > 0);

  return (
    <>
      {hasTranscript && (
        <NoticeBanner
          isRounded
          icon={isFailed ? CircleAlert : Info}
          tone={isFailed ? 'danger' : 'info'}
          title={notice}
          message="The transcript is saved in your conversation."
        />
      )}
      <Button icon={Mic} label={isFailed ? 'Try again' : 'Start again'} onPress={onRestart} />
      <Button label="Open conversation" variant="secondary" onPress={onDone} />
    </>
  );
}
