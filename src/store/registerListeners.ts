import {registerAuthListeners} from '@features/auth';
import {registerConversationListeners} from '@features/conversations';
import {registerOutboxListeners} from '@features/outbox';

import {registerConnectionListeners} from './connectionListeners';
import type {StartListening} from './types';

export function registerListeners(startListening: StartListening): void {
  registerAuthListeners(startListening);
  registerConnectionListeners(startListening);
  registerConversationListeners(startListening);
  registerOutboxListeners(startListening);
}
