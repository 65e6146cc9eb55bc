import { useTranslation } from 'react-i18next';
import { IconCaption } from '../../../components/content/IconCaption';
import { useFileUri } from '../../../hooks/useFileUri';

const APPEARANCES = {
  success: {
    icon: 'checkmark-circle-outline',
    color: 'success',
    key: 'documents.availableOffline',
  },
  pending: { icon: 'cloud-download-outline', color: 'muted', key: 'documents.downloading' },
  error: { icon: 'cloud-offline-outline', color: 'warning', key: 'documents.notDownloaded' },
} as const;

/** Downloads the file, so that a document that was opened once is available offline. */
export function DocumentAvailability({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const { icon, color, key } = APPEARANCES[useFileUri(fileId).status];
  return <IconCaption icon={icon} color={color} text={t(key)} />;
}
