import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCsvFileError } from '../../../domain/stock/csv/csvError';
import { AppText } from '../../components/content/AppText';
import { ProgressBar } from '../../components/content/ProgressBar';
import { Button } from '../../components/controls/Button';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { ErrorBanner } from '../../components/feedback/ErrorBanner';
import { Card } from '../../components/layout/Card';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import type { RouteProps } from '../../navigation/routes';
import { shareCsv } from '../../services/export/shareExport';
import { buildPartRows } from '../../services/stock/exportParts';
import {
  previewPartImport,
  submitPartImport,
  type PartImportPreview,
  type RowProgress,
} from '../../services/stock/partImport';
import { ImportInstructions } from './components/ImportInstructions';
import { ImportPreviewList } from './components/ImportPreviewList';
import { ListingSwitch } from './components/ListingSwitch';
import { translateCsvError } from './translateCsvError';

interface Progress {
  label: string;
  fraction: number;
}

export function PartImportScreen({ route, navigation }: RouteProps<'PartImport'>) {
  const { businessId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const isRetailer = useIdentity().role === 'retailer';
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const [preview, setPreview] = useState<PartImportPreview | null>(null);
  const [isListed, setIsListed] = useState(isRetailer);
  const [progress, setProgress] = useState<Progress | null>(null);
  const rows = preview?.rows ?? [];
  const fileErrors = preview?.errors.filter(isCsvFileError) ?? [];
  const screenProps = {
    title: t('stock.import.title'),
    subtitle: preview?.fileName ?? undefined,
    errorMessage,
  };

  function showReadProgress({ doneRowCount, rowCount }: RowProgress) {
    setProgress({ label: t('stock.import.reading'), fraction: doneRowCount / rowCount });
  }

  function showSaveProgress({ doneRowCount, rowCount }: RowProgress) {
    const label = t('stock.import.progress', { savedRowCount: doneRowCount, rowCount });
    setProgress({ label, fraction: doneRowCount / rowCount });
  }

  async function pickFile() {
    const file = await account.device.filePicker.pickDocument('csv');
    if (!file) {
      return;
    }
    setProgress({ label: t('stock.import.reading'), fraction: 0 });
    try {
      setPreview(await previewPartImport(account, businessId, file, showReadProgress));
    } finally {
      setProgress(null);
    }
  }

  async function importRows() {
    showSaveProgress({ doneRowCount: 0, rowCount: rows.length });
    try {
      await submitPartImport(account.outbox, { businessId, isListed, rows }, showSaveProgress);
    } catch (error) {
      setProgress(null);
      throw error;
    }
    showToast(t('stock.import.doneToast', { count: rows.length }));
    // The import continues when the user leaves this screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (progress) {
    return (
      <Screen {...screenProps}>
        <Card>
          <AppText variant="subheading">{progress.label}</AppText>
          <ProgressBar fraction={progress.fraction} accessibilityLabel={progress.label} />
        </Card>
      </Screen>
    );
  }
  if (!preview || fileErrors.length > 0) {
    return (
      <Screen
        {...screenProps}
        footer={<Button label={t('stock.import.chooseFile')} onPress={() => runAction(pickFile)} />}
      >
        <ErrorBanner
          message={fileErrors.map(error => translateCsvError(t, error).message).join('\n')}
        />
        <ImportInstructions
          onShareTemplate={() =>
            runAction(() => shareCsv(account, t('common.tabs.Stock'), buildPartRows([], t)))
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <ButtonPair
          secondary={{ label: t('stock.import.otherFile'), onPress: () => runAction(pickFile) }}
          primary={{
            label: t('stock.import.submit', { count: rows.length }),
            isDisabled: rows.length === 0,
            onPress: () => runAction(importRows),
          }}
        />
      }
    >
      <ImportPreviewList preview={preview}>
        {isRetailer && preview.newCount > 0 && (
          <ListingSwitch
            title={t('stock.import.listNewParts')}
            isOn={isListed}
            onChange={setIsListed}
          />
        )}
      </ImportPreviewList>
    </Screen>
  );
}
