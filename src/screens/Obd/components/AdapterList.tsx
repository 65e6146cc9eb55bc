import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { CardHeading } from '../../../components/content/CardHeading';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useTheme } from '../../../components/theme/ThemeContext';
import type { BluetoothPeripheral } from '../../../platform/bluetooth';
import { sortDescending } from '../../../utils/sortDescending';

const ADAPTER_NAME_PATTERN = /obd|elm|v-?link|vgate|icar|veepeak/i;

interface AdapterListProps {
  devices: BluetoothPeripheral[];
  isSearching: boolean;
  onSelect(device: BluetoothPeripheral): void;
  onSearch(): void;
}

export function AdapterList({ devices, isSearching, onSelect, onSearch }: AdapterListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLikelyAdapter = (device: BluetoothPeripheral) => ADAPTER_NAME_PATTERN.test(device.name);

  return (
    <>
      <SectionTitle
        title={t('obd.chooseAdapter')}
        action={isSearching ? undefined : { label: t('obd.searchAgain'), onPress: onSearch }}
      />
      {isSearching && (
        <Card>
          <Row>
            <ActivityIndicator color={colors.brand} aria-hidden />
            <Column flex={1}>
              <AppText>{t('obd.searching')}</AppText>
            </Column>
          </Row>
        </Card>
      )}
      {devices.length > 0 && (
        <ListCard>
          {sortDescending(devices, device => Number(isLikelyAdapter(device))).map(device => (
            <ListRow
              key={device.id}
              icon="bluetooth"
              tone={isLikelyAdapter(device) ? 'brand' : 'neutral'}
              title={device.name}
              onPress={() => onSelect(device)}
            />
          ))}
        </ListCard>
      )}
      <Card>
        <CardHeading icon="help" tone="info" title={t('obd.adapterMissing')} />
        <AppText color="muted">{t('obd.failures.no_adapter.message')}</AppText>
      </Card>
    </>
  );
}
