import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../../domain/billing/quote';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import type { LabelledAction } from '../../../components/controls/Button';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { QUOTE_STATUS_TONES } from '../../../constants/statusTones';
import { useFormatters } from '../../../hooks/useFormatters';
import { getQuoteTitle } from '../../../services/jobs/documents/billText';
import { joinDetails } from '../../../utils/joinDetails';
import { BillCard } from './BillCard';

export const QuoteSection = memo(function QuoteSectionContent({
  quote,
  action,
}: {
  quote: Quote;
  action?: LabelledAction;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const revisionText = t('billing.revision', { revision: quote.revision });

  return (
    <>
      <SectionTitle title={getQuoteTitle(t, quote)} action={action} />
      <BillCard
        bill={quote}
        caption={joinDetails(formatDateTime(quote.issuedAt), quote.revision > 1 && revisionText)}
        statusPill={
          <Pill
            tone={QUOTE_STATUS_TONES[quote.status]}
            label={t(`billing.quoteStatuses.${quote.status}`)}
          />
        }
      >
        {quote.approval && (
          <AppText variant="caption" color="muted">
            {joinDetails(
              t(`billing.approvals.${quote.approval.channel}`),
              revisionText,
              formatDateTime(quote.approval.at),
            )}
          </AppText>
        )}
      </BillCard>
    </>
  );
});
