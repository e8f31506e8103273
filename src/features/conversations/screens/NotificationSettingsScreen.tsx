import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Siren from 'lucide-react-native/icons/siren';
import {View} from 'react-native';

import {useSetNotifyPrefMutation, type NotifyLevel} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {OfflineBanner} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {IconTile} from '@shared/components/IconTile';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {RadioRow} from '@shared/components/RadioRow';
import {RowGroup} from '@shared/components/RowGroup';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {SectionLabel} from '@shared/components/SectionLabel';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {ConversationFallbackScreen} from '../components/ConversationFallbackScreen';
import {useConversation} from '../hooks/useConversation';
import {selectConversationTitle} from '../state/labelSelectors';

const LEVEL_OPTIONS = [
  {
    level: 'all',
    icon: Bell,
    title: 'All messages',
    subtitle: 'Including replies in your threads',
  },
  {
    level: 'mentions',
    icon: AtSign,
    title: 'Mentions only',
    subtitle: 'Only when someone @mentions you',
  },
  {
    level: 'muted',
    icon: BellOff,
    title: 'Muted',
    subtitle: 'Mentions still show a badge',
  },
] as const;

export function NotificationSettingsScreen({
  navigation,
  route,
}: RootScreenProps<'NotificationSettings'>) {
  const {conversationId} = route.params;
  const {conversation, error, refetch} = useConversation(conversationId);
  const title = useAppSelector(
    state => conversation && selectConversationTitle(state, conversation),
  );
  const [setNotifyPref, {isLoading: isSaving, originalArgs}] = useSetNotifyPrefMutation();
  const reportOutcome = useRequestFeedback();

  if (!conversation) {
    return <ConversationFallbackScreen title="Notifications" error={error} onRetry={refetch} />;
  }
  const selectedLevel = isSaving ? originalArgs?.notifyPrefRequest.level : conversation.notifyLevel;

  function saveLevel(level: NotifyLevel) {
    if (level !== selectedLevel) {
      reportOutcome(setNotifyPref({conversationId, notifyPrefRequest: {level}}), 'Saved');
    }
  }

  return (
    <ScrollScreen
      header={
        <>
          <StackHeader title="Notifications" subtitle={title} onBack={navigation.goBack} />
          <OfflineBanner message="Reconnect to change this." />
        </>
      }>
      <SectionLabel title="Notify me about" />
      <View role="radiogroup" aria-label="Notify me about">
        <RowGroup>
          {LEVEL_OPTIONS.map(({level, icon, ...texts}) => (
            <RadioRow
              key={level}
              {...texts}
              titleVariant="bodyStrong"
              leading={<IconTile icon={icon} tone={level === selectedLevel ? 'info' : 'neutral'} />}
              isSelected={level === selectedLevel}
              onPress={() => saveLevel(level)}
            />
          ))}
        </RowGroup>
      </View>
      <NoticeBanner
        icon={Siren}
        isRounded
        title="Escalations always alert you,"
        message="even when this conversation is muted."
      />
    </ScrollScreen>
  );
}
