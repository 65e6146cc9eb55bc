import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { VehicleDocument } from '../../../domain/documents/vehicleDocument';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import { Button } from '../../components/controls/Button';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { useVehicleOverview } from '../../hooks/useVehicleOverview';
import type { RouteProps } from '../../navigation/routes';
import { removeLocalFile } from '../../services/vehicles/removeLocalFile';
import { viewStoredFile } from '../../services/vehicles/viewStoredFile';
import { getDocumentName } from '../../utils/describeDocument';
import { joinDetails } from '../../utils/joinDetails';
import { DocumentAvailability } from './components/DocumentAvailability';
import { DocumentPreview } from './components/DocumentPreview';
import { DocumentValidityCard } from './components/DocumentValidityCard';
import { describeValidity } from './describeValidity';

const PREVIEW_HEIGHT = 260;

function DocumentDetail({ document }: { document: VehicleDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const { data: overview } = useVehicleOverview(document.vehicleId);
  const validity = overview && describeValidity(t, overview, document);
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

  function renderFooter() {
    if (!validity || validity.isRenewed) {
      return <Button {...openAction} />;
    }
    const renewAction = { label: t('documents.renew'), onPress: () => openForm(true) };
    return validity.isRenewalDue ? (
      <ButtonPair secondary={openAction} primary={renewAction} />
    ) : (
      <ButtonPair secondary={renewAction} primary={openAction} />
    );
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
      footer={renderFooter()}
    >
      {overview && <DocumentValidityCard overview={overview} document={document} />}
      <Card>
        <Touchable aria-label={t('documents.openFullScreen')} onPress={openAction.onPress}>
          <DocumentPreview fileId={document.fileId} height={PREVIEW_HEIGHT} />
        </Touchable>
        <DocumentAvailability fileId={document.fileId} />
      </Card>
      <Button
        variant="link"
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
