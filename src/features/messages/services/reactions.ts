import type {Message, ReactionKind} from '@core/api/generated';

export const REACTIONS: Record<ReactionKind, {emoji: string; label: string}> = {
  thumbs_up: {emoji: '👍', label: 'Thumbs up'},
  check_mark: {emoji: '✅', label: 'Done'},
  eyes: {emoji: '👀', label: 'Looking'},
  thanks: {emoji: '🙏', label: 'Thanks'},
  heart: {emoji: '❤️', label: 'Love'},
  laugh: {emoji: '😂', label: 'Laugh'},
};

export const REACTION_KINDS = Object.keys(REACTIONS) as ReactionKind[];

export function hasReacted(message: Message, userId: string, kind: ReactionKind): boolean {
  return message.reactions.some(reaction => reaction.userId === userId && reaction.kind === kind);
}
