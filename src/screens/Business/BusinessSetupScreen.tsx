import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GARAGE_SERVICES, newBusinessSchema } from '../../../domain/business/business';
import { formatPhone } from '../../../domain/input/phoneNumber';
import { positionSchema } from '../../../domain/records/fieldSchemas';
import { Chip } from '../../components/controls/Chip';
import { FormTextField } from '../../components/forms/FormTextField';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Screen } from '../../components/screen/Screen';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { RouteProps } from '../../navigation/routes';
import { phoneField } from '../../utils/formFields';
import { toggleItem } from '../../utils/toggleItem';
import { OnlineButton } from '../Common/OnlineButton';
import { PositionField } from './components/PositionField';

const formSchema = newBusinessSchema.pick({ name: true, landmark: true, services: true }).extend({
  phone: phoneField,
  position: positionSchema.nullable().pipe(positionSchema),
});

export function BusinessSetupScreen({ route, navigation }: RouteProps<'BusinessSetup'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const { profile } = useIdentity();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, {
    name: '',
    phone: formatPhone(profile?.phone ?? ''),
    landmark: '',
    services: [],
    position: null,
  });
  const position = useController({ control: form.control, name: 'position' });
  const services = useController({ control: form.control, name: 'services' }).field;
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(({ position: coordinates, ...values }) =>
    runAction(async () => {
      await account.callFunction('createBusiness', { ...values, ...coordinates, kind });
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(`business.setup.${kind}`)}
      errorMessage={errorMessage}
      footer={<OnlineButton label={t(`business.create.${kind}`)} onPress={submitForm} />}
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
        value={position.field.value}
        onChange={position.field.onChange}
        errorMessage={position.fieldState.error && t('business.positionRequired')}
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
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  services: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
