import type { OwnedGroup } from '../../services/generated/schema';
import { formatCount } from '../../utils/formatting';

const MAX_NAMED_GROUP_COUNT = 5;

/** Returns the last warning before a deletion, which names the owned groups first. */
export function describeDeletion(ownedGroups: OwnedGroup[]): string {
  const warning = 'Your profile and everything in your account will be gone for good.';
  if (ownedGroups.length === 0) return warning;

  const names = ownedGroups.slice(0, MAX_NAMED_GROUP_COUNT).map(({ name }) => `“${name}”`);
  const unnamedCount = ownedGroups.length - names.length;
  const rest = unnamedCount > 0 ? ` and ${formatCount(unnamedCount, 'more group')}` : '';
  return `${names.join(', ')}${rest} will be deleted for all members. ${warning}`;
}
