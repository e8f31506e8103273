import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import Siren from 'lucide-react-native/icons/siren';
import {StyleSheet, View} from 'react-native';

import {OfflineBanner} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {Button} from '@shared/components/Button';
import {Chip} from '@shared/components/Chip';
import {FormScreen} from '@shared/components/FormScreen';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {StackHeader} from '@shared/components/StackHeader';
import {TextField} from '@shared/components/TextField';
import {SPACING} from '@shared/constants/theme';

import {AssigneeField} from '../components/AssigneeField';
import {useEscalationForm} from '../hooks/useEscalationForm';

const COMMON_REASONS = [
  'Turned away at the gate',
  'No chassis',
  'Breakdown',
  'Accident',
  'Running late',
  'Receiver won’t unload',
];

const PUBLIC_NOTICE = {
  icon: BellRing,
  message: 'Admins are alerted if nobody takes it in 15 minutes.',
};

const PRIVATE_NOTICE = {
  icon: Lock,
  title: 'This stays private.',
  message: 'Only the people in this conversation are alerted.',
};

export function EscalateScreen({navigation, route}: RootScreenProps<'Escalate'>) {
  const form = useEscalationForm(route.params);
  const recipients = form.assigneeId ? 'this person' : 'every dispatcher';
  const notice = form.privateMemberIds
    ? PRIVATE_NOTICE
    : {...PUBLIC_NOTICE, title: `Alerts ${recipients} and the channel, even if it’s muted.`};

  return (
    <FormScreen
      header={
        <>
          <StackHeader title="Escalate" subtitle={form.subject} onBack={navigation.goBack} />
          <OfflineBanner message="This sends when you’re back. If it can’t wait, call." />
        </>
      }
      footer={
        <Button
          label="Send escalation"
          icon={Siren}
          variant="dangerFilled"
          isBusy={form.isSubmitted}
          onPress={form.submitForm}
        />
      }>
      <TextField
        label="What’s wrong?"
        placeholder="What happened, and what do you need?"
        multiline
        value={form.reason}
        error={form.reasonError}
        onChangeText={form.setReason}
      />
      {form.reason.trim() === '' && (
        <View role="group" aria-label="Common problems" style={styles.reasons}>
          {COMMON_REASONS.map(reason => (
            <Chip key={reason} label={reason} onPress={() => form.setReason(reason)} />
          ))}
        </View>
      )}
      <AssigneeField
        assigneeId={form.assigneeId}
        memberIds={form.privateMemberIds}
        onChange={form.setAssigneeId}
      />
      <NoticeBanner {...notice} tone="info" isRounded />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  reasons: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
