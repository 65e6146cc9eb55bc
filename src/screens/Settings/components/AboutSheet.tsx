import { useTranslation } from 'react-i18next';
import { version } from '../../../../app.json';
import { AppLogo } from '../../../components/content/AppLogo';
import { AppText } from '../../../components/content/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';

export function AboutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.about')} onClose={onClose}>
      <ListRow
        leading={<AppLogo />}
        title={t('account.version', { version })}
        subtitle={t('account.tagline')}
      />
      <AppText color="muted">{t('account.aboutText')}</AppText>
    </Sheet>
  );
}
