import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentTile } from '../../../components/controls/AttachmentTile';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FieldRow } from '../../../components/forms/FieldRow';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { usePlatform } from '../../../hooks/useServices';
import type { PickedFile } from '../../../platform/files';
import { PhotoSourceSheet } from '../../Common/photos/PhotoSourceSheet';
import { DocumentPreview } from './DocumentPreview';

const PREVIEW_HEIGHT = 140;

interface DocumentFileFieldProps {
  fileId: string;
  errorMessage?: string;
  onChange(fileId: string): void;
}

export function DocumentFileField({ fileId, errorMessage, onChange }: DocumentFileFieldProps) {
  const { t } = useTranslation();
  const { files } = useAccount();
  const { filePicker } = usePlatform();
  const pickAction = useAction();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);

  async function importFile(file: PickedFile | null) {
    if (file) {
      onChange(await files.importFile(file));
      pickAction.clearError();
    }
  }
  const pickPdf = () =>
    pickAction.runAction(async () => importFile(await filePicker.pickDocument('pdf')));

  return (
    <FieldFrame
      label={t('documents.file')}
      hint={t('documents.fileHint')}
      errorMessage={pickAction.errorMessage ?? errorMessage}
    >
      {fileId !== '' && <DocumentPreview fileId={fileId} height={PREVIEW_HEIGHT} />}
      <FieldRow>
        <AttachmentTile
          icon="camera-outline"
          label={t('vehicles.photo')}
          onPress={() => setIsPickingPhoto(true)}
        />
        <AttachmentTile icon="document-outline" label={t('documents.pdf')} onPress={pickPdf} />
      </FieldRow>
      {isPickingPhoto && (
        <PhotoSourceSheet onPick={importFile} onClose={() => setIsPickingPhoto(false)} />
      )}
    </FieldFrame>
  );
}
