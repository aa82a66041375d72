import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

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
import type { VaultDocument } from '../../services/generated/schema';
import { getPageItems } from '../../services/pagination';
import { DocumentFilterChips } from './DocumentFilterChips';
import { DocumentRow } from './DocumentRow';
import { StorageUsageLine } from './StorageUsageLine';
import { getFilingTaxYear } from './taxYears';
import { useDocumentActions } from './useDocumentActions';
import { useUploadLauncher } from './useUploadLauncher';
import { VaultSummaryCard } from './VaultSummaryCard';

export function DocumentsScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const launchUpload = useUploadLauncher();
  const { showActions, downloadSheet } = useDocumentActions();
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
  const hasLoadFailed = !isFiltered && listQuery.isError && listQuery.currentData === undefined;
  const hasIssuers = Boolean(checklistQuery.currentData?.items.length);

  const startUpload = useLatestCallback(() => launchUpload('Upload a document', filter));
  const openChecklist = useLatestCallback(() => navigation.navigate('K1Checklist', { taxYear }));
  const renderDocument = useCallback(
    (document: VaultDocument) => <DocumentRow document={document} onLongPress={handleLongPress} />,
    [handleLongPress],
  );

  function clearFilters() {
    setFilter({});
    setSearchText('');
  }

  // Each page's request and response render this screen again, during a scroll.
  const header = useMemo(
    () => (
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
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search by name"
          />
        )}
      </TabHeader>
    ),
    [isOnline, isVaultEmpty, searchText, startUpload],
  );

  const summary = !query && !hasLoadFailed && (hasIssuers || !isVaultEmpty) && (
    <VaultSummaryCard taxYear={taxYear} query={checklistQuery} onOpenChecklist={openChecklist} />
  );
  const filterChips = !isVaultEmpty && !hasLoadFailed && (
    <DocumentFilterChips filter={filter} onChange={setFilter} />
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
        renderItem={renderDocument}
        summary={summary}
        header={filterChips}
        footer={documents.length > 0 && !listQuery.hasNextPage && <StorageUsageLine />}
        empty={isFiltered ? <NoResultsPlaceholder onClear={clearFilters} /> : emptyVault}
        onRefresh={() => Promise.all([listQuery.refetch(), checklistQuery.refetch()])}
      />
      {downloadSheet}
    </Screen>
  );
}
