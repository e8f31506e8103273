import {AVATAR_COLORS} from '../constants/theme';

export function getAvatarColor(id: string): string {
  const index = Array.from(id).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % AVATAR_COLORS.length,
    0,
  );
  return AVATAR_COLORS[index];
}
