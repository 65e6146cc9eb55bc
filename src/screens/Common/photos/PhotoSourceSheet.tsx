import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAction } from '../../../hooks/useAction';
import { usePlatform } from '../../../hooks/useServices';
import type { PickedFile } from '../../../platform/files';
import { PermissionBanner } from '../PermissionBanner';

interface PhotoSourceSheetProps {
  onPick(photo: PickedFile): Promise<void>;
  onClose(): void;
}

/** Offers the camera and the gallery, or the gallery alone once the camera is denied. */
export function PhotoSourceSheet({ onPick, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { filePicker, permissions } = usePlatform();
  const { runAction, errorMessage } = useAction();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The sheet stays open meanwhile, because iOS cannot present a picker from a closing modal.
  const pickPhoto = (source: 'camera' | 'gallery') =>
    runAction(async () => {
      if (source === 'camera' && !(await permissions.requestPermission('camera'))) {
        setIsCameraDenied(true);
        return;
      }
      const photo = await filePicker.pickPhoto(source);
      if (photo) {
        await onPick(photo);
        onClose();
      }
    });

  return (
    <Sheet title={t('common.addPhoto')} errorMessage={errorMessage} onClose={onClose}>
      {isCameraDenied && <PermissionBanner message={t('common.cameraDenied')} />}
      {!isCameraDenied && (
        <Button icon="camera" label={t('common.takePhoto')} onPress={() => pickPhoto('camera')} />
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label={t('common.chooseFromGallery')}
        onPress={() => pickPhoto('gallery')}
      />
    </Sheet>
  );
}
