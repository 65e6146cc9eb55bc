import { Image, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { createStyles } from '../../../components/theme/createStyles';
import { useFileUri } from '../../../hooks/useFileUri';

interface StoredPhotoProps {
  fileId: string;
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent with a stored photo, or with a placeholder until the photo is available. */
export function StoredPhoto({ fileId, resizeMode = 'cover' }: StoredPhotoProps) {
  const styles = useStyles();
  const { data: uri, isError } = useFileUri(fileId);

  if (uri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        accessibilityIgnoresInvertColors
        style={styles.photo}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} size={22} color="neutral" />
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  photo: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.neutral.fill,
  },
}));
