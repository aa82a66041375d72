import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { SelectField } from '../../components/forms/SelectField';
import { TextPromptSheet } from '../../components/modals/TextPromptSheet';
import { useCreateIssuerMutation, useListIssuersQuery } from '../../services/issuersApi';
import { describeIssuerYears } from './documentLabels';
import { issuerNameSchema, VAULT_ERROR_MESSAGES, type DocumentValues } from './documentSchemas';
import { getFilingTaxYear } from './taxYears';

const MAX_UNSEARCHED_ISSUER_COUNT = 8;

/** Picks a K-1's issuer from the member's list, or adds one to it. */
export function IssuerField({ form }: { form: UseFormReturn<DocumentValues> }) {
  const issuers = useListIssuersQuery().data?.items ?? [];
  const [createIssuer] = useCreateIssuerMutation();
  /** Set while the prompt is open, so that a retry cannot add the issuer twice. */
  const [newIssuerId, setNewIssuerId] = useState<string>();

  async function addIssuer(name: string) {
    const firstTaxYear = form.getValues('taxYear') ?? getFilingTaxYear();
    const issuer = await createIssuer({ id: newIssuerId, name, firstTaxYear }).unwrap();
    form.setValue('issuerId', issuer.id, { shouldDirty: true });
  }

  return (
    <View>
      <SelectField
        control={form.control}
        name="issuerId"
        label="Issuer (optional)"
        searchPlaceholder={
          issuers.length > MAX_UNSEARCHED_ISSUER_COUNT ? 'Search issuers' : undefined
        }
        options={[
          { value: null, label: 'No issuer' },
          ...issuers.map((issuer) => ({
            value: issuer.id,
            label: issuer.name,
            description: describeIssuerYears(issuer),
          })),
        ]}
      />
      <Button
        label="Add an issuer"
        icon="add"
        variant="plain"
        size="compact"
        style={styles.addButton}
        onPress={() => setNewIssuerId(randomUUID())}
      />
      {newIssuerId && (
        <TextPromptSheet
          title="Add an issuer"
          label="Partnership name"
          submitLabel="Add"
          schema={issuerNameSchema}
          errorMessages={VAULT_ERROR_MESSAGES}
          onSubmit={addIssuer}
          onClose={() => setNewIssuerId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
