import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { PhotoViewer } from '../../../components/overlays/PhotoViewer';
import { radius } from '../../../constants/theme';
import { StoredPhoto } from '../../Common/photos/StoredPhoto';

/** A wide photo that opens the full-screen viewer. */
export function PartPhoto({ photoId }: { photoId: string }) {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('stock.photo')}
        onPress={() => setIsViewing(true)}
        style={styles.photo}
      >
        <StoredPhoto fileId={photoId} />
      </Touchable>
      {isViewing && (
        <PhotoViewer
          photoCount={1}
          initialIndex={0}
          renderPhoto={() => <StoredPhoto fileId={photoId} resizeMode="contain" />}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, borderRadius: radius.card, overflow: 'hidden' },
});
