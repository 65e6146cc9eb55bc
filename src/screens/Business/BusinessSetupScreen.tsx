import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepProgress } from '../../components/content/StepProgress';
import { Button } from '../../components/controls/Button';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RouteProps } from '../../navigation/routes';
import { OnlineButton } from '../Common/OnlineButton';
import { BusinessContactFields } from './components/BusinessContactFields';
import { BusinessHoursFields } from './components/BusinessHoursFields';
import { BusinessPaymentFields } from './components/BusinessPaymentFields';
import { BusinessServiceFields } from './components/BusinessServiceFields';
import { useBusinessForm } from './hooks/useBusinessForm';

const STEP_COUNT = 2;

/** Step 1 has the required fields, and step 2 the optional ones. Creating needs a connection. */
export function BusinessSetupScreen({ route, navigation }: RouteProps<'BusinessSetup'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const form = useBusinessForm();
  const [step, setStep] = useState(1);

  useUnsavedChangesGuard(form.formState.isDirty && step === 1);
  // Going back from step 2 returns to step 1. Only submitForm leaves it, through popToTop.
  usePreventRemove(step === 2, ({ data: { action } }) =>
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : setStep(1),
  );

  // An error in an optional field is shown on step 2, so it does not block this step.
  const submitFirstStep = form.handleSubmit(
    () => setStep(2),
    ({ name, phone, landmark, position }) => setStep(name || phone || landmark || position ? 1 : 2),
  );
  const submitForm = form.handleSubmit(values =>
    runAction(async () => {
      await account.callFunction('createBusiness', { ...values, kind });
      navigation.popToTop();
    }),
  );
  const headerProps = {
    title: t(`business.setup.${kind}`),
    subtitle: t('common.stepOfTotal', { step, total: STEP_COUNT }),
  };

  if (step === 1) {
    return (
      <Screen
        {...headerProps}
        errorMessage={form.formState.errors.position && t('business.positionRequired')}
        footer={<Button label={t('common.continue')} onPress={submitFirstStep} />}
      >
        <StepProgress completedCount={step} stepCount={STEP_COUNT} />
        <BusinessContactFields form={form} />
      </Screen>
    );
  }
  return (
    <Screen
      key={step}
      {...headerProps}
      errorMessage={errorMessage}
      footer={<OnlineButton label={t(`business.create.${kind}`)} onPress={submitForm} />}
    >
      <StepProgress completedCount={step} stepCount={STEP_COUNT} />
      {kind === 'garage' && (
        <>
          <SectionTitle title={t('business.sections.services')} />
          <BusinessServiceFields form={form} />
        </>
      )}
      <SectionTitle title={t('business.sections.payments')} />
      <BusinessPaymentFields form={form} kind={kind} />
      <SectionTitle title={t('business.sections.hours')} />
      <BusinessHoursFields form={form} />
    </Screen>
  );
}
