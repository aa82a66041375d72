import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { AppText } from '../../components/common/AppText';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { NoticeLine } from '../../components/common/NoticeLine';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCreateOnce } from '../../hooks/useCreateOnce';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser } from '../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { apiLimits } from '../../services/generated/apiLimits';
import type { CreateSupportTicketRequest, SupportTicket } from '../../services/generated/schema';
import { useCreateSupportTicketMutation } from '../../services/helpApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';
import { playHaptic } from '../../utils/haptics';

const limits = apiLimits.CreateSupportTicketRequest;

const ticketSchema = object({
  subject: createRequiredTextSchema(limits.subject, 'Enter a subject.'),
  body: createRequiredTextSchema(limits.body, 'Tell us how we can help.'),
});

const DUPLICATE_CONFIRMATION = {
  title: 'Send a second message?',
  message: 'Your first try reached us, without your latest changes.',
  confirmLabel: 'Send second message',
};

export function SupportTicketCreateScreen({ navigation }: AppScreenProps<'SupportTicketCreate'>) {
  const { email } = useCurrentUser();
  const [ticket, setTicket] = useState<SupportTicket>();
  const [createTicket] = useCreateSupportTicketMutation();
  const createTicketOnce = useCreateOnce({
    create: (request: CreateSupportTicketRequest) => createTicket(request).unwrap(),
    // The API cannot read a ticket, but it answers a repeated id with the stored text.
    async isEarlierVersionStored(request) {
      const { subject, body } = await createTicket(request).unwrap();
      return subject !== request.subject || body !== request.body;
    },
    duplicateConfirmation: DUPLICATE_CONFIRMATION,
  });
  const form = useForm({
    resolver: yupResolver(ticketSchema),
    defaultValues: { subject: '', body: '' },
  });
  useUnsavedChangesGuard(form.formState.isDirty && !ticket);
  const submission = useFormSubmission(form, async (values) => {
    const savedTicket = await createTicketOnce(values);
    if (!savedTicket) return;
    playHaptic('success');
    setTicket(savedTicket);
  });

  const header = <StackHeader title="Contact support" />;
  if (ticket) {
    return (
      <ScrollScreen header={header}>
        <TicketConfirmation reference={ticket.reference} email={email} onDone={navigation.goBack} />
      </ScrollScreen>
    );
  }

  return (
    <FormScreen
      header={header}
      footer={<SubmitButton label="Send message" submission={submission} isOnlineOnly />}
    >
      <AppText color="secondaryText">We’ll reply to {email}.</AppText>
      <TextField
        control={form.control}
        name="subject"
        label="Subject"
        placeholder="What is it about?"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField
        control={form.control}
        name="body"
        label="Message"
        placeholder="What happened, and what did you expect?"
        multiline
        characterLimit={limits.body.maxLength}
      />
      <NoticeLine
        icon="lock-closed-outline"
        text="This is sent by email. Leave out passwords, account numbers and tax IDs."
      />
    </FormScreen>
  );
}

interface TicketConfirmationProps {
  reference: string;
  email: string;
  onDone: () => void;
}

function TicketConfirmation({ reference, email, onDone }: TicketConfirmationProps) {
  const title = 'We got your message';
  useAnnouncement(title);

  return (
    <EmptyPlaceholder
      icon="mail"
      badge={{ icon: 'checkmark', tone: 'success' }}
      title={title}
      message={`Your reference is ${reference}. We’ll reply to ${email}.`}
      action={{ label: 'Done', onPress: onDone }}
    />
  );
}
