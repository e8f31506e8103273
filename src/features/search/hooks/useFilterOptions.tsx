import {skipToken} from '@reduxjs/toolkit/query';
import Building from 'lucide-react-native/icons/building';
import {shallowEqual} from 'react-redux';

import {getErrorMessage} from '@core/api/errorMessages';
import {useListCustomersQuery, useListSearchSuggestionsQuery} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {
  ChannelIcon,
  ConversationIcon,
  describeMember,
  MemberAvatar,
  selectActiveUsers,
  selectConversationTitle,
  selectEnabledOperators,
  selectJoinedConversations,
  useRequestQuery,
} from '@features/conversations';
import {useLoadOptions} from '@features/loads';
import {IconTile} from '@shared/components/IconTile';
import type {SelectionSource} from '@shared/components/SelectionList';
import {useAppSelector} from '@shared/hooks/useAppStore';
import type {SelectionOption} from '@shared/types/overlays';
import {matchesQuery} from '@shared/utils/text';

import {listFixedFilters} from '../services/fixedFilters';
import type {FilterName, PickedFilter} from '../types';

interface FilterOptionSource extends SelectionSource {
  options: (SelectionOption & {filter: PickedFilter})[];
}

function usePersonOptions(query: string): SelectionSource {
  const userId = useCurrentUser().id;
  const members = [...useAppSelector(selectActiveUsers), ...useAppSelector(selectEnabledOperators)];
  const options = members
    .filter(({id, name}) => matchesQuery(id === userId ? `${name} me` : name, query))
    .sort((first, second) => Number(second.id === userId) - Number(first.id === userId))
    .map(member => ({
      id: member.id,
      title: member.name,
      subtitle: member.id === userId ? 'You' : describeMember(member),
      leading: <MemberAvatar memberId={member.id} />,
    }));

  return {options};
}

/** Lists the user's conversations, then the server's matches among the other public channels. */
function useConversationOptions(query: string, isEnabled: boolean): SelectionSource {
  const conversations = useAppSelector(selectJoinedConversations);
  const titles = useAppSelector(
    state => conversations.map(conversation => selectConversationTitle(state, conversation)),
    shallowEqual,
  );
  const q = useRequestQuery(query);
  const {data} = useListSearchSuggestionsQuery(isEnabled && q ? {q} : skipToken);
  const joinedIds = new Set(conversations.map(({id}) => id));
  const otherChannels = data?.channels.filter(({id}) => !joinedIds.has(id)) ?? [];
  const options = [
    ...conversations.map((conversation, index) => ({
      id: conversation.id,
      title: titles[index],
      leading: <ConversationIcon conversation={conversation} />,
    })),
    ...otherChannels.map(channel => ({
      id: channel.id,
      title: channel.name,
      leading: <ChannelIcon channel={channel} />,
    })),
  ];

  return {options: options.filter(({title}) => matchesQuery(title, query))};
}

function useCustomerOptions(query: string, isEnabled: boolean): SelectionSource {
  const name = useRequestQuery(query);
  const {data, error, isFetching, refetch} = useListCustomersQuery(isEnabled ? {name} : skipToken);
  const customers = data && !error ? data.items : [];

  return {
    options: customers.map(customer => ({
      id: customer.id,
      title: customer.name,
      leading: <IconTile icon={Building} />,
    })),
    isLoading: isFetching,
    errorMessage: error && getErrorMessage(error),
    onRetry: refetch,
  };
}

/** Lists the values of a filter that match `typedValue`, for its picker and its suggestions. */
export function useFilterOptions(
  name: FilterName | 'date',
  typedValue: string,
): FilterOptionSource {
  const query = typedValue.trim().replace(/^[#@]/, '');
  const recordSources = {
    from: usePersonOptions(query),
    in: useConversationOptions(query, name === 'in'),
    load: useLoadOptions(name === 'load' ? query : ''),
    customer: useCustomerOptions(query, name === 'customer'),
  };

  if (name === 'from' || name === 'in' || name === 'load' || name === 'customer') {
    const options = recordSources[name].options.map(option => ({
      ...option,
      filter: {name, value: option.id, label: option.title},
    }));
    return {...recordSources[name], options};
  }
  return {
    options: listFixedFilters(name, query).map(filter => ({
      id: filter.label,
      title: filter.label,
      filter,
    })),
  };
}
