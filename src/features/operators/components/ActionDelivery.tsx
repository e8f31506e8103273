import {useNavigation} from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {View} from 'react-native';

import type {ActionAttachment, ActionCard} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {RowPressable} from '@shared/components/RowPressable';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

interface ActionDeliveryProps {
  card: ActionCard;
}

/** The recipient, exact text and attachments of what an action sends. Nothing is truncated. */
export function ActionDelivery({card: {recipient, text, attachments}}: ActionDeliveryProps) {
  const styles = useStyles();

  if (recipient === null && text === null && attachments.length === 0) {
    return null;
  }
  return (
    <View style={styles.frame}>
      {recipient !== null && (
        <AppText variant="caption" tone="neutral" style={styles.section}>
          To <AppText variant="captionStrong">{recipient}</AppText>
        </AppText>
      )}
      {text !== null && <AppText style={styles.section}>{text}</AppText>}
      {attachments.map((attachment, index) => (
        <View key={index} style={styles.attachment}>
          <AttachmentRow {...attachment} />
        </View>
      ))}
    </View>
  );
}

function AttachmentRow({name, fileId}: ActionAttachment) {
  const styles = useStyles();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const tone = fileId ? 'info' : 'neutral';
  const content = (
    <View style={styles.attachmentContent}>
      <Paperclip size={16} color={tones[tone].foreground} />
      <AppText variant="captionStrong" tone={tone} style={styles.attachmentName}>
        {name}
      </AppText>
    </View>
  );

  return fileId ? (
    <RowPressable role="button" onPress={() => navigation.navigate('FileViewer', {fileId})}>
      {content}
    </RowPressable>
  ) : (
    content
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {gap: 1, borderRadius: RADIUS.tile, overflow: 'hidden'},
  section: {paddingHorizontal: SPACING.md, paddingVertical: 10, backgroundColor: colors.page},
  attachment: {backgroundColor: colors.page},
  attachmentContent: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  attachmentName: {flex: 1},
}));
