import type {LucideIcon} from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type {OperatorDomain} from '@core/api/generated';
import {Avatar} from '@shared/components/Avatar';
import {IconTile} from '@shared/components/IconTile';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectMember, selectMemberName} from '../state/directorySlice';

export const OPERATOR_ICONS: Record<OperatorDomain, LucideIcon> = {
  command: Sparkles,
  billing: ReceiptText,
  payables: Scale,
  collections: HandCoins,
};

interface MemberAvatarProps {
  memberId: string;
  size?: number;
}

/** Draws a person's initials or an operator's tile. */
export function MemberAvatar({memberId, size}: MemberAvatarProps) {
  const member = useAppSelector(state => selectMember(state, memberId));
  const name = useAppSelector(state => selectMemberName(state, memberId));

  return member?.kind === 'operator' ? (
    <IconTile icon={OPERATOR_ICONS[member.domain]} tone="operator" size={size} />
  ) : (
    <Avatar id={memberId} name={name} size={size} />
  );
}
