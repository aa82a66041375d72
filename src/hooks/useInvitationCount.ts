import { useGetInvitationCountsQuery } from '../services/peopleApi';

/** Returns the number of connection requests and group invites that await the member's answer. */
export function useInvitationCount(): number {
  const { data: counts } = useGetInvitationCountsQuery();
  return counts ? counts.connectionRequestCount + counts.groupInviteCount : 0;
}
