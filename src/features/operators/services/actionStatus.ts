import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Loader from 'lucide-react-native/icons/loader';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {OperatorAction} from '@core/api/generated';
import type {Tone} from '@shared/constants/theme';

/** Must equal `WITHDRAWN_REASON` in the server's `operators/erasure.py`. */
const WITHDRAWN_REASON = 'The request was deleted.';

export type ActionStatus = OperatorAction['result'] | 'rejected' | 'running' | 'withdrawn';

export type ActionStatusFields = Pick<
  OperatorAction,
  'result' | 'decision' | 'isRunning' | 'failureReason'
>;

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
  withdrawn: {label: 'Withdrawn', tone: 'neutral', icon: Undo2},
};

/** A running action keeps its previous `result`. A rejected or withdrawn one has `failed`. */
export function getActionStatus({
  result,
  decision,
  isRunning,
  failureReason,
}: ActionStatusFields): ActionStatus {
  if (isRunning) {
    return 'running';
  }
  if (decision === 'rejected') {
    return 'rejected';
  }
  return failureReason === WITHDRAWN_REASON ? 'withdrawn' : result;
}
