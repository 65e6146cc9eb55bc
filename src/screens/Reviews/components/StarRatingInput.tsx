import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { sizes } from '../../../constants/theme';
import { STAR_RATINGS } from './StarRating';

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
      {STAR_RATINGS.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('reviews.stars', { count: value })}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={styles.touchTarget}
        >
          <Icon name={value <= rating ? 'star' : 'star-outline'} size={32} color="rating" />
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
