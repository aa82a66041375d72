import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Callout } from '../../components/common/Callout';
import { SelectField } from '../../components/forms/SelectField';
import { useListGroupsInfiniteQuery } from '../../services/groupsApi';
import { getPageItems } from '../../services/pagination';
import { formatCount } from '../../utils/formatting';
import type { DealFormValues } from './dealFormValues';

const MAX_UNSEARCHABLE_GROUP_COUNT = 12;

const CONNECTIONS_OPTION = {
  value: null,
  label: 'Your connections',
  description: 'Including those you add later',
  icon: 'person',
} as const;

export function AudienceField({ control }: { control: Control<DealFormValues> }) {
  const groupId = useWatch({ control, name: 'groupId' });
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListGroupsInfiniteQuery();
  const groups = getPageItems(data);
  const selectedGroup = groups.find(({ id }) => id === groupId);

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const groupOptions = groups.map(({ id, name, visibility, memberCount }) => {
    const isPublic = visibility === 'public';
    const description = `${isPublic ? 'Public' : 'Private'} group · ${formatCount(memberCount, 'member')}`;
    return { value: id, label: name, description, icon: isPublic ? 'earth' : 'people' } as const;
  });

  return (
    <>
      <SelectField
        control={control}
        name="groupId"
        label="Share with"
        hint={`${groupId ? 'It also appears in the group’s chat. ' : ''}You can’t change this later.`}
        options={[CONNECTIONS_OPTION, ...groupOptions]}
        searchPlaceholder={
          groups.length > MAX_UNSEARCHABLE_GROUP_COUNT ? 'Search your groups' : undefined
        }
      />
      {isError && !data && (
        <Callout
          message="We couldn’t load your groups."
          action={{ label: 'Retry', onPress: async () => refetch() }}
        />
      )}
      {selectedGroup?.visibility === 'public' && (
        <Callout
          tone="warning"
          icon="warning"
          title="Anyone can join this group"
          message="Private offerings often may not be advertised to the public. Check with the sponsor before you share this here."
        />
      )}
    </>
  );
}
