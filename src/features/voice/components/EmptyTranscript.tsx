import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectCloseNotice} from '../services/notices';
import {selectStatus} from '../state/voiceSlice';

const EXAMPLE_REQUESTS = ['What’s stuck?', 'What needs me?', 'Give me today’s summary'];

export function EmptyTranscript() {
  const status = useAppSelector(selectStatus);
  const notice = useAppSelector(selectCloseNotice);

  if (status === 'failed') {
    return (
      <EmptyListNotice icon={CircleAlert} tone="danger" title="Can’t use voice" message={notice} />
    );
  }
  if (status === 'ended') {
    return <EmptyListNotice icon={PhoneOff} title={notice} message="There was nothing to save." />;
  }
  return (
    <View style={styles.examples}>
      <AppText variant="captionStrong" tone="neutral">
        Try saying
      </AppText>
      {EXAMPLE_REQUESTS.map(request => (
        <AppText key={request} variant="transcript" style={styles.request}>
          {`“${request}”`}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
  request: {textAlign: 'center'},
});
