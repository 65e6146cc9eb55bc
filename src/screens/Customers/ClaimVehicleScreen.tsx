import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { VehicleClaimResult } from '../../../domain/customers/vehicleClaim';
import { FUEL_TYPES, vehicleSchema } from '../../../domain/vehicles/vehicle';
import { AppText } from '../../components/content/AppText';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { OptionField } from '../../components/forms/OptionField';
import { ListCard } from '../../components/layout/ListCard';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import { integerField } from '../../utils/formFields';
import { AccessCodeForm } from '../Business/components/AccessCodeForm';
import { OnlineButton } from '../Common/OnlineButton';
import { SignInPrompt } from '../Common/SignInPrompt';
import { VehiclePlateRow } from './components/VehiclePlateRow';

const detailsFormSchema = z.object({
  year: integerField.pipe(vehicleSchema.shape.year),
  fuelType: z.enum(FUEL_TYPES),
});
type VehicleDetails = z.output<typeof detailsFormSchema>;

interface ClaimDetailsFormProps {
  claim: VehicleClaimResult;
  onSubmit(details: VehicleDetails): Promise<unknown>;
}

function ClaimDetailsForm({ claim, onSubmit }: ClaimDetailsFormProps) {
  const { t } = useTranslation();
  const form = useZodForm(detailsFormSchema, { year: '', fuelType: 'petrol' });
  const fuelType = useController({ control: form.control, name: 'fuelType' }).field;
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: onSubmit,
    successMessage: t('customers.claimed', { plate: claim.plate }),
  });

  return (
    <Screen
      title={t('customers.claimTitle')}
      errorMessage={errorMessage}
      footer={<OnlineButton label={t('customers.addToAccount')} onPress={submitForm} />}
    >
      <ListCard>
        <VehiclePlateRow
          type={claim.vehicleType}
          name={claim.vehicleName}
          plate={claim.plate}
          subtitle={t('jobs.jobCount', { count: claim.jobCount })}
        />
      </ListCard>
      <AppText color="muted">{t('customers.claimDetailsHint')}</AppText>
      <FieldRow>
        <FormTextField
          form={form}
          name="year"
          kind="integer"
          autoFocus
          label={t('vehicles.year')}
        />
        <OptionField
          label={t('vehicles.fuelType')}
          options={FUEL_TYPES.map(value => ({ value, label: t(`vehicles.fuelTypes.${value}`) }))}
          value={fuelType.value}
          onChange={fuelType.onChange}
        />
      </FieldRow>
    </Screen>
  );
}

export function ClaimVehicleScreen({ navigation }: RouteProps<'ClaimVehicle'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const [pendingClaim, setPendingClaim] = useState<{
    code: string;
    claim: VehicleClaimResult;
  } | null>(null);

  async function submitCode(code: string) {
    const claim = await account.callFunction('claimVehicle', { code });
    if (claim.vehicleId) {
      showToast(t('customers.claimed', { plate: claim.plate }));
      navigation.goBack();
    } else {
      setPendingClaim({ code, claim });
    }
  }

  if (account.isGuest) {
    return (
      <Screen title={t('customers.claimTitle')}>
        <SignInPrompt message={t('customers.claimSignIn')} />
      </Screen>
    );
  }
  if (pendingClaim) {
    return (
      <ClaimDetailsForm
        claim={pendingClaim.claim}
        onSubmit={details =>
          account.callFunction('claimVehicle', { code: pendingClaim.code, details })
        }
      />
    );
  }
  return (
    <AccessCodeForm
      title={t('customers.claimTitle')}
      icon="key"
      instructions={t('customers.claimInstructions')}
      submitLabel={t('common.continue')}
      onSubmit={submitCode}
    />
  );
}
