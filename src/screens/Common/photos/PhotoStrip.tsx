import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Row';
import { PhotoViewer } from '../../../components/overlays/PhotoViewer';
import { radius } from '../../../constants/theme';
import { StoredPhoto } from './StoredPhoto';

export const THUMBNAIL_SIZE = 64;

interface PhotoStripProps {
  photoIds: string[];
  onRemove?(photoId: string): void;
  /** Shown after the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({ photoIds, onRemove, children }: PhotoStripProps) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const getPhotoId = (index: number) => photoIds[index] ?? '';

  function removePhoto(index: number) {
    setViewedIndex(null);
    onRemove?.(getPhotoId(index));
  }

  return (
    <Row gap="sm" canWrap>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('common.photoPosition', { position: index + 1, total: photoIds.length })}
          onPress={() => setViewedIndex(index)}
          style={styles.thumbnail}
        >
          <StoredPhoto fileId={photoId} />
        </Touchable>
      ))}
      {children}
      {viewedIndex !== null && (
        <PhotoViewer
          photoCount={photoIds.length}
          initialIndex={viewedIndex}
          renderPhoto={index => <StoredPhoto fileId={getPhotoId(index)} resizeMode="contain" />}
          onRemove={onRemove && removePhoto}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
