import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../../domain/business/business';
import { formatPhone } from '../../../../domain/input/phoneNumber';
import type { IconName } from '../../../components/content/Icon';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { preventWrapping } from '../../../utils/preventWrapping';
import type { BusinessSection } from '../BusinessEditorScreen';
import { formatDayHours } from '../formatDayHours';

/** One row per editable section, with its current values. */
export function BusinessSectionList({ business }: { business: Business }) {
  const { kind, services, openingHours, mobileMoneyCode, tin, defaultTaxRatePct } = business;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  const openDays = openingHours?.filter(hours => hours !== null) ?? [];

  function renderRow(section: BusinessSection, icon: IconName, summary: string) {
    return (
      <ListRow
        icon={icon}
        tone={summary ? 'brand' : 'warning'}
        title={t(`business.sections.${section}`)}
        subtitle={summary || t('business.notSet')}
        onPress={() => navigation.navigate('BusinessEditor', { section })}
      />
    );
  }

  const servicesSummary = services.map(service => t(`business.services.${service}`)).join(', ');
  const hoursSummary = joinDetails(
    openDays.length > 0 && t('business.openDayCount', { count: openDays.length }),
    ...new Set(openDays.map(formatDayHours)),
  );
  const taxSummary =
    defaultTaxRatePct > 0
      ? t('billing.vat', { rate: formatQuantity(defaultTaxRatePct) })
      : t('business.noVat');
  const paymentsSummary = joinDetails(
    kind === 'garage' && taxSummary,
    t('business.mobileMoneyCodeValue', {
      code: mobileMoneyCode ?? preventWrapping(formatPhone(business.phone)),
    }),
    tin && preventWrapping(t('billing.tinValue', { tin })),
  );

  return (
    <ListCard>
      {renderRow('contact', 'location-outline', business.landmark)}
      {kind === 'garage' && renderRow('services', 'construct-outline', servicesSummary)}
      {renderRow('hours', 'time-outline', hoursSummary)}
      {renderRow('payments', 'cash-outline', paymentsSummary)}
    </ListCard>
  );
}
