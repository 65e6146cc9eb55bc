import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { IconCircle } from '../content/IconCircle';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Row';
import { createStyles } from '../theme/createStyles';

const MIN_CLOSING_DISTANCE = 40;

/** A sheet's handle, title and close button. A downward swipe on it also closes the sheet. */
export function SheetHeader({ title, onClose }: { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease(_event, { dy }) {
          if (dy > MIN_CLOSING_DISTANCE) {
            onClose();
          }
        },
      }),
    [onClose],
  );

  return (
    <View {...panHandlers} style={styles.header}>
      <View style={styles.handle} />
      <Row gap="xs" justify="space-between">
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <Touchable aria-label={t('common.close')} onPress={onClose} style={styles.closeButton}>
          <IconCircle icon="close" tone="neutral" size="small" />
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingTop: 10,
    paddingLeft: spacing.gutter,
    paddingRight: 14,
    paddingBottom: spacing.xs,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  title: { paddingVertical: spacing.sm },
  closeButton: { padding: 6 },
}));
