import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../../../../domain/reviews/review';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { sizes } from '../../../constants/theme';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function StarRating({ rating }: { rating: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: rating })}
      style={styles.stars}
    >
      {RATINGS.map(value => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={16}
          color="warning"
        />
      ))}
    </View>
  );
}

export function StarRatingInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange(rating: number): void;
}) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={styles.stars}>
      {RATINGS.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('reviews.stars', { count: value })}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={styles.touchTarget}
        >
          <Icon name={value <= rating ? 'star' : 'star-outline'} size={32} color="warning" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: 1 },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
