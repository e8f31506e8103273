import {registerAuthListeners} from '@features/auth';
import {registerConversationListeners} from '@features/conversations';
import {registerFileListeners} from '@features/files';
import {registerLoadListeners} from '@features/loads';
import {registerMessageListeners} from '@features/messages';
import {registerApprovalListeners} from '@features/operators';
import {registerOutboxListeners} from '@features/outbox';

import {registerConnectionListeners} from './connectionListeners';
import type {StartListening} from './types';

export function registerListeners(startListening: StartListening): void {
  registerApprovalListeners(startListening);
  registerAuthListeners(startListening);
  registerConnectionListeners(startListening);
  registerConversationListeners(startListening);
  registerFileListeners(startListening);
  registerLoadListeners(startListening);
  registerMessageListeners(startListening);
  registerOutboxListeners(startListening);
}
