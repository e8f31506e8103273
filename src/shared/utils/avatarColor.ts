/** Each color has a contrast ratio of at least 4.5:1 with white. */
export const AVATAR_COLORS = [
  '#0F766E',
  '#BE185D',
  '#B45309',
  '#4338CA',
  '#0369A1',
  '#4D7C0F',
  '#A21CAF',
  '#C2410C',
  '#475569',
];

export function getAvatarColor(id: string): string {
  const index = Array.from(id).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % AVATAR_COLORS.length,
    0,
  );
  return AVATAR_COLORS[index];
}
