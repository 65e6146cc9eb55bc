import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/content/AppText';
import { IconCircle } from '../../components/content/IconCircle';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/screen/Screen';

const TOPICS = [
  { name: 'personal', icon: 'person-outline' },
  { name: 'location', icon: 'location-outline' },
  { name: 'documents', icon: 'lock-closed-outline' },
  { name: 'storage', icon: 'server-outline' },
  { name: 'rights', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.privacyNotice')}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <IconCircle icon={icon} size="small" />
            <AppText variant="subheading" role="heading">
              {t(`account.privacy.${name}.title`)}
            </AppText>
          </Row>
          <AppText color="muted">{t(`account.privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
