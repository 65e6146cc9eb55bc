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

interface SectionRowProps {
  section: BusinessSection;
  icon: IconName;
  /** Empty while the section has no value. */
  summary: string;
}

function SectionRow({ section, icon, summary }: SectionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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

/** One row per editable section, with its current values. */
export function BusinessSectionList({ business }: { business: Business }) {
  const { kind, services, openingHours, mobileMoneyCode, tin, defaultTaxRatePct } = business;
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const openDays = openingHours?.filter(hours => hours !== null) ?? [];

  const servicesSummary = services.map(service => t(`business.services.${service}`)).join(', ');
  const hoursTexts = [...new Set(openDays.map(formatDayHours))];
  const hoursSummary = joinDetails(
    openDays.length > 0 && t('business.openDayCount', { count: openDays.length }),
    hoursTexts.length === 1 && hoursTexts[0],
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
      <SectionRow section="contact" icon="location-outline" summary={business.landmark} />
      {kind === 'garage' && (
        <SectionRow section="services" icon="construct-outline" summary={servicesSummary} />
      )}
      <SectionRow section="hours" icon="time-outline" summary={hoursSummary} />
      <SectionRow section="payments" icon="cash-outline" summary={paymentsSummary} />
    </ListCard>
  );
}
