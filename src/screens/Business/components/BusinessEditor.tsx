import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { STANDARD_TAX_RATE_PCT, taxRateSchema } from '../../../../domain/billing/pricing';
import {
  GARAGE_SERVICES,
  newBusinessSchema,
  type Business,
  type BusinessKind,
} from '../../../../domain/business/business';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import { positionSchema } from '../../../../domain/records/fieldSchemas';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Screen } from '../../../components/screen/Screen';
import { spacing } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useIdentity } from '../../../hooks/useIdentity';
import { useZodForm } from '../../../hooks/useZodForm';
import { percentageField, phoneField } from '../../../utils/formFields';
import { toggleItem } from '../../../utils/toggleItem';
import { OnlineButton } from '../../Common/OnlineButton';
import { mobileMoneyCodeField, tinField } from '../digitFields';
import { OpeningHoursField } from './OpeningHoursField';
import { PositionField } from './PositionField';

const formSchema = newBusinessSchema.pick({ name: true, landmark: true, services: true }).extend({
  phone: phoneField,
  position: positionSchema.nullable().pipe(positionSchema),
  isMobile: z.boolean(),
  openingHours: newBusinessSchema.shape.openingHours.unwrap(),
  mobileMoneyCode: mobileMoneyCodeField,
  tin: tinField,
  defaultTaxRatePct: percentageField.pipe(taxRateSchema),
});

interface BusinessEditorProps {
  kind: BusinessKind;
  /** Omitted to create the business, which needs a connection. */
  business?: Business;
}

export function BusinessEditor({ kind, business }: BusinessEditorProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const account = useAccount();
  const { profile } = useIdentity();
  const form = useZodForm(formSchema, {
    name: business?.name ?? '',
    phone: formatPhone(business?.phone ?? profile?.phone ?? ''),
    landmark: business?.landmark ?? '',
    position: business ? { lat: business.lat, lng: business.lng } : null,
    services: business?.services ?? [],
    isMobile: business?.isMobile ?? false,
    openingHours: business?.openingHours ?? null,
    mobileMoneyCode: business?.mobileMoneyCode ?? '',
    tin: business?.tin ?? '',
    defaultTaxRatePct: formatQuantity(business?.defaultTaxRatePct ?? STANDARD_TAX_RATE_PCT),
  });
  const { errors } = form.formState;
  const position = useController({ control: form.control, name: 'position' }).field;
  const services = useController({ control: form.control, name: 'services' }).field;
  const isMobile = useController({ control: form.control, name: 'isMobile' }).field;
  const openingHours = useController({ control: form.control, name: 'openingHours' }).field;
  const { submitForm, errorMessage } = useFormSubmission(form, {
    saveValues: ({ position: coordinates, ...values }) =>
      business
        ? account.outbox.submitCommand('updateBusiness', {
            ...values,
            ...coordinates,
            businessId: business.id,
          })
        : account.callFunction('createBusiness', { ...values, ...coordinates, kind }),
    successMessage: t('business.saved'),
  });

  return (
    <Screen
      title={t(business ? `business.profile.${kind}` : `business.setup.${kind}`)}
      errorMessage={errors.position ? t('business.positionRequired') : errorMessage}
      footer={
        business ? (
          <Button label={t('common.save')} onPress={submitForm} />
        ) : (
          <OnlineButton label={t(`business.create.${kind}`)} onPress={submitForm} />
        )
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        kind="name"
        label={t('business.name')}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="landmark"
        kind="phone"
        label={t('common.phone')}
      />
      <SectionTitle title={t('business.location')} />
      <FormTextField
        form={form}
        name="landmark"
        label={t('business.landmark')}
        placeholder={t('business.landmarkPlaceholder')}
      />
      <PositionField
        value={position.value}
        onChange={position.onChange}
        errorMessage={errors.position?.message}
      />
      {kind === 'garage' && (
        <>
          <SectionTitle title={t('business.servicesTitle')} />
          <View style={styles.services}>
            {GARAGE_SERVICES.map(service => (
              <Chip
                key={service}
                label={t(`business.services.${service}`)}
                isSelected={services.value.includes(service)}
                onPress={() => services.onChange(toggleItem(services.value, service))}
              />
            ))}
          </View>
          <ListCard>
            <SwitchRow
              title={t('business.isMobile')}
              isOn={isMobile.value}
              onChange={isMobile.onChange}
            />
          </ListCard>
        </>
      )}
      <SectionTitle title={t('business.openingHours')} />
      <OpeningHoursField value={openingHours.value} onChange={openingHours.onChange} />
      <SectionTitle title={t('business.paymentsAndTax')} />
      <FormTextField
        form={form}
        name="mobileMoneyCode"
        nextName="tin"
        kind="integer"
        label={t('business.mobileMoneyCode')}
        placeholder={t('common.optional')}
        hint={t('business.mobileMoneyCodeHint')}
        errorMessage={errors.mobileMoneyCode && t('business.mobileMoneyCodeInvalid')}
      />
      <FormTextField
        form={form}
        name="tin"
        nextName="defaultTaxRatePct"
        kind="integer"
        label={t('business.tin')}
        placeholder={t('common.optional')}
        errorMessage={errors.tin && t('business.tinInvalid')}
      />
      <FormTextField
        form={form}
        name="defaultTaxRatePct"
        kind="decimal"
        unit="%"
        label={t('business.defaultTaxRate')}
        hint={t('business.defaultTaxRateHint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  services: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
