import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type {ReactNode} from 'react';

import {useRetryEmailAnswerMutation, type Message} from '@core/api/generated';
import {useRequestFeedback} from '@core/api/useRequestFeedback';
import {useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';

import {MessageCard} from './MessageCard';

const HEADERS = {
  sending: {icon: Mail, tone: 'info', title: 'Sending email…'},
  sent: {icon: MailCheck, tone: 'info', title: 'Emailed to the customer'},
  failed: {icon: MailWarning, tone: 'danger', title: 'Email not sent'},
  unconfirmed: {icon: MailWarning, tone: 'warning', title: 'Email may not have been sent'},
} as const;

interface EmailAnswerCardProps {
  message: Message;
  state: keyof typeof HEADERS;
  address: string;
  /** The answer's text. */
  children: ReactNode;
}

export function EmailAnswerCard({message, state, address, children}: EmailAnswerCardProps) {
  const isOwn = useCurrentUser().id === message.authorId;
  const [retryAnswer, {isLoading}] = useRetryEmailAnswerMutation();
  const reportOutcome = useRequestFeedback();

  return (
    <MessageCard {...HEADERS[state]}>
      <AppText variant="caption" tone="neutral">{`To ${address}`}</AppText>
      {children}
      {isOwn && (state === 'failed' || state === 'unconfirmed') && (
        <Button
          label="Send again"
          variant="tinted"
          isBusy={isLoading}
          onPress={() => reportOutcome(retryAnswer({messageId: message.id}))}
        />
      )}
    </MessageCard>
  );
}
