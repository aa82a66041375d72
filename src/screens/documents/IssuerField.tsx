import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { SelectField } from '../../components/forms/SelectField';
import { useListIssuersQuery } from '../../services/issuersApi';
import { describeIssuerYears } from './documentLabels';
import type { DocumentValues } from './documentSchemas';
import { IssuerPromptSheet } from './IssuerPromptSheet';
import { getFilingTaxYear } from './taxYears';

const MAX_UNSEARCHED_ISSUER_COUNT = 8;

/** Picks a K-1's issuer from the member's list, or adds one to it. */
export function IssuerField({ form }: { form: UseFormReturn<DocumentValues> }) {
  const issuers = useListIssuersQuery().data?.items ?? [];
  const [isPromptOpen, setIsPromptOpen] = useState(false);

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
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <IssuerPromptSheet
          firstTaxYear={form.getValues('taxYear') ?? getFilingTaxYear()}
          onAdded={(issuerId) => form.setValue('issuerId', issuerId, { shouldDirty: true })}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
