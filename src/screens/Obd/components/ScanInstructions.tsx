import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { CardHeading } from '../../../components/content/CardHeading';
import { IconCaption } from '../../../components/content/IconCaption';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { usePlatform } from '../../../hooks/useServices';
import { loadRememberedAdapter } from '../../../services/obd/rememberedAdapter';
import { SocketIllustration } from './SocketIllustration';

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
      <Card>
        <SocketIllustration />
        <CardHeading
          icon="hardware-chip-outline"
          title={t('obd.instructions.plug')}
          subtitle={t('obd.instructions.plugHint')}
        />
        <CardHeading
          icon="key-outline"
          title={t('obd.instructions.ignition')}
          subtitle={t('obd.instructions.ignitionHint')}
        />
        <CardHeading
          icon="bluetooth"
          title={t('obd.instructions.bluetooth')}
          subtitle={t('obd.instructions.bluetoothHint')}
        />
      </Card>
      {adapter ? (
        <Banner
          tone="info"
          icon="bluetooth"
          message={t('obd.rememberedAdapter', { name: adapter.name })}
          action={{ label: t('obd.change'), onPress: onChangeAdapter }}
        />
      ) : (
        <IconCaption icon="information-circle-outline" text={t('obd.adapterRequirement')} />
      )}
    </>
  );
}
