import {View} from 'react-native';

import type {FileRecord, SearchResult} from '@core/api/generated';
import {FileKindPill, StoredFileTile} from '@features/files';
import {AppText} from '@shared/components/AppText';
import {RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {describeOrigin} from '../../services/resultLabels';
import {HighlightSpans} from './HighlightSpans';
import {ResultHeading} from './ResultHeading';

interface FileResultProps {
  result: SearchResult;
  file: FileRecord;
}

export function FileResult({result, file}: FileResultProps) {
  const styles = useStyles();
  const {title, snippet, pageNumber} = result;
  const pagePrefix = pageNumber ? `Page ${pageNumber} · ` : '';

  return (
    <>
      <ResultHeading
        leading={<StoredFileTile file={file} />}
        title={title}
        subtitle={describeOrigin(result)}
        trailing={<FileKindPill kind={file.kind} />}
      />
      {snippet && (
        <View style={styles.snippet}>
          <AppText aria-label={pagePrefix + snippet.text} variant="caption">
            <AppText variant="caption" tone="neutral">
              {pagePrefix}
            </AppText>
            <HighlightSpans content={snippet} />
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  snippet: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.page,
  },
}));
