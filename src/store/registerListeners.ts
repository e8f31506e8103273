import {registerAuthListeners} from '@features/auth';
import {registerConversationListeners} from '@features/conversations';
import {registerMessageListeners} from '@features/messages';
import {registerOutboxListeners} from '@features/outbox';

import {registerConnectionListeners} from './connectionListeners';
import type {StartListening} from './types';

export function registerListeners(startListening: StartListening): void {
  registerAuthListeners(startListening);
  registerConnectionListeners(startListening);
  registerConversationListeners(startListening);
  registerMessageListeners(startListening);
  registerOutboxListeners(startListening);
}
