import type {LucideIcon} from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type {AlertKind, EscalationState} from '@core/api/generated';
import type {Tone} from '@shared/constants/theme';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const ESCALATION_APPEARANCES: Record<EscalationState, Appearance> = {
  open: {icon: Siren, tone: 'danger'},
  acknowledged: {icon: Siren, tone: 'warning'},
  resolved: {icon: CircleCheck, tone: 'success'},
};

export const ALERT_APPEARANCES: Record<AlertKind, Appearance> = {
  escalation: ESCALATION_APPEARANCES.open,
  customer_reply: {icon: Mail, tone: 'success'},
  mention: {icon: AtSign, tone: 'info'},
  load_at_risk: {icon: TriangleAlert, tone: 'warning'},
};

interface AlertFilter {
  kind?: AlertKind;
  label: string;
  emptyNotice: {title: string; message: string};
}

export const ALERT_FILTERS: AlertFilter[] = [
  {
    label: 'All',
    emptyNotice: {
      title: 'No alerts yet',
      message: 'Escalations, customer replies, loads at risk and mentions show up here.',
    },
  },
  {
    kind: 'escalation',
    label: 'Escalations',
    emptyNotice: {
      title: 'No escalations',
      message: 'To raise one, hold a message or tap the siren on a load.',
    },
  },
  {
    kind: 'customer_reply',
    label: 'Customers',
    emptyNotice: {
      title: 'No customer replies',
      message: 'Join a customer’s or a load’s channel to hear when they email.',
    },
  },
  {
    kind: 'mention',
    label: 'Mentions',
    emptyNotice: {title: 'No mentions', message: 'You’ll see it here when someone @mentions you.'},
  },
  {
    kind: 'load_at_risk',
    label: 'Loads',
    emptyNotice: {
      title: 'No load alerts',
      message: 'Join a load’s channel to hear when it’s stuck, at risk or near a deadline.',
    },
  },
];
