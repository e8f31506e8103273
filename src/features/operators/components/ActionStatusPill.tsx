import {StatusPill} from '@shared/components/StatusPill';

import {
  getActionStatus,
  STATUS_APPEARANCES,
  type ActionStatusFields,
} from '../services/actionStatus';

interface ActionStatusPillProps {
  action: ActionStatusFields;
}

export function ActionStatusPill({action}: ActionStatusPillProps) {
  const {label, tone} = STATUS_APPEARANCES[getActionStatus(action)];

  return <StatusPill label={label} tone={tone} />;
}
