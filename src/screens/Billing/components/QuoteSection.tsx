import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../../domain/billing/quote';
import { Pill } from '../../../components/content/Pill';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { QUOTE_STATUS_TONES } from '../../../constants/statusTones';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { BillCard } from './BillCard';

export function QuoteSection({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <SectionTitle title={t('billing.quote')} />
      <BillCard
        bill={quote}
        caption={joinDetails(
          formatDateTime(quote.issuedAt),
          quote.revision > 1 && t('billing.revision', { revision: quote.revision }),
        )}
        statusPill={
          <Pill
            tone={QUOTE_STATUS_TONES[quote.status]}
            label={t(`billing.quoteStatuses.${quote.status}`)}
          />
        }
      />
    </>
  );
}
