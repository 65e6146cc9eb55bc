import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/content/AppText';
import { Button, type LabelledAction } from '../../components/controls/Button';
import { Column } from '../../components/layout/Column';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The button of an action that cannot be queued. Offline, it is disabled and says why. */
export function OnlineButton(action: LabelledAction & { isLoading?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {!isOnline && (
        <AppText variant="caption" color="muted" align="center">
          {t('common.onlineOnly')}
        </AppText>
      )}
      <Button {...action} isDisabled={!isOnline} />
    </Column>
  );
}
