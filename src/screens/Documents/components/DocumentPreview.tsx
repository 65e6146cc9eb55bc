import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { createStyles } from '../../../components/theme/createStyles';
import { radius, spacing } from '../../../constants/theme';
import { StoredPhoto } from '../../Common/photos/StoredPhoto';

export function DocumentPreview({ fileId, height }: { fileId: string; height: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPdf = fileId.endsWith('.pdf');

  return (
    <View style={[styles.frame, { height }]}>
      {isPdf ? (
        <View style={styles.pdf}>
          <IconCircle icon="document-text" tone="gradient" size="large" />
          <AppText variant="bodyStrong">{t('documents.pdfFile')}</AppText>
        </View>
      ) : (
        <StoredPhoto fileId={fileId} resizeMode="contain" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  frame: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: tones.neutral.fill },
  pdf: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}));
