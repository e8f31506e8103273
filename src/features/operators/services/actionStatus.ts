import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Loader from 'lucide-react-native/icons/loader';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type {OperatorAction} from '@core/api/generated';
import type {Tone} from '@shared/constants/theme';

export type ActionStatus = OperatorAction['result'] | 'rejected' | 'running';

export type ActionStatusFields = Pick<OperatorAction, 'result' | 'decision' | 'isRunning'>;

export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

export const STATUS_APPEARANCES: Record<ActionStatus, StatusAppearance> = {
  needs_approval: {label: 'Needs approval', tone: 'warning', icon: ShieldCheck},
  running: {label: 'Running', tone: 'info', icon: Loader},
  done: {label: 'Done', tone: 'success', icon: CircleCheck},
  failed: {label: 'Failed', tone: 'danger', icon: CircleAlert},
  rejected: {label: 'Rejected', tone: 'neutral', icon: Ban},
};

/** A running action keeps its previous `result`, and a rejected one has the result `failed`. */
export function getActionStatus({result, decision, isRunning}: ActionStatusFields): ActionStatus {
  if (isRunning) {
    return 'running';
  }
  return decision === 'rejected' ? 'rejected' : result;
}
