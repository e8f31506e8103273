import {AVATAR_COLORS} from '../../constants/theme';
import {getAvatarColor} from '../avatarColor';

/** The WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(AVATAR_COLORS)('%s has a contrast ratio of 4.5 with white', color => {
  expect(1.05 / (getLuminance(color) + 0.05)).toBeGreaterThanOrEqual(4.5);
});

test('consecutive ids get different colors', () => {
  expect(getAvatarColor('U1')).not.toBe(getAvatarColor('U2'));
});
