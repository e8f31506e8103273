import type {RootScreenProps} from '@navigation/types';
import {Screen} from '@shared/components/Screen';

import {ClosedSessionActions} from '../components/ClosedSessionActions';
import {NoiseBanner} from '../components/NoiseBanner';
import {PermissionExplanation} from '../components/PermissionExplanation';
import {Transcript} from '../components/Transcript';
import {VoiceControls} from '../components/VoiceControls';
import {VoiceHeader} from '../components/VoiceHeader';
import {useVoiceSession} from '../hooks/useVoiceSession';

export function VoiceScreen({route, navigation}: RootScreenProps<'Voice'>) {
  const {conversationId} = route.params;
  const {status, permission, requestPermission, restartSession, openConversation} =
    useVoiceSession(conversationId);

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <PermissionExplanation
        isBlocked={permission === 'blocked'}
        onRequest={requestPermission}
        onType={openConversation}
        onBack={navigation.goBack}
      />
    );
  }

  const isClosed = status === 'ended' || status === 'failed';
  return (
    <Screen
      header={<VoiceHeader />}
      footer={
        isClosed && <ClosedSessionActions onRestart={restartSession} onDone={openConversation} />
      }>
      {!isClosed && <NoiseBanner />}
      <Transcript conversationId={conversationId} isClosed={isClosed} />
      {!isClosed && <VoiceControls onEnd={openConversation} />}
    </Screen>
  );
}
