import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getJobShortcuts, type JobShortcut } from '../../../../domain/jobs/getJobShortcuts';
import type { IconName } from '../../../components/content/Icon';
import { ShortcutRow } from '../../../components/controls/ShortcutRow';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { useJobViewer } from '../../../hooks/useJobViewer';
import type { RouteParams } from '../../../navigation/routes';

const SHORTCUTS = {
  postUpdate: { icon: 'megaphone-outline', routeName: 'JobUpdate' },
  reviseQuote: { icon: 'pricetag-outline', routeName: 'QuoteEditor' },
  quoteExtraWork: { icon: 'add-circle-outline', routeName: 'QuoteEditor' },
  takeDeposit: { icon: 'cash-outline', routeName: 'JobPayment' },
  reissueInvoice: { icon: 'document-text-outline', routeName: 'InvoiceEditor' },
  editDetails: { icon: 'create-outline', routeName: 'JobEditor' },
  createRework: { icon: 'repeat-outline', routeName: 'Rework' },
} as const satisfies Record<JobShortcut, { icon: IconName; routeName: keyof RouteParams }>;

export function JobShortcuts({ details }: { details: JobDetails }) {
  const { job } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = getJobShortcuts(useJobViewer(job), job, details).map(shortcut => ({
    label: t(`jobs.shortcuts.${shortcut}`),
    icon: SHORTCUTS[shortcut].icon,
    onPress: () => navigation.navigate(SHORTCUTS[shortcut].routeName, { jobId: job.id }),
  }));

  return shortcuts.length > 0 && <ShortcutRow shortcuts={shortcuts} />;
}
