import {StyleSheet, View} from 'react-native';

import type {OperatorAction, SearchResult} from '@core/api/generated';
import {MemberAvatar} from '@features/conversations';
import {ActionStatusPill} from '@features/operators';
import {ROW_LEADING_SIZE} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';

import {describeOrigin} from '../../services/resultLabels';
import {ResultHeading} from './ResultHeading';

interface ActionResultProps {
  result: SearchResult;
  action: OperatorAction;
}

export function ActionResult({result, action}: ActionResultProps) {
  return (
    <>
      <ResultHeading
        leading={<MemberAvatar memberId={action.operatorId} />}
        title={result.title}
        subtitle={describeOrigin(result)}
      />
      <View style={styles.status}>
        <ActionStatusPill action={action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', marginLeft: ROW_LEADING_SIZE + SPACING.md},
});
