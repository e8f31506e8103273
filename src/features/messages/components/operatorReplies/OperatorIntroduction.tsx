import {StyleSheet, View} from 'react-native';

import {OPERATOR_ICONS, type OperatorMember} from '@features/conversations';
import {PromptChipList, useSendRequest} from '@features/operators';
import type {Destination} from '@features/outbox';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {SPACING} from '@shared/constants/theme';

interface OperatorIntroductionProps {
  operator: OperatorMember;
  destination: Destination;
  showsExamples: boolean;
}

/** The start of a one-to-one DM with an operator. */
export function OperatorIntroduction({
  operator,
  destination,
  showsExamples,
}: OperatorIntroductionProps) {
  const sendRequest = useSendRequest();

  return (
    <View style={styles.frame}>
      <EmptyListNotice
        icon={OPERATOR_ICONS[operator.domain]}
        tone="operator"
        title={`Hi, I’m ${operator.name}`}
        message={operator.introduction}>
        {showsExamples && operator.isAvailable && (
          <PromptChipList
            layout="center"
            prompts={operator.exampleRequests}
            onSelect={text => sendRequest(destination, text)}
          />
        )}
      </EmptyListNotice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, paddingHorizontal: SPACING.md},
});
