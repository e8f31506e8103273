import {useState} from 'react';

import {matchesQuery} from '@shared/utils/text';

import {describeMember} from '../services/memberLabels';
import type {Member} from '../state/directorySlice';
import {useSelectableMembers} from './useSelectableMembers';

export const MAX_RECIPIENT_COUNT = 8;

export function useRecipientSelection() {
  const {members, ...directory} = useSelectableMembers();
  const [query, setQuery] = useState('');
  const [recipients, setRecipients] = useState<Member[]>([]);

  const isSelected = (member: Member) => recipients.some(({id}) => id === member.id);

  function toggleRecipient(member: Member) {
    setRecipients(
      isSelected(member) ? recipients.filter(({id}) => id !== member.id) : [...recipients, member],
    );
    setQuery('');
  }

  return {
    ...directory,
    candidates: members.filter(member =>
      matchesQuery(`${member.name} ${describeMember(member)}`, query),
    ),
    query,
    setQuery,
    recipients,
    isAtLimit: recipients.length >= MAX_RECIPIENT_COUNT,
    isSelected,
    toggleRecipient,
  };
}
