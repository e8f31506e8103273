import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import type {ActionStep, StepState} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {SPACING, type Tone} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

const STEP_MARKERS: Record<StepState, {icon: LucideIcon; tone: Tone; label: string}> = {
  done: {icon: CircleCheck, tone: 'success', label: 'Completed'},
  warning: {icon: TriangleAlert, tone: 'warning', label: 'Warning'},
  pending: {icon: CircleDashed, tone: 'neutral', label: 'Not done'},
  failed: {icon: CircleX, tone: 'danger', label: 'Problem'},
};

interface ActionStepListProps {
  steps: ActionStep[];
}

export function ActionStepList({steps}: ActionStepListProps) {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <View role="list">
      {steps.map(({title, detail, state}, index) => {
        const {icon: Icon, tone, label} = STEP_MARKERS[state];
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View role="img" aria-label={label} style={styles.marker}>
              <Icon size={16} color={tones[tone].foreground} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spacedTexts]}>
              <AppText>{title}</AppText>
              {detail !== null && (
                <AppText variant="caption" tone="neutral">
                  {detail}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  step: {flexDirection: 'row', gap: 10},
  marker: {alignItems: 'center', gap: 2, paddingTop: 2},
  connector: {flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border},
  texts: {flex: 1},
  spacedTexts: {paddingBottom: SPACING.sm},
}));
