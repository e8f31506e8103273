import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {SearchChannel, SearchSuggestions} from '@core/api/generated';
import {getRoleLabel, useCurrentUser} from '@features/auth';
import {ChannelIcon, MemberAvatar, useOpenDirectMessage} from '@features/conversations';
import {ListRow} from '@shared/components/ListRow';
import {SectionLabel} from '@shared/components/SectionLabel';
import {SPACING} from '@shared/constants/theme';

import {foldForMatching, highlightTerms} from '../services/highlights';
import {HighlightSpans} from './results/HighlightSpans';
import {RowSection} from './RowSection';

/** Of channels, and of people. More rows would push the messages off the screen. */
const MAX_ROW_COUNT = 3;

interface NameMatchesProps {
  matches: SearchSuggestions;
  queryText: string;
  /** Adds the label of the messages that follow. */
  hasMessages: boolean;
  onOpen: () => void;
}

function describeChannel({archived, visibility}: SearchChannel): string {
  if (archived) {
    return 'Archived channel';
  }
  return visibility === 'private' ? 'Private channel' : 'Public channel';
}

export function NameMatches({
  matches: {channels, people},
  queryText,
  hasMessages,
  onOpen,
}: NameMatchesProps) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const {openDirectMessage, isOpening} = useOpenDirectMessage();
  const terms = foldForMatching(queryText).split(/[ "#@]/);
  const renderName = (name: string) => <HighlightSpans content={highlightTerms(name, terms)} />;

  function openChannel(conversationId: string) {
    onOpen();
    navigation.navigate('Conversation', {conversationId});
  }

  function openPerson(personId: string) {
    onOpen();
    if (personId === userId) {
      navigation.navigate('Profile');
    } else {
      openDirectMessage([personId]);
    }
  }

  if (channels.length + people.length === 0) {
    return null;
  }
  return (
    <>
      <RowSection title="Channels and people">
        {channels.slice(0, MAX_ROW_COUNT).map(channel => (
          <ListRow
            key={channel.id}
            label={`Open ${channel.name}`}
            title={renderName(channel.name)}
            subtitle={describeChannel(channel)}
            leading={<ChannelIcon channel={channel} />}
            hasChevron
            onPress={() => openChannel(channel.id)}
          />
        ))}
        {people.slice(0, MAX_ROW_COUNT).map(({id, name, role}) => (
          <ListRow
            key={id}
            label={id === userId ? `${name}, your profile` : `Message ${name}`}
            title={renderName(name)}
            subtitle={role ? getRoleLabel(role) : 'AI operator'}
            leading={<MemberAvatar memberId={id} />}
            hasChevron
            isDisabled={isOpening}
            onPress={() => openPerson(id)}
          />
        ))}
      </RowSection>
      {hasMessages && (
        <View style={styles.messagesLabel}>
          <SectionLabel title="Messages" isInList />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messagesLabel: {marginTop: -SPACING.sm},
});
