import type { Group } from '../../services/generated/schema';
import { formatCount } from '../../utils/formatting';

/** `38 members · Private` */
export function formatGroupSummary({ memberCount, visibility }: Group): string {
  return `${formatCount(memberCount, 'member')} · ${visibility === 'public' ? 'Public' : 'Private'}`;
}

/** Returns why a non-member cannot join `group`, or undefined when they can. */
export function getJoinRestriction(group: Group): { label: string; message: string } | undefined {
  if (group.membership === 'removed') {
    return { label: 'Invite only', message: 'You need an invite from the owner to rejoin.' };
  }
  if (group.memberCount >= group.maxMemberCount) {
    return { label: 'Full', message: `This group is full at ${group.maxMemberCount} members.` };
  }
  return undefined;
}
