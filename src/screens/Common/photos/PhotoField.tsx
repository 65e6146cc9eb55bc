import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { createStyles } from '../../../components/theme/createStyles';
import { radius } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import type { PickedFile } from '../../../platform/files';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoStrip, THUMBNAIL_SIZE } from './PhotoStrip';

interface PhotoFieldProps {
  photoIds: string[];
  maxCount?: number;
  onChange(photoIds: string[]): void;
}

/** The photos upload by themselves once a saved record returns their ids from getFileIds. */
export function PhotoField({ photoIds, maxCount = LIMITS.photoCount, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useAccount();
  const [isPicking, setIsPicking] = useState(false);

  async function addPhoto(photo: PickedFile) {
    onChange([...photoIds, await files.importFile(photo)]);
  }

  return (
    <PhotoStrip
      photoIds={photoIds}
      onRemove={removedId => onChange(photoIds.filter(id => id !== removedId))}
    >
      {photoIds.length < maxCount && (
        <Touchable
          aria-label={t('common.addPhoto')}
          onPress={() => setIsPicking(true)}
          style={styles.addButton}
        >
          <Icon name="camera-outline" size={24} color="brand" />
        </Touchable>
      )}
      {maxCount > 1 && photoIds.length > 0 && (
        <AppText variant="caption" color="muted" style={styles.count}>
          {t('common.countOfTotal', { value: photoIds.length, total: maxCount })}
        </AppText>
      )}
      {isPicking && <PhotoSourceSheet onPick={addPhoto} onClose={() => setIsPicking(false)} />}
    </PhotoStrip>
  );
}

const useStyles = createStyles(({ tones }) => ({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.brand.text,
    backgroundColor: tones.brand.fill,
  },
  count: { marginLeft: 'auto' },
}));
