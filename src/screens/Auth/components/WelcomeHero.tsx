import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../../../../domain/account/profile';
import { AppLogo } from '../../../components/content/AppLogo';
import { AppText } from '../../../components/content/AppText';
import { Gradient } from '../../../components/content/Gradient';
import { HeaderChip } from '../../../components/controls/HeaderChip';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { radius, spacing } from '../../../constants/theme';
import { LANGUAGE_NAMES } from '../../../i18n/createI18n';
import { LanguageSheet } from '../../Common/LanguageSheet';

export function WelcomeHero() {
  const { t, i18n } = useTranslation();
  const [isSelectingLanguage, setIsSelectingLanguage] = useState(false);

  return (
    <View style={styles.hero}>
      <Gradient />
      <Row justify="flex-end">
        <HeaderChip
          icon="language"
          label={LANGUAGE_NAMES[i18n.language as Language]}
          onPress={() => setIsSelectingLanguage(true)}
        />
      </Row>
      <Column gap="md">
        <AppLogo />
        <Column gap="xs">
          <AppText variant="display" color="onBrand" role="heading">
            {t('common.appName')}
          </AppText>
          <AppText color="onBrand">{t('account.tagline')}</AppText>
        </Column>
      </Column>
      {isSelectingLanguage && <LanguageSheet onClose={() => setIsSelectingLanguage(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: radius.sheet + spacing.xxl,
  },
});
