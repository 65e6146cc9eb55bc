import { StyleSheet, View } from 'react-native';
import type { Part } from '../../../../domain/stock/part';
import { IconCircle } from '../../../components/content/IconCircle';
import { radius } from '../../../constants/theme';
import { StoredPhoto } from '../../Common/photos/StoredPhoto';
import { PART_CATEGORY_ICONS } from '../partCategoryIcons';

export function PartThumbnail({ part }: { part: Pick<Part, 'photoId' | 'category'> }) {
  if (!part.photoId) {
    return <IconCircle icon={PART_CATEGORY_ICONS[part.category]} />;
  }
  return (
    <View style={styles.photo}>
      <StoredPhoto fileId={part.photoId} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44, borderRadius: radius.pill, overflow: 'hidden' },
});
