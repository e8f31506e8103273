import {StatusPill} from '@shared/components/StatusPill';

import {
  getActionStatus,
  STATUS_APPEARANCES,
  type ActionStatusFields,
} from '../services/actionStatus';

interface ActionStatusPillProps {
  action: ActionStatusFields;
  /** Limits the label to one word. */
  isCompact?: boolean;
}

export function ActionStatusPill({action, isCompact}: ActionStatusPillProps) {
  const status = getActionStatus(action);
  const {label, tone} = STATUS_APPEARANCES[status];

  return (
    <StatusPill label={isCompact && status === 'needs_approval' ? 'Waiting' : label} tone={tone} />
  );
}
