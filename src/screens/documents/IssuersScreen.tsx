import { IconButton } from '../../components/common/IconButton';
import { IconCircle } from '../../components/common/IconCircle';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { useListIssuersQuery } from '../../services/issuersApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { describeIssuerYears } from './documentLabels';
import { NoIssuersPlaceholder } from './NoIssuersPlaceholder';

export function IssuersScreen({ navigation }: AppScreenProps<'Issuers'>) {
  const query = useListIssuersQuery();
  const addIssuer = () => navigation.navigate('IssuerForm', {});

  const header = (
    <StackHeader
      title="Issuers"
      actions={
        <IconButton icon="add" label="New issuer" variant="headerPlain" onPress={addIssuer} />
      }
    />
  );

  return (
    <Screen header={header} lastUpdatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        keyExtractor={(issuer) => issuer.id}
        renderItem={(issuer) => (
          <ListRow
            title={issuer.name}
            subtitle={describeIssuerYears(issuer)}
            leading={
              <IconCircle icon="business" tone={issuer.lastTaxYear ? 'neutral' : 'accent'} />
            }
            hasChevron
            onPress={() => navigation.navigate('IssuerForm', { issuer })}
          />
        )}
        empty={<NoIssuersPlaceholder title="No issuers yet" onAdd={addIssuer} />}
      />
    </Screen>
  );
}
