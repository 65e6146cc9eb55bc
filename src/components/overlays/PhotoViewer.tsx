import { useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';
import { Column } from '../layout/Column';
import { createStyles } from '../theme/createStyles';
import { OverlayVisibilityContext } from './OverlayVisibilityContext';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoCount: number;
  initialIndex: number;
  /** Returns an element that fills its parent. */
  renderPhoto(index: number): ReactNode;
  onRemove?(index: number): void;
  onClose(): void;
}

/** A full-screen viewer, open while mounted. */
export function PhotoViewer({
  photoCount,
  initialIndex,
  renderPhoto,
  onRemove,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVisible = useContext(OverlayVisibilityContext);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const moveIndex = useCallback(
    (delta: number) => setIndex(current => (current + delta + photoCount) % photoCount),
    [photoCount],
  );

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
          <Column flex={1}>
            <AppText variant="subheading" color="onBrand">
              {photoCount > 1 &&
                t('common.photoPosition', { position: index + 1, total: photoCount })}
            </AppText>
          </Column>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              accessibilityLabel={t('common.removePhoto')}
              onPress={() => onRemove(index)}
            />
          )}
        </View>
        <ZoomablePhoto key={index} onSwipe={moveIndex}>
          {renderPhoto(index)}
        </ZoomablePhoto>
        {photoCount > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('common.previous')}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              icon="chevron-forward"
              accessibilityLabel={t('common.next')}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
