import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LANGUAGES, type Language } from '../../../../domain/account/profile';
import { Icon, type IconName } from '../../../components/content/Icon';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { LANGUAGE_NAMES } from '../../../i18n/createI18n';
import { getQuoteTitle } from '../../../services/jobs/documents/billText';
import type { DocumentLocale } from '../../../services/jobs/documents/DocumentLocale';
import {
  shareJobDocument,
  type JobDocument,
} from '../../../services/jobs/documents/shareJobDocument';
import type { JobRecords } from '../../../services/jobs/loadJobRecords';
import { joinDetails } from '../../../utils/joinDetails';
import { useDocumentLocale } from '../../Billing/hooks/useDocumentLocale';

function describeJobDocument(
  { t, formatDateTime, formatMoney, formatReference }: DocumentLocale,
  { kind, record }: JobDocument,
): {
  icon: IconName;
  title: string;
  subtitle: string;
} {
  switch (kind) {
    case 'invoice':
      return {
        icon: 'document-text-outline',
        title: t('billing.invoice'),
        subtitle: joinDetails(formatReference('INV', record), formatMoney(record.total)),
      };
    case 'receipt':
      return {
        icon: 'receipt-outline',
        title: t('payments.receipt'),
        subtitle: joinDetails(formatDateTime(record.at), formatMoney(record.amount)),
      };
    case 'quote':
      return {
        icon: 'pricetag-outline',
        title: getQuoteTitle(t, record),
        subtitle: formatMoney(record.total),
      };
    case 'inspection':
      return {
        icon: 'clipboard-outline',
        title: t('inspections.report'),
        subtitle: formatDateTime(record.at),
      };
  }
}

export interface ShareDocumentProps {
  records: JobRecords;
  documents: JobDocument[];
}

export function ShareDocumentSheet({
  records,
  documents,
  onClose,
}: ShareDocumentProps & { onClose(): void }) {
  const { t, i18n } = useTranslation();
  const account = useAccount();
  const { runAction, errorMessage } = useAction();
  const [language, setLanguage] = useState(i18n.language as Language);
  const [sharedRecordId, setSharedRecordId] = useState<string | null>(null);
  const appLocale = useDocumentLocale();
  const documentLocale = useDocumentLocale(language);

  // The sheet stays open, because iOS cannot present the share dialog from a closing modal.
  async function shareDocument(document: JobDocument) {
    if (sharedRecordId === null) {
      setSharedRecordId(document.record.id);
      await runAction(() => shareJobDocument(account, documentLocale, records, document));
      setSharedRecordId(null);
    }
  }

  return (
    <Sheet title={t('billing.sharePdf')} errorMessage={errorMessage} onClose={onClose}>
      <FieldFrame label={t('billing.documentLanguage')}>
        <SegmentedControl<Language>
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
      </FieldFrame>
      <Column>
        {documents.map(document => (
          <ListRow
            key={document.record.id}
            {...describeJobDocument(appLocale, document)}
            trailing={
              document.record.id === sharedRecordId ? (
                <ActivityIndicator />
              ) : (
                <Icon name="share-social-outline" color="brand" />
              )
            }
            onPress={() => shareDocument(document)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
