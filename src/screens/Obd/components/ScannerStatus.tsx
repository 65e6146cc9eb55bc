import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ObdScanner } from '../../../services/obd/ObdScanner';
import type { ScannerState } from '../../../services/obd/scannerState';
import { AdapterList } from './AdapterList';
import { ScanFailure } from './ScanFailure';
import { ScanInstructions } from './ScanInstructions';
import { ScanProgress } from './ScanProgress';

interface ScannerStatusProps {
  scanner: ObdScanner;
  state: ScannerState;
  /** Above a result, the status shrinks to a banner. */
  hasResult: boolean;
}

export function ScannerStatus({ scanner, state, hasResult }: ScannerStatusProps) {
  const { t } = useTranslation();
  const startScan = () => scanner.startScan();
  const searchAdapters = () => scanner.searchAdapters();

  switch (state.phase) {
    case 'idle':
      return hasResult ? (
        <Banner
          tone="neutral"
          icon="bluetooth"
          message={t('obd.notConnected')}
          action={{ label: t('obd.start'), onPress: startScan }}
        />
      ) : (
        <ScanInstructions onChangeAdapter={searchAdapters} />
      );
    case 'selecting':
      return (
        <AdapterList
          devices={state.devices}
          isSearching={state.isSearching}
          onSelect={device => scanner.selectAdapter(device)}
          onSearch={searchAdapters}
        />
      );
    case 'running':
      return <ScanProgress step={state.step} />;
    case 'completed':
      return (
        <Banner
          tone={state.isConnected ? 'success' : 'neutral'}
          icon="bluetooth"
          message={
            state.isConnected
              ? t('obd.connectedTo', { name: state.adapter.name })
              : t('obd.notConnected')
          }
          action={{ label: t('obd.rescan'), onPress: startScan }}
        />
      );
    case 'failed':
      return hasResult ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`obd.failures.${state.reason}.title`)}
          action={{ label: t('common.retry'), onPress: startScan }}
        />
      ) : (
        <ScanFailure reason={state.reason} onChangeAdapter={searchAdapters} />
      );
  }
}
