import {View} from 'react-native';

import {ROW_LEADING_SIZE} from '../constants/layout';
import {RADIUS} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {getAvatarColor} from '../utils/avatarColor';
import {getInitials} from '../utils/text';
import {AppText} from './AppText';

interface AvatarProps {
  /** Selects the color. */
  id: string;
  name: string;
  size?: number;
}

/** Hidden from screen readers: the adjacent text or the enclosing control names the person. */
export function Avatar({id, name, size = ROW_LEADING_SIZE}: AvatarProps) {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor: getAvatarColor(id)}]}>
      <AppText
        allowFontScaling={false}
        style={[styles.initials, {fontSize: size * 0.36, lineHeight: size / 2}]}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
  initials: {fontWeight: '700', color: colors.onPrimary},
}));
