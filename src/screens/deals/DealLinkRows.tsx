import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useCurrentUser } from '../../hooks/useSession';
import type { Deal } from '../../services/generated/schema';
import { useGetGroupQuery } from '../../services/groupsApi';
import { formatCount, formatFileSize } from '../../utils/formatting';

/** The rows that lead to a deal's group chat, its PDF, its website and, for the poster, who is interested. */
export function DealLinkRows({ deal }: { deal: Deal }) {
  const { id: dealId, attachment, link } = deal;
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const isPoster = deal.poster.id === useCurrentUser().id;
  const url = link && URL.canParse(link) ? new URL(link) : undefined;
  const { currentData: group } = useGetGroupQuery(deal.group?.id ?? skipToken);
  const conversationId = group?.conversationId;

  if (!isPoster && !conversationId && !attachment && !url) return null;

  return (
    <RowGroup>
      {isPoster && (
        <ListRow
          title="Who’s interested"
          subtitle={formatCount(deal.interestCount, 'member')}
          leading={<IconCircle icon="people" tone="success" size={40} />}
          hasChevron
          onPress={() => navigation.navigate('DealInterests', { dealId })}
        />
      )}
      {conversationId && (
        <ListRow
          title="Discuss with the group"
          subtitle={group.name}
          leading={<IconCircle icon="chatbubbles" tone="highlight" size={40} />}
          hasChevron
          onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
        />
      )}
      {attachment && (
        <ListRow
          title={attachment.name}
          subtitle={`PDF · ${formatFileSize(attachment.sizeBytes)}`}
          leading={<IconCircle icon="document-text" size={40} />}
          hasChevron
          onPress={() => navigation.navigate('DealAttachment', { dealId })}
        />
      )}
      {url && (
        <ListRow
          title="Website"
          subtitle={url.hostname}
          leading={<IconCircle icon="link" size={40} />}
          hasChevron
          onPress={() => openLink(url)}
        />
      )}
    </RowGroup>
  );
}
