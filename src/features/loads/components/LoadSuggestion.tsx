import ScanText from 'lucide-react-native/icons/scan-text';
import {View} from 'react-native';

import type {FileRecord} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';
import {formatContainerNumber} from '@shared/utils/freight';

import {useFileCommands} from '../hooks/useFileCommands';
import {useLoad} from '../hooks/useLoad';

interface LoadSuggestionProps {
  file: FileRecord;
}

/** Offers to link a file whose text names a known container. Otherwise it renders nothing. */
export function LoadSuggestion({file}: LoadSuggestionProps) {
  const styles = useStyles();
  const {tones} = useTheme();
  const load = useLoad(file.loadId ? null : file.suggestedLoadId);
  const {linkLoad, dismissSuggestion} = useFileCommands(file.id);

  if (!load) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <ScanText size={16} color={tones.info.foreground} />
        <AppText variant="caption" style={styles.text}>
          {`This file names ${formatContainerNumber(load.container)}.`}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={`Link to ${load.reference}`}
          variant="link"
          onPress={() => linkLoad(load.id)}
        />
        <Button label="Dismiss" variant="link" onPress={dismissSuggestion} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  card: {
    maxWidth: '100%',
    paddingTop: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.info.background,
  },
  row: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md},
  text: {flexShrink: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
}));
