import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartWithCost } from '../../../domain/stock/planPartImport';
import { Button } from '../../components/controls/Button';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIdentity } from '../../hooks/useIdentity';
import type { RouteProps } from '../../navigation/routes';
import { ListingSwitch } from './components/ListingSwitch';
import { PartDescription } from './components/PartDescription';
import { PartHistory } from './components/PartHistory';
import { PartLevelCard } from './components/PartLevelCard';
import { PartPhoto } from './components/PartPhoto';
import { StockAdjustmentSheet, type AdjustmentKind } from './components/StockAdjustmentSheet';
import { usePartWithCost } from './hooks/useParts';

function PartDetail({ part }: { part: PartWithCost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const { role } = useIdentity();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const [adjustmentKind, setAdjustmentKind] = useState<AdjustmentKind | null>(null);
  const partId = part.id;

  async function confirmArchive() {
    const isConfirmed = await requestConfirmation({
      title: t('stock.removeTitle', { partName: part.name }),
      message: t('stock.removeMessage'),
      confirmLabel: t('changes.archivePart'),
    });
    if (isConfirmed) {
      await outbox.submitCommand('archivePart', { partId });
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={part.name}
      subtitle={part.sku}
      errorMessage={errorMessage}
      actions={
        <IconButton
          icon="create-outline"
          tone="onBrand"
          accessibilityLabel={t('changes.updatePart')}
          onPress={() => navigation.navigate('PartForm', { partId })}
        />
      }
      footer={
        <ButtonPair
          secondary={{ label: t('stock.adjust'), onPress: () => setAdjustmentKind('counted') }}
          primary={{ label: t('stock.receiveStock'), onPress: () => setAdjustmentKind('received') }}
        />
      }
    >
      {part.photoId && <PartPhoto photoId={part.photoId} />}
      <PartLevelCard part={part} />
      <Card>
        <PartDescription part={part} />
      </Card>
      {role === 'retailer' ? (
        <ListingSwitch
          isOn={part.isListed}
          onChange={isListed =>
            runAction(() => outbox.submitCommand('updatePart', { partId, isListed }))
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon="storefront-outline"
          label={t('marketplace.findAtRetailers')}
          onPress={() => navigation.navigate('Marketplace', { searchText: part.name })}
        />
      )}
      <PartHistory partId={partId} />
      <Button
        variant="link"
        label={t('changes.archivePart')}
        onPress={() => runAction(confirmArchive)}
      />
      {adjustmentKind && (
        <StockAdjustmentSheet
          part={part}
          initialKind={adjustmentKind}
          onClose={() => setAdjustmentKind(null)}
        />
      )}
    </Screen>
  );
}

export function PartDetailScreen({ route }: RouteProps<'PartDetail'>) {
  const { t } = useTranslation();
  const query = usePartWithCost(route.params.partId);

  return (
    <QueryScreen title={t('stock.part')} query={query}>
      {part => <PartDetail part={part} />}
    </QueryScreen>
  );
}
