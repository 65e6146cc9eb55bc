import { useTranslation } from 'react-i18next';
import type { WorkLine } from '../../../../domain/billing/pricing';
import type { Part } from '../../../../domain/stock/part';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';

interface DeliveredPartBannerProps {
  jobId: string;
  part: Part;
  /** The lines that the part can supply; at least one. */
  lines: WorkLine[];
}

/** Links a part that arrived under the shop's own SKU to a line of the job. */
export function DeliveredPartBanner({ jobId, part, lines }: DeliveredPartBannerProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();

  return (
    <Banner tone="info" icon="cube-outline" title={part.name} message={t('stock.deliveredForJob')}>
      <ErrorBanner message={errorMessage} />
      {lines.map(({ id: lineId, description }) => (
        <Button
          key={lineId}
          variant="secondary"
          label={t('stock.useForLine', { description })}
          onPress={() =>
            runAction(() =>
              outbox.submitCommand('setWorkLinePart', { jobId, lineId, partId: part.id }),
            )
          }
        />
      ))}
    </Banner>
  );
}
