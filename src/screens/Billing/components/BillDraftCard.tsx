import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../../domain/billing/bill';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function BillDraftCard({ kind, draft }: { kind: 'quote' | 'invoice'; draft: Bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const routeName = kind === 'quote' ? 'QuoteEditor' : 'InvoiceEditor';

  return (
    <ListCard>
      <ListRow
        icon="create-outline"
        tone="neutral"
        title={joinDetails(t(`billing.drafts.${kind}`), formatMoney(draft.total))}
        subtitle={t('billing.drafts.hint')}
        onPress={() => navigation.navigate(routeName, { jobId: draft.jobId })}
      />
    </ListCard>
  );
}
