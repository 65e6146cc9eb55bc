import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { PhotoViewer } from '../../../components/overlays/PhotoViewer';
import { createStyles } from '../../../components/theme/createStyles';
import { radius, spacing } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PhotoContent } from '../../../services/messaging/messageCipher';

/** A message arrives before its photo is uploaded, so a failed download is polled. */
const RETRY_INTERVAL_MS = 1000;
const PHOTO_WIDTH = 220;

export function MessagePhoto({ photo }: { photo: PhotoContent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { messenger } = useAccount();
  const isOnline = useIsOnline();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { data: uri } = useQuery({
    queryKey: ['messagePhoto', photo.fileId, photo.fileKey],
    queryFn: () => messenger.fetchPhotoUri(photo),
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      isOnline && state.status === 'error' && RETRY_INTERVAL_MS * state.errorUpdateCount,
  });

  if (!uri) {
    const pendingText = t(isOnline ? 'messages.photoLoading' : 'messages.photoOffline');
    return (
      <View style={[styles.frame, styles.placeholder]}>
        <Icon
          name={uri === null ? 'alert-circle-outline' : 'image-outline'}
          size={32}
          color="neutral"
        />
        <AppText variant="caption" color="neutral" align="center">
          {uri === null ? t('messages.previews.corrupt') : pendingText}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('messages.viewPhoto')}
        style={styles.frame}
        onPress={() => setIsViewerOpen(true)}
      >
        <Image source={{ uri }} style={styles.image} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photoCount={1}
          initialIndex={0}
          renderPhoto={() => <Image source={{ uri }} resizeMode="contain" style={styles.image} />}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  frame: {
    width: PHOTO_WIDTH,
    maxWidth: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: tones.neutral.fill,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  image: { width: '100%', height: '100%' },
}));
