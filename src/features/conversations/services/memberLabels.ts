import type {Role} from '@core/api/generated';

import type {Member} from '../state/directorySlice';

export const ROLE_LABELS: Record<Role, string> = {
  dispatcher: 'Dispatcher',
  driver: 'Driver',
  billing: 'Billing',
  customer_service: 'Customer service',
  admin: 'Admin',
};

export function describeMember(member: Member): string {
  if (member.kind === 'operator') {
    return member.isActive ? 'AI operator' : 'AI operator · Turned off';
  }
  return member.isActive ? ROLE_LABELS[member.role] : 'No longer active';
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0];
}
