import type {Role} from '@core/api/generated';

const ROLE_LABELS: Record<Role, string> = {
  admin: 'Admin',
  billing: 'Billing',
  customer_service: 'Customer service',
  dispatcher: 'Dispatcher',
  driver: 'Driver',
};

export function getRoleLabel(role: Role): string {
  return ROLE_LABELS[role];
}
