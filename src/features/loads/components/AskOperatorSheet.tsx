import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {getErrorMessage} from '@core/api/errorMessages';
import type {Load} from '@core/api/generated';
import {useCurrentOrg} from '@features/auth';
import type {OperatorMember} from '@features/conversations';
import {describePublicAudience} from '@features/files';
import {OperatorRequestField, PromptChipList} from '@features/operators';
import {validateBody} from '@features/outbox';
import {BottomSheet} from '@shared/components/BottomSheet';
import {FieldError} from '@shared/components/FieldError';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {SectionLabel} from '@shared/components/SectionLabel';
import {SPACING} from '@shared/constants/theme';

import {OperatorPicker} from './OperatorPicker';

interface AskOperatorSheetProps {
  load: Load;
  /** At least one. The first is selected initially. */
  operators: OperatorMember[];
  /** Receives the message, with its mention, after the sheet has closed. */
  onSubmit: (body: string) => void;
  onClose: () => void;
}

export function AskOperatorSheet({load, operators, onSubmit, onClose}: AskOperatorSheetProps) {
  const org = useCurrentOrg();
  const [operator, setOperator] = useState(operators[0]);
  const [text, setText] = useState('');
  const addMention = (request: string) => `@${operator.name} ${request.trim()}`;
  const errorCode = validateBody(addMention(text));

  return (
    <BottomSheet title={`Ask about ${load.reference}`} onClose={onClose}>
      {closeSheet => (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {operators.length > 1 && (
            <OperatorPicker operators={operators} selectedId={operator.id} onSelect={setOperator} />
          )}
          <OperatorRequestField
            label={`Ask ${operator.name}`}
            value={text}
            isSubmitDisabled={errorCode !== null}
            onChangeText={setText}
            onSubmit={() => closeSheet(() => onSubmit(addMention(text)))}
          />
          {errorCode && <FieldError message={getErrorMessage({code: errorCode})} />}
          <SectionLabel title="Or pick a request" />
          <PromptChipList
            layout="wrap"
            prompts={operator.loadRequests}
            onSelect={request => closeSheet(() => onSubmit(addMention(request)))}
          />
          <NoticeBanner
            icon={Eye}
            tone={operator.domain === 'command' ? 'neutral' : 'warning'}
            message={describePublicAudience(org)}
            isRounded
          />
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
