import {useNavigation} from '@react-navigation/native';
import Reply from 'lucide-react-native/icons/reply';
import {View, type AccessibilityProps} from 'react-native';

import type {CustomerEmail, Message} from '@core/api/generated';
import {ALERT_APPEARANCES} from '@features/alerts';
import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';

import {useMessageActions} from '../../hooks/useMessageActions';
import {MessageCard} from './MessageCard';

const MAX_PREVIEW_LENGTH = 400;

interface CustomerReplyCardProps {
  message: Message;
  email: CustomerEmail;
  accessibilityProps: AccessibilityProps;
}

/** A customer's text is plain: it has no links, mentions or load references. */
export function CustomerReplyCard({message, email, accessibilityProps}: CustomerReplyCardProps) {
  const navigation = useNavigation();
  const {isReadOnly} = useMessageActions();
  const canAnswer = useCurrentUser().role !== 'driver' && !isReadOnly;
  const params = {conversationId: message.conversationId, messageId: message.id};
  const preview = Array.from(message.body).slice(0, MAX_PREVIEW_LENGTH).join('');
  const isShortened = preview !== message.body;

  return (
    <MessageCard {...ALERT_APPEARANCES.customer_reply} title="Customer email">
      <View>
        {email.subject ? <AppText variant="bodyStrong">{email.subject}</AppText> : null}
        <AppText variant="caption" tone="neutral">{`From ${email.address}`}</AppText>
      </View>
      <AppText {...accessibilityProps} variant="message">
        {isShortened ? `${preview.replace(/[\s.,]+$/, '')}…` : preview}
      </AppText>
      {isShortened && (
        <Button
          label="Read the whole email"
          variant="link"
          onPress={() => navigation.navigate('CustomerEmail', params)}
        />
      )}
      {canAnswer && (
        <Button
          label="Answer by email"
          icon={Reply}
          variant="tinted"
          onPress={() => navigation.navigate('EmailAnswer', params)}
        />
      )}
    </MessageCard>
  );
}
