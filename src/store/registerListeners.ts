import {registerAuthListeners} from '@features/auth';
import {registerOutboxListeners} from '@features/outbox';

import {registerConnectionListeners} from './connectionListeners';
import type {StartListening} from './types';

export function registerListeners(startListening: StartListening): void {
  registerAuthListeners(startListening);
  registerConnectionListeners(startListening);
  registerOutboxListeners(startListening);
}
