import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {ROW_LEADING_SIZE} from '../constants/layout';
import {RADIUS, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon: Icon, tone = 'info', size = ROW_LEADING_SIZE}: IconTileProps) {
  const {foreground, background} = useTheme().tones[tone];
  const borderRadius = (RADIUS.tile * size) / ROW_LEADING_SIZE;

  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, borderRadius, backgroundColor: background}]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
