import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { NotFoundPlaceholder } from '../../components/common/NotFoundPlaceholder';
import { Pill } from '../../components/common/Pill';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useListHelpArticlesQuery } from '../../services/helpApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { ArticleMarkdown } from './ArticleMarkdown';
import { ContactSupportCard } from './ContactSupportCard';
import { HELP_TOPICS } from './helpTopics';

const SCREEN_TITLE = 'Help Center';
const ARTICLE_LINK_PREFIX = '/help/';

export function HelpArticleScreen({ navigation, route }: AppScreenProps<'HelpArticle'>) {
  const query = useListHelpArticlesQuery();
  const openLink = useOpenLink();

  function handleLinkPress(href: string) {
    if (href.startsWith(ARTICLE_LINK_PREFIX)) {
      navigation.push('HelpArticle', { articleId: href.slice(ARTICLE_LINK_PREFIX.length) });
    } else if (href.startsWith('https://')) {
      void openLink(new URL(href));
    }
  }

  if (!query.data) return <RecordFallback title={SCREEN_TITLE} noun="article" query={query} />;

  const header = <StackHeader title={SCREEN_TITLE} />;
  const article = query.data.items.find(({ id }) => id === route.params.articleId);
  if (!article) {
    return (
      <ScrollScreen header={header}>
        <NotFoundPlaceholder noun="article" />
      </ScrollScreen>
    );
  }

  const topic = HELP_TOPICS[article.topic];
  return (
    <ScrollScreen
      header={header}
      lastUpdatedAt={query.fulfilledTimeStamp}
      summary={
        <Card>
          <View style={styles.topic}>
            <Pill label={topic.title} tone={topic.tone} />
          </View>
          <AppText role="heading" variant="subtitle">
            {article.title}
          </AppText>
          <ArticleMarkdown markdown={article.bodyMarkdown} onLinkPress={handleLinkPress} />
        </Card>
      }
    >
      <SectionHeading title="Still need help?" />
      <ContactSupportCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start' },
});
