import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/layout/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { shareAccountData } from '../../../services/account/shareAccountData';

export function DataExportRow({ runAction }: Pick<ReturnType<typeof useAction>, 'runAction'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatNumber } = useFormatters();
  /** null while no export is running. */
  const [exportedCount, setExportedCount] = useState<number | null>(null);
  const isExporting = exportedCount !== null;

  async function exportData() {
    setExportedCount(0);
    await runAction(() => shareAccountData(account, setExportedCount));
    setExportedCount(null);
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('account.exportData')}
      subtitle={
        isExporting
          ? t('account.exportProgress', { value: formatNumber(exportedCount) })
          : t('account.exportHint')
      }
      trailing={isExporting ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
      onPress={isExporting ? undefined : exportData}
    />
  );
}
