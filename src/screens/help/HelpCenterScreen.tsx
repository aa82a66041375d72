import { useState } from 'react';

import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { SearchField } from '../../components/common/SearchField';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { RowGroup } from '../../components/lists/RowGroup';
import { SettingsRow } from '../../components/lists/SettingsRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOpenLegalLink } from '../../hooks/useOpenLegalLink';
import { useListHelpArticlesQuery } from '../../services/helpApi';
import { ArticleRow } from './ArticleRow';
import { searchArticles, type ArticleMatch } from './articleSearch';
import { ContactSupportCard } from './ContactSupportCard';
import { HELP_TOPICS } from './helpTopics';

export function HelpCenterScreen() {
  const query = useListHelpArticlesQuery();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());

  const articles = query.data?.items ?? [];
  const isSearching = searchQuery !== '';
  const items: ArticleMatch[] = isSearching
    ? searchArticles(articles, searchQuery)
    : articles.map((article) => ({ article }));

  return (
    <Screen
      header={
        <StackHeader title="Help Center">
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search help" />
        </StackHeader>
      }
      lastUpdatedAt={query.fulfilledTimeStamp}
    >
      <PagedList
        query={query}
        items={items}
        keyExtractor={({ article }) => article.id}
        renderItem={(match) => <ArticleRow {...match} />}
        getSectionTitle={({ article }) =>
          isSearching ? 'Results' : HELP_TOPICS[article.topic].title
        }
        empty={<NoResultsPlaceholder onClear={() => setSearchText('')} />}
        header={!isSearching && <ContactSupportCard />}
        footer={isSearching ? <ContactSupportCard /> : <LegalSection />}
      />
    </Screen>
  );
}

function LegalSection() {
  const openLegalLink = useOpenLegalLink();

  return (
    <>
      <SectionHeading title="Legal" />
      <RowGroup>
        <SettingsRow
          icon="document-text"
          tone="neutral"
          title="Terms of use"
          onPress={() => openLegalLink('termsUrl')}
        />
        <SettingsRow
          icon="lock-closed"
          tone="neutral"
          title="Privacy policy"
          onPress={() => openLegalLink('privacyPolicyUrl')}
        />
      </RowGroup>
    </>
  );
}
