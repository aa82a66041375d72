import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/common/AppText';
import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/lists/ListRow';
import type { ArticleMatch } from './articleSearch';
import { HELP_TOPICS } from './helpTopics';

export function ArticleRow({ article, excerpt }: ArticleMatch) {
  const navigation = useNavigation();
  const { icon, tone } = HELP_TOPICS[article.topic];

  return (
    <ListRow
      title={article.title}
      subtitle={
        excerpt && (
          <AppText variant="small" color="secondaryText" numberOfLines={2}>
            {excerpt}
          </AppText>
        )
      }
      leading={<IconCircle icon={icon} tone={tone} size={40} />}
      hasChevron
      onPress={() => navigation.navigate('HelpArticle', { articleId: article.id })}
    />
  );
}
