import {formatCount} from '@shared/utils/numbers';

export interface HeadlineCounts {
  /** The open loads that the user drives. */
  ownLoadCount: number;
  needsMeCount: number;
  approvalCount: number;
  escalationCount: number;
  needsAttentionCount: number;
  unreadCount: number;
}

export function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** States the most personal count that is not zero. */
export function getHeadline(counts: HeadlineCounts): string {
  if (counts.ownLoadCount > 0) {
    return `You have ${formatCount(counts.ownLoadCount, 'load')}`;
  }
  if (counts.needsMeCount > 0) {
    return `${formatCount(counts.needsMeCount, 'load needs', 'loads need')} you`;
  }
  if (counts.approvalCount > 0) {
    return `${formatCount(counts.approvalCount, 'approval')} waiting`;
  }
  if (counts.escalationCount > 0) {
    return formatCount(counts.escalationCount, 'open escalation');
  }
  if (counts.needsAttentionCount > 0) {
    return `${formatCount(counts.needsAttentionCount, 'load')} to watch`;
  }
  return counts.unreadCount > 0 ? 'You have new messages' : 'All clear';
}
