import Container from 'lucide-react-native/icons/container';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {StyleSheet, View} from 'react-native';

import type {SearchResult, SearchSource} from '@core/api/generated';
import {MemberAvatar} from '@features/conversations';
import {AppText} from '@shared/components/AppText';
import {StatusPill} from '@shared/components/StatusPill';
import {SPACING} from '@shared/constants/theme';
import {formatCount} from '@shared/utils/numbers';
import {formatListTime} from '@shared/utils/time';

import {describeLocation} from '../../services/resultLabels';
import {HighlightSpans} from './HighlightSpans';
import {ResultHeading} from './ResultHeading';

const MAX_SNIPPET_LINES = 10;

interface MessageResultProps {
  result: SearchResult;
  source: SearchSource;
}

export function MessageResult({result, source}: MessageResultProps) {
  const {title, snippet, occurredAt, loadReference} = result;
  const {parentId, replyCount} = source;
  const showsLoad = loadReference !== null && loadReference !== source.conversationName;

  return (
    <>
      <ResultHeading
        leading={<MemberAvatar memberId={source.authorId} />}
        title={title}
        subtitle={describeLocation(source)}
        trailing={
          <AppText variant="caption" tone="neutral">
            {formatListTime(occurredAt)}
          </AppText>
        }
      />
      {snippet?.text ? (
        <AppText aria-label={snippet.text} numberOfLines={MAX_SNIPPET_LINES}>
          <HighlightSpans content={snippet} />
        </AppText>
      ) : (
        <AppText tone="neutral">Sent a file</AppText>
      )}
      {(parentId !== null || replyCount > 0 || showsLoad) && (
        <View style={styles.pills}>
          {parentId !== null && <StatusPill icon={CornerDownRight} label="Thread reply" />}
          {replyCount > 0 && (
            <StatusPill icon={MessagesSquare} label={formatCount(replyCount, 'reply', 'replies')} />
          )}
          {showsLoad && <StatusPill icon={Container} label={loadReference} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
});
