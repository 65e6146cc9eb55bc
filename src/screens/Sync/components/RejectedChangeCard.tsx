import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/content/AppText';
import { CardHeading } from '../../../components/content/CardHeading';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { Card } from '../../../components/layout/Card';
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
  const discardAction = { label: t('common.discard'), onPress: confirmDiscard };

  return (
    <Card>
      <CardHeading icon="git-compare-outline" tone="danger" title={title} subtitle={subtitle} />
      <AppText>{reason}</AppText>
      {action ? (
        <ButtonPair secondary={discardAction} primary={action} />
      ) : (
        <Button variant="secondary" {...discardAction} />
      )}
    </Card>
  );
}
