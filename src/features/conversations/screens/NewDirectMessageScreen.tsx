import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';

import {BottomActionBar} from '@shared/components/BottomActionBar';
import {Button} from '@shared/components/Button';
import {CheckboxRow} from '@shared/components/CheckboxRow';
import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {KeyboardAvoidingScreen} from '@shared/components/KeyboardAvoidingScreen';
import {ListFallback} from '@shared/components/ListFallback';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {SectionedCardList} from '@shared/components/SectionedCardList';

import {MemberAvatar} from '../components/MemberAvatar';
import {SearchHeader} from '../components/SearchHeader';
import {useOpenDirectMessage} from '../hooks/useOpenDirectMessage';
import {MAX_RECIPIENT_COUNT, useRecipientSelection} from '../hooks/useRecipientSelection';
import {describeMember} from '../services/memberLabels';

const LIMIT_MESSAGE = `A message can include ${MAX_RECIPIENT_COUNT} others. For more, use a channel.`;

export function NewDirectMessageScreen() {
  const {recipients, toggleRecipient, isSelected, isAtLimit, ...list} = useRecipientSelection();
  const {openDirectMessage, isOpening} = useOpenDirectMessage();
  const recipientIds = recipients.map(({id}) => id);

  return (
    <KeyboardAvoidingScreen
      header={
        <SearchHeader
          title="New message"
          searchLabel="Search people and operators"
          query={list.query}
          onQueryChange={list.setQuery}>
          {isAtLimit && <NoticeBanner icon={Info} tone="info" message={LIMIT_MESSAGE} />}
        </SearchHeader>
      }>
      <SectionedCardList
        items={list.candidates}
        getSectionTitle={({kind}) => (kind === 'user' ? 'People' : 'AI operators')}
        renderRow={member => (
          <CheckboxRow
            title={member.name}
            subtitle={describeMember(member)}
            maxLines={1}
            leading={<MemberAvatar memberId={member.id} />}
            isChecked={isSelected(member)}
            isDisabled={isAtLimit && !isSelected(member)}
            onChange={() => toggleRecipient(member)}
          />
        )}
        ListEmptyComponent={
          <ListFallback
            isLoading={list.isLoading}
            errorMessage={list.errorMessage}
            onRetry={list.refetch}>
            <EmptyListNotice
              icon={SearchX}
              title="Nobody matches"
              message="Try another name, or a role such as “driver”."
            />
          </ListFallback>
        }
        onRefresh={list.refetch}
      />
      <BottomActionBar>
        {recipients.length > 0 && (
          <ChipRow label="Recipients" isFullBleed>
            {recipients.map(member => (
              <Chip
                key={member.id}
                label={member.name}
                isSelected
                trailingIcon={X}
                onPress={() => toggleRecipient(member)}
              />
            ))}
          </ChipRow>
        )}
        <Button
          label="Start conversation"
          isDisabled={recipients.length === 0}
          isBusy={isOpening}
          onPress={() => openDirectMessage(recipientIds, {shouldReplace: true})}
        />
      </BottomActionBar>
    </KeyboardAvoidingScreen>
  );
}
