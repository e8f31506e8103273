import Eye from 'lucide-react-native/icons/eye';
import {StyleSheet} from 'react-native';

import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorMessage} from '@core/api/errorMessages';
import type {Conversation} from '@core/api/generated';
import {useCurrentOrg} from '@features/auth';
import {selectEnabledOperators} from '@features/conversations';
import {describePublicAudience, isFinancialKind} from '@features/files';
import {getBodyLength, MAX_BODY_LENGTH, type Draft} from '@features/outbox';
import {AppText} from '@shared/components/AppText';
import {FieldError} from '@shared/components/FieldError';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatCount} from '@shared/utils/numbers';

import {findMentionMatches} from '../../services/bodySegments';
import {StatusLabel} from '../row/StatusLabel';

/** The counter appears when this many characters remain. */
const COUNTER_THRESHOLD = 200;

interface ComposerNoticesProps {
  conversation: Conversation | undefined;
  draft: Draft;
  errorCode: ApiErrorCode | null;
}

export function ComposerNotices({conversation, draft, errorCode}: ComposerNoticesProps) {
  const org = useCurrentOrg();
  const operators = useAppSelector(selectEnabledOperators);
  const financeNames = operators.filter(({domain}) => domain !== 'command').map(({name}) => name);
  const exposesFinances =
    conversation?.visibility !== 'private' &&
    (findMentionMatches(draft.text, financeNames).length > 0 ||
      draft.attachments?.some(({kind}) => isFinancialKind(kind)));
  const remainingLength = MAX_BODY_LENGTH - getBodyLength(draft.text);
  const isTooLong = remainingLength < 0;

  return (
    <>
      {exposesFinances && (
        <StatusLabel icon={Eye} tone="warning" label={describePublicAudience(org)} />
      )}
      {errorCode && <FieldError message={getErrorMessage({code: errorCode})} />}
      {remainingLength <= COUNTER_THRESHOLD && (
        <AppText variant="caption" tone={isTooLong ? 'danger' : 'neutral'} style={styles.counter}>
          {`${formatCount(Math.abs(remainingLength), 'character')} ${isTooLong ? 'too many' : 'left'}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: {textAlign: 'right'},
});
