import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button } from '../../components/common/Button';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { IconButton } from '../../components/common/IconButton';
import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useGetK1ChecklistQuery,
  useListDocumentsInfiniteQuery,
  type DocumentFilter,
} from '../../services/documentsApi';
import { getPageItems } from '../../services/pagination';
import { ChecklistSummaryCard } from './ChecklistSummaryCard';
import { DocumentFilterChips } from './DocumentFilterChips';
import { DocumentRow } from './DocumentRow';
import { StorageUsageLine } from './StorageUsageLine';
import { TaxPackageButton } from './TaxPackageButton';
import { getFilingTaxYear } from './taxYears';
import { useDocumentActions } from './useDocumentActions';
import { useUploadLauncher } from './useUploadLauncher';

export function DocumentsScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const launchUpload = useUploadLauncher();
  const { showActions, sheets } = useDocumentActions();
  const handleLongPress = useLatestCallback(showActions);
  const [filter, setFilter] = useState<DocumentFilter>({});
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const taxYear = filter.taxYear ?? getFilingTaxYear();

  const listQuery = useListDocumentsInfiniteQuery({ ...filter, query });
  const checklistQuery = useGetK1ChecklistQuery(taxYear);
  // The previous rows stay only while those of a new filter are loading.
  const documents = getPageItems(listQuery.isFetching ? listQuery.data : listQuery.currentData);
  const isFiltered = Boolean(query || filter.docType || filter.taxYear);
  const isVaultEmpty = !isFiltered && listQuery.currentData !== undefined && documents.length === 0;
  const hasIssuers = Boolean(checklistQuery.currentData?.items.length);

  const startUpload = () => launchUpload('Upload a document', filter);
  const openChecklist = () => navigation.navigate('K1Checklist', { taxYear });

  function clearFilters() {
    setFilter({});
    setSearchText('');
  }

  const header = (
    <TabHeader
      title="Documents"
      actions={
        <IconButton
          icon="add"
          label="Upload a document"
          variant="header"
          disabled={!isOnline}
          onPress={startUpload}
        />
      }
    >
      {!isVaultEmpty && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search by name" />
      )}
    </TabHeader>
  );

  const summary = (
    <ChecklistSummaryCard taxYear={taxYear} query={checklistQuery}>
      <Button label="See checklist" variant="secondary" size="compact" onPress={openChecklist} />
      <TaxPackageButton taxYear={taxYear} />
    </ChecklistSummaryCard>
  );

  const emptyVault = (
    <EmptyPlaceholder
      icon="folder"
      badge={{ icon: 'lock-closed', tone: 'success' }}
      title="Your vault is empty"
      message="Keep K-1s, tax returns and deeds in one place, private to your account."
      action={{
        label: 'Upload your first document',
        icon: 'cloud-upload-outline',
        disabled: !isOnline,
        onPress: startUpload,
      }}
      secondaryAction={
        hasIssuers ? undefined : { label: 'Start a K-1 checklist', onPress: openChecklist }
      }
    />
  );

  return (
    <Screen header={header} lastUpdatedAt={listQuery.fulfilledTimeStamp}>
      <PagedList
        query={{ ...listQuery, data: listQuery.currentData }}
        items={documents}
        keyExtractor={(document) => document.id}
        renderItem={(document) => <DocumentRow document={document} onLongPress={handleLongPress} />}
        summary={!query && (hasIssuers || !isVaultEmpty) && summary}
        header={!isVaultEmpty && <DocumentFilterChips filter={filter} onChange={setFilter} />}
        footer={documents.length > 0 && !listQuery.hasNextPage && <StorageUsageLine />}
        empty={isFiltered ? <NoResultsPlaceholder onClear={clearFilters} /> : emptyVault}
        onRefresh={() => Promise.all([listQuery.refetch(), checklistQuery.refetch()])}
      />
      {sheets}
    </Screen>
  );
}
