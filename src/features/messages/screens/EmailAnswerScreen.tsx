import Send from 'lucide-react-native/icons/send';

import {ALERT_APPEARANCES} from '@features/alerts';
import {OfflineBanner} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {Card} from '@shared/components/Card';
import {FormScreen} from '@shared/components/FormScreen';
import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';
import {StackHeader} from '@shared/components/StackHeader';
import {TextField} from '@shared/components/TextField';

import {useEmailAnswerForm} from '../hooks/useEmailAnswerForm';

export function EmailAnswerScreen({navigation, route}: RootScreenProps<'EmailAnswer'>) {
  const {reply, ...form} = useEmailAnswerForm(route.params);
  const email = reply?.email;

  return (
    <FormScreen
      header={
        <>
          <StackHeader title="Answer by email" onBack={navigation.goBack} />
          <OfflineBanner message="Reconnect to send this email." />
        </>
      }
      footer={
        <Button label="Send email" icon={Send} isBusy={form.isSending} onPress={form.submitForm} />
      }>
      <SectionLabel title="To" />
      <RowGroup>
        <ListRow
          title={email?.customerName}
          subtitle={email?.address}
          maxLines={0}
          leading={<IconTile {...ALERT_APPEARANCES.customer_reply} />}
        />
      </RowGroup>
      <TextField
        label="Your answer"
        placeholder="Your name and company are added at the end."
        multiline
        autoFocus
        value={form.body}
        error={form.errorMessage}
        onChangeText={form.setBody}
      />
      <SectionLabel title="They wrote" />
      <Card>
        {email?.subject ? <AppText variant="bodyStrong">{email.subject}</AppText> : null}
        <AppText tone="neutral">{reply?.body}</AppText>
      </Card>
    </FormScreen>
  );
}
