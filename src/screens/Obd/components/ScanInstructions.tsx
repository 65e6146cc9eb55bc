import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { usePlatform } from '../../../hooks/useServices';
import { loadRememberedAdapter } from '../../../services/obd/rememberedAdapter';

export function ScanInstructions({ onChangeAdapter }: { onChangeAdapter(): void }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { data: adapter } = useQuery({
    queryKey: ['rememberedAdapter'],
    queryFn: () => loadRememberedAdapter(platform),
    gcTime: 0,
  });

  return (
    <>
      <SectionTitle title={t('obd.instructions.title')} />
      <ListCard>
        <ListRow
          icon="hardware-chip-outline"
          title={t('obd.instructions.plug')}
          subtitle={t('obd.instructions.plugHint')}
        />
        <ListRow
          icon="key-outline"
          title={t('obd.instructions.ignition')}
          subtitle={t('obd.instructions.ignitionHint')}
        />
        <ListRow
          icon="bluetooth"
          title={t('obd.instructions.bluetooth')}
          subtitle={t('obd.instructions.bluetoothHint')}
        />
      </ListCard>
      {adapter ? (
        <Banner
          tone="info"
          icon="bluetooth"
          message={t('obd.rememberedAdapter', { name: adapter.name })}
          action={{ label: t('obd.change'), onPress: onChangeAdapter }}
        />
      ) : (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t('obd.adapterRequirement')}
        />
      )}
    </>
  );
}
