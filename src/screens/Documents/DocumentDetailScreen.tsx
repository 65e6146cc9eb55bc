import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDocumentRenewed } from '../../../domain/documents/documentStatus';
import type { VehicleDocument } from '../../../domain/documents/vehicleDocument';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { Button } from '../../components/controls/Button';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Banner } from '../../components/feedback/Banner';
import { ListCard } from '../../components/layout/ListCard';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFileUri } from '../../hooks/useFileUri';
import { useRecord } from '../../hooks/useRecords';
import { useVehicleOverview } from '../../hooks/useVehicleOverview';
import type { RouteProps } from '../../navigation/routes';
import { removeLocalFile } from '../../services/vehicles/removeLocalFile';
import { viewStoredFile } from '../../services/vehicles/viewStoredFile';
import { getDocumentName } from '../../utils/describeDocument';
import { joinDetails } from '../../utils/joinDetails';
import { DocumentPreview } from './components/DocumentPreview';
import { DocumentRow } from './components/DocumentRow';

const PREVIEW_HEIGHT = 260;

/** Downloads the file, so that a document that was opened once is available offline. */
function AvailabilityBanner({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const { status } = useFileUri(fileId);

  switch (status) {
    case 'success':
      return (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('documents.availableOffline')}
        />
      );
    case 'pending':
      return (
        <Banner tone="neutral" icon="cloud-download-outline" message={t('documents.downloading')} />
      );
    case 'error':
      return (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('documents.notDownloaded')}
        />
      );
  }
}

function DocumentDetail({ document }: { document: VehicleDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const { data: overview } = useVehicleOverview(document.vehicleId);
  const canRenew =
    overview && document.expiresOn !== null && !isDocumentRenewed(document, overview.documents);
  const openAction = {
    label: t('documents.open'),
    onPress: () => runAction(() => viewStoredFile(account, document.fileId)),
  };
  const openForm = (isRenewal: boolean) =>
    navigation.navigate('DocumentForm', { documentId: document.id, isRenewal });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await account.outbox.removeRecord('documents', document.id);
      navigation.goBack();
      showToast(t('documents.deleted'));
      await removeLocalFile(account, document.fileId);
    }
  }

  return (
    <Screen
      title={getDocumentName(t, document)}
      subtitle={
        overview ? joinDetails(getVehicleName(overview.vehicle), overview.vehicle.plate) : undefined
      }
      actions={
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('documents.edit')}
          onPress={() => openForm(false)}
        />
      }
      errorMessage={errorMessage}
      footer={
        canRenew ? (
          <ButtonPair
            secondary={{ label: t('documents.renew'), onPress: () => openForm(true) }}
            primary={openAction}
          />
        ) : (
          <Button {...openAction} />
        )
      }
    >
      {overview && (
        <ListCard>
          <DocumentRow overview={overview} document={document} />
        </ListCard>
      )}
      <Touchable aria-label={t('documents.openFullScreen')} onPress={openAction.onPress}>
        <DocumentPreview fileId={document.fileId} height={PREVIEW_HEIGHT} />
      </Touchable>
      <AvailabilityBanner fileId={document.fileId} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('documents.delete')}
        onPress={() => runAction(confirmDeletion)}
      />
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: RouteProps<'DocumentDetail'>) {
  const { t } = useTranslation();
  const query = useRecord('documents', route.params.documentId);

  return (
    <QueryScreen title={t('changes.documents')} query={query}>
      {document => <DocumentDetail document={document} />}
    </QueryScreen>
  );
}
