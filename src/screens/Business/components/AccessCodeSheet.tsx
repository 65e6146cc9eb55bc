import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAccessCode, type IssuedCode } from '../../../../domain/business/accessCode';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { createStyles } from '../../../components/theme/createStyles';
import { radius, spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../hooks/useServices';
import { OnlineButton } from '../../Common/OnlineButton';

interface AccessCodeSheetProps {
  title: string;
  instructions: string;
  issueCode(): Promise<IssuedCode>;
  getShareText(formattedCode: string): string;
  onClose(): void;
}

/** Issues a single-use code on request, and shares it. The server keeps only its hash. */
export function AccessCodeSheet({
  title,
  instructions,
  issueCode,
  getShareText,
  onClose,
}: AccessCodeSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { sharing } = usePlatform();
  const { runAction, errorMessage } = useAction();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);

  const footer = issuedCode ? (
    <Button
      icon="share-social-outline"
      label={t('business.codes.share')}
      onPress={() =>
        runAction(() => sharing.shareText(getShareText(formatAccessCode(issuedCode.code))))
      }
    />
  ) : (
    <OnlineButton
      label={t('business.codes.create')}
      onPress={() => runAction(async () => setIssuedCode(await issueCode()))}
    />
  );

  return (
    <Sheet title={title} errorMessage={errorMessage} footer={footer} onClose={onClose}>
      <AppText color="muted">{instructions}</AppText>
      {issuedCode && (
        <View style={styles.codeBox}>
          <AppText selectable variant="display" color="brand" align="center" style={styles.code}>
            {formatAccessCode(issuedCode.code)}
          </AppText>
          <AppText variant="caption" color="brand" align="center">
            {t('business.codes.expiry', { time: formatDateTime(issuedCode.expiresAt) })}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="muted">
        {t('business.codes.singleUse')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createStyles(({ tones }) => ({
  codeBox: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: tones.brand.fill,
  },
  code: { letterSpacing: 3 },
}));
