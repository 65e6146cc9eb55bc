import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../../../../domain/reviews/review';
import { Icon } from '../../../components/content/Icon';

export const STAR_RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function StarRating({ rating }: { rating: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: rating })}
      style={styles.stars}
    >
      {STAR_RATINGS.map(value => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={16}
          color="rating"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 1 } });
