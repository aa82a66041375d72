import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useGetK1ChecklistQuery } from '../../services/documentsApi';
import type { Issuer } from '../../services/generated/schema';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistSummaryCard } from './ChecklistSummaryCard';
import { NoIssuersPlaceholder } from './NoIssuersPlaceholder';
import { TaxPackageButton } from './TaxPackageButton';
import { TaxYearChip } from './TaxYearChip';
import { getTaxYearOptions } from './taxYears';
import { useUploadLauncher } from './useUploadLauncher';

export function K1ChecklistScreen({ navigation, route }: AppScreenProps<'K1Checklist'>) {
  const { taxYear } = route.params;
  const launchUpload = useUploadLauncher();
  const query = useGetK1ChecklistQuery(taxYear);
  const items = query.currentData?.items ?? [];
  const missingFirstItems = [
    ...items.filter(({ status }) => status === 'missing'),
    ...items.filter(({ status }) => status === 'received'),
  ];

  const addIssuer = () => navigation.navigate('IssuerForm', { firstTaxYear: taxYear });
  const editAction = { label: 'Edit issuers', onPress: () => navigation.navigate('Issuers') };

  function uploadK1({ id, name }: Issuer) {
    launchUpload(`${taxYear} K-1 from ${name}`, { name, docType: 'k1', taxYear, issuerId: id });
  }

  const header = (
    <StackHeader
      title="K-1 checklist"
      actions={
        <>
          <TaxYearChip
            options={getTaxYearOptions(taxYear)}
            value={taxYear}
            onChange={(selectedYear) => navigation.setParams({ taxYear: selectedYear })}
          />
          <IconButton icon="add" label="New issuer" variant="headerPlain" onPress={addIssuer} />
        </>
      }
    />
  );

  const summary = (
    <ChecklistSummaryCard taxYear={taxYear} query={query}>
      <Button {...editAction} variant="secondary" size="compact" />
      <TaxPackageButton taxYear={taxYear} />
    </ChecklistSummaryCard>
  );

  return (
    <Screen header={header} lastUpdatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={{ ...query, data: query.currentData }}
        items={missingFirstItems}
        keyExtractor={({ issuer }) => issuer.id}
        renderItem={(item) => <ChecklistRow item={item} onUpload={() => uploadK1(item.issuer)} />}
        getSectionTitle={({ status }) => (status === 'missing' ? 'Missing' : 'Received')}
        summary={query.currentData?.items.length !== 0 && summary}
        empty={
          <NoIssuersPlaceholder
            title={`No K-1s expected for ${taxYear}`}
            onAdd={addIssuer}
            secondaryAction={editAction}
          />
        }
      />
    </Screen>
  );
}
