import { TextPromptSheet } from '../../components/modals/TextPromptSheet';
import { useUpsert } from '../../hooks/useUpsert';
import { useCreateIssuerMutation, useUpdateIssuerMutation } from '../../services/issuersApi';
import { issuerNameSchema, VAULT_ERROR_MESSAGES } from './documentSchemas';

interface IssuerPromptSheetProps {
  firstTaxYear: number;
  onAdded: (issuerId: string) => void;
  onClose: () => void;
}

/** Adds an issuer by its name alone. */
export function IssuerPromptSheet({ firstTaxYear, onAdded, onClose }: IssuerPromptSheetProps) {
  const [createIssuer] = useCreateIssuerMutation();
  const [updateIssuer] = useUpdateIssuerMutation();
  const upsertRecord = useUpsert();

  async function addIssuer(name: string) {
    const issuer = await upsertRecord({
      create: (id) => createIssuer({ id, name, firstTaxYear }).unwrap(),
      update: (id) => updateIssuer({ id, changes: { name } }).unwrap(),
    });
    onAdded(issuer.id);
  }

  return (
    <TextPromptSheet
      title="Add an issuer"
      label="Partnership name"
      submitLabel="Add"
      schema={issuerNameSchema}
      errorMessages={VAULT_ERROR_MESSAGES}
      onSubmit={addIssuer}
      onClose={onClose}
    />
  );
}
