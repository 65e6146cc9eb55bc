import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/screen/Screen';
import { useBackButton } from '../../../hooks/useBackButton';
import type { ServiceRequestDraft } from '../../../navigation/vehicleRoutes';
import { MarketplaceBrowser } from '../../Marketplace/components/MarketplaceBrowser';
import { useSearchOrigin } from '../hooks/useSearchOrigin';
import { GarageBrowser } from './GarageBrowser';
import { TownPicker } from './TownPicker';

/** Establishes where to search, then shows the results. */
export function NearbySearch({ title, draft }: { title: string; draft?: ServiceRequestDraft }) {
  const { t } = useTranslation();
  const { origin, failure, selectTown, detectOrigin } = useSearchOrigin();
  const [isChoosingTown, setIsChoosingTown] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [segment, setSegment] = useState<'garages' | 'parts'>('garages');

  const closeTownPicker = () => setIsChoosingTown(false);
  useBackButton(isChoosingTown ? closeTownPicker : null);
  useBackButton(isSearching && !isChoosingTown ? () => setIsSearching(false) : null);

  if (origin === null || isChoosingTown) {
    return (
      <Screen
        title={title}
        subtitle={t('finder.chooseTown')}
        isScrollable={false}
        actions={
          origin !== null && (
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={closeTownPicker}
            />
          )
        }
      >
        <TownPicker
          failure={failure}
          onSelectTown={town => {
            closeTownPicker();
            selectTown(town);
          }}
          onUsePosition={() => {
            closeTownPicker();
            detectOrigin();
          }}
        />
      </Screen>
    );
  }

  const hasGarages = origin !== undefined && segment === 'garages';
  const segmentControl = !draft && (
    <SegmentedControl<typeof segment>
      options={[
        { value: 'garages', label: t('finder.garages') },
        { value: 'parts', label: t('finder.parts') },
      ]}
      value={segment}
      onChange={setSegment}
    />
  );
  const actions = (
    <Row gap="sm">
      <IconButton
        icon="location-outline"
        accessibilityLabel={t('finder.chooseTown')}
        onPress={() => setIsChoosingTown(true)}
      />
      {hasGarages && (
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          accessibilityLabel={t(isSearching ? 'finder.closeSearch' : 'finder.search')}
          onPress={() => setIsSearching(!isSearching)}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={title}
      subtitle={
        origin?.townName ? t('finder.nearTown', { name: origin.townName }) : t('finder.nearYou')
      }
      actions={actions}
      isScrollable={false}
      hasPadding={!hasGarages}
    >
      {hasGarages ? (
        <GarageBrowser
          origin={origin}
          draft={draft}
          isSearching={isSearching}
          segmentControl={segmentControl}
        />
      ) : (
        <>
          {segmentControl}
          {origin ? <MarketplaceBrowser position={origin.position} /> : <Skeleton />}
        </>
      )}
    </Screen>
  );
}
