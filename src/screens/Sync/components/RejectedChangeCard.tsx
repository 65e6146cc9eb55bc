import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';

interface RejectedChangeCardProps {
  title: string;
  subtitle?: string;
  reason: string;
  action?: LabelledAction;
  onDiscard(): Promise<void>;
}

export function RejectedChangeCard({
  title,
  subtitle,
  reason,
  action,
  onDiscard,
}: RejectedChangeCardProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard() {
    if (
      await requestConfirmation({
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('common.discard'),
      })
    ) {
      await onDiscard();
    }
  }

  return (
    <Card>
      <Row>
        <IconCircle icon="git-compare-outline" tone="danger" />
        <Column flex={1}>
          <AppText variant="subheading">{title}</AppText>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
          <AppText variant="caption" color="muted">
            {reason}
          </AppText>
        </Column>
      </Row>
      <Row>
        <Column flex={1}>
          <Button variant="secondary" label={t('common.discard')} onPress={confirmDiscard} />
        </Column>
        {action && (
          <Column flex={1}>
            <Button variant="secondary" {...action} />
          </Column>
        )}
      </Row>
    </Card>
  );
}
