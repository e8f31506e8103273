import {getRoleLabel} from '@features/auth';

import type {Member} from '../state/directorySlice';

export function describeMember(member: Member): string {
  if (member.kind === 'operator') {
    return member.isActive ? 'AI operator' : 'AI operator · Turned off';
  }
  return member.isActive ? getRoleLabel(member.role) : 'No longer active';
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0];
}
