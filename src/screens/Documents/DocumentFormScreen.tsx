import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { DocumentEditor } from './components/DocumentEditor';

function ExistingDocumentEditor({
  documentId,
  isRenewal,
}: {
  documentId: string;
  isRenewal?: boolean;
}) {
  const { t } = useTranslation();
  const query = useRecord('documents', documentId);

  return (
    <QueryScreen title={t('changes.documents')} query={query}>
      {document =>
        isRenewal ? (
          <DocumentEditor vehicleId={document.vehicleId} renewedDocument={document} />
        ) : (
          <DocumentEditor vehicleId={document.vehicleId} editedDocument={document} />
        )
      }
    </QueryScreen>
  );
}

export function DocumentFormScreen({ route: { params } }: RouteProps<'DocumentForm'>) {
  return 'documentId' in params ? (
    <ExistingDocumentEditor {...params} />
  ) : (
    <DocumentEditor vehicleId={params.vehicleId} />
  );
}
