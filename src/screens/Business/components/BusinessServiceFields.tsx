import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GARAGE_SERVICES } from '../../../../domain/business/business';
import { AppText } from '../../../components/content/AppText';
import { Chip } from '../../../components/controls/Chip';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { ListCard } from '../../../components/layout/ListCard';
import { spacing } from '../../../constants/theme';
import { toggleItem } from '../../../utils/toggleItem';
import type { BusinessForm } from '../hooks/useBusinessForm';

export function BusinessServiceFields({ form }: { form: BusinessForm }) {
  const { t } = useTranslation();
  const services = useController({ control: form.control, name: 'services' }).field;
  const isMobile = useController({ control: form.control, name: 'isMobile' }).field;

  return (
    <>
      <AppText color="muted">{t('business.servicesHint')}</AppText>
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
          icon="bicycle-outline"
          title={t('business.isMobile')}
          isOn={isMobile.value}
          onChange={isMobile.onChange}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  services: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
