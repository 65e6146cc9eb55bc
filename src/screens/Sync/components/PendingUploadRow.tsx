import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { ListRow } from '../../../components/layout/ListRow';
import type { UploadEntry } from '../../../services/files/uploadEntry';
import { MAX_ATTEMPT_COUNT } from '../../../services/sync/retryPolicy';

export function PendingUploadRow({ upload }: { upload: UploadEntry }) {
  const { t } = useTranslation();
  const fraction = upload.sentChunkCount / upload.chunkCount;
  const status =
    upload.attemptCount >= MAX_ATTEMPT_COUNT
      ? t('sync.exhausted', { attemptCount: upload.attemptCount })
      : t('sync.uploadProgress', { percentage: Math.round(fraction * 100) });

  return (
    <ListRow icon="images-outline" tone="neutral" title={t('sync.file')} subtitle={status}>
      <ProgressBar fraction={fraction} accessibilityLabel={status} />
    </ListRow>
  );
}
