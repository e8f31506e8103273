import {registerAlertListeners} from '@features/alerts';
import {registerAuthListeners} from '@features/auth';
import {registerConversationListeners} from '@features/conversations';
import {registerFileListeners} from '@features/files';
import {registerHomeListeners} from '@features/home';
import {registerLoadListeners} from '@features/loads';
import {registerMessageListeners} from '@features/messages';
import {registerApprovalListeners} from '@features/operators';
import {registerOutboxListeners} from '@features/outbox';
import {registerVoiceListeners} from '@features/voice';

import {registerConnectionListeners} from './connectionListeners';
import type {StartListening} from './types';

export function registerListeners(startListening: StartListening): void {
  registerApprovalListeners(startListening);
  registerAlertListeners(startListening);
  registerAuthListeners(startListening);
  registerConnectionListeners(startListening);
  registerConversationListeners(startListening);
  registerFileListeners(startListening);
  registerHomeListeners(startListening);
  registerLoadListeners(startListening);
  registerMessageListeners(startListening);
  registerOutboxListeners(startListening);
  registerVoiceListeners(startListening);
}
