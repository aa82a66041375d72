import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { SegmentedField } from '../../components/forms/SegmentedField';
import { StepperField } from '../../components/forms/StepperField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TagsField } from '../../components/forms/TagsField';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useCreateOnce } from '../../hooks/useCreateOnce';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { CreatePlanRequest } from '../../services/generated/schema';
import { useCreatePlanMutation } from '../../services/plansApi';
import { checkRecordExists } from '../../services/recordExistence';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatCount } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import {
  buildPlanRequest,
  getPlanFormValues,
  planFormSchema,
  planLimits,
  type PlanFormValues,
} from './planForm';
import { RISK_LABELS } from './planText';
import { ProjectionFields } from './ProjectionFields';

const GOAL_SUGGESTIONS = [
  'Retire early',
  'Buy a home',
  'Pay off debt',
  'Build passive income',
  'Pay for college',
  'Lower my taxes',
];

const RISK_OPTIONS = planLimits.risk.enum.map((risk) => ({
  value: risk,
  label: RISK_LABELS[risk],
}));

const DUPLICATE_CONFIRMATION = {
  title: 'Create a second plan?',
  message:
    'Your first try went through and is in Plans, without your latest changes. A second plan counts toward your daily limit.',
  confirmLabel: 'Create second plan',
};

export function PlanCreateScreen({ navigation, route }: AppScreenProps<'PlanCreate'>) {
  const dispatch = useAppDispatch();
  const [createPlan] = useCreatePlanMutation();
  const createPlanOnce = useCreateOnce({
    create: (request: CreatePlanRequest) => createPlan(request).unwrap(),
    isEarlierVersionStored: ({ id }) => dispatch(checkRecordExists(`/plans/${id}`)).unwrap(),
    duplicateConfirmation: DUPLICATE_CONFIRMATION,
  });
  const requestAiConsent = useAiConsent();
  const form = useForm<PlanFormValues>({
    resolver: yupResolver(planFormSchema),
    defaultValues: getPlanFormValues(route.params),
  });
  const { control, formState } = form;
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  const submission = useFormSubmission(form, async (values) => {
    if (!(await requestAiConsent())) return;
    const plan = await createPlanOnce(buildPlanRequest(values));
    if (!plan) return;
    playHaptic('success');
    leaveScreen(() => navigation.replace('PlanDetail', { planId: plan.id }));
  });

  return (
    <FormScreen
      header={<StackHeader title="New plan" />}
      footer={
        <SubmitButton label="Create plan" icon="sparkles" submission={submission} isOnlineOnly />
      }
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Retire at 60"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('scenario')}
      />
      <TextField
        control={control}
        name="scenario"
        label="Describe your asset or situation"
        placeholder="What you own, earn and owe, and what you’re deciding"
        multiline
        characterLimit={planLimits.scenario.maxLength}
      />
      <TagsField
        control={control}
        name="goals"
        label="Goals"
        addLabel="Add a goal"
        placeholder="e.g. Retire early"
        maxItems={planLimits.goals.maxItems}
        suggestions={GOAL_SUGGESTIONS}
      />
      <StepperField
        control={control}
        name="horizonYears"
        label="Time horizon"
        {...planLimits.horizonYears}
        formatValue={(years) => formatCount(years, 'year')}
      />
      <SegmentedField control={control} name="risk" label="Risk tolerance" options={RISK_OPTIONS} />
      <ProjectionFields control={control} />
    </FormScreen>
  );
}
