import { createContext, memo, useContext } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import { createStyles } from '../theme/createStyles';

export interface ConnectionNotice {
  icon: IconName;
  message: string;
}

/** Set while the device is offline or a download is in progress. */
export const ConnectionNoticeContext = createContext<ConnectionNotice | null>(null);

export const ConnectionBanner = memo(function ConnectionBannerContent() {
  const styles = useStyles();
  const notice = useContext(ConnectionNoticeContext);
  if (!notice) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name={notice.icon} color="neutral" />
      <AppText variant="caption" color="neutral">
        {notice.message}
      </AppText>
    </View>
  );
});

const useStyles = createStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: tones.neutral.fill,
  },
}));
