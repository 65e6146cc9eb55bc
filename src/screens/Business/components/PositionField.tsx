import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { KIGALI_CENTER } from '../../../constants/kigaliCenter';
import { radius } from '../../../constants/theme';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { usePlatform } from '../../../hooks/useServices';
import { PermissionBanner } from '../../Common/PermissionBanner';

interface PositionFieldProps {
  value: Position | null;
  errorMessage?: string;
  onChange(position: Position): void;
}

/** Sets a position from the device's location, or from a tap on the map. */
export function PositionField({ value, errorMessage, onChange }: PositionFieldProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { requestPosition, failure } = useCurrentPosition();
  const label = t('business.mapPin');

  async function applyCurrentPosition() {
    const position = await requestPosition();
    if (position) {
      onChange(position);
    }
  }

  return (
    <FieldFrame
      label={label}
      hint={MapView ? t(value ? 'business.movePinHint' : 'business.mapHint') : undefined}
      errorMessage={errorMessage}
    >
      {MapView && (
        <View style={styles.map}>
          <MapView
            center={value ?? KIGALI_CENTER}
            radiusKm={value ? 0.5 : 5}
            markers={
              value
                ? [
                    {
                      ...value,
                      id: 'pin',
                      label: '',
                      accessibilityLabel: label,
                      isHighlighted: true,
                    },
                  ]
                : []
            }
            onPressMap={onChange}
          />
        </View>
      )}
      {value && !MapView && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('business.positionSet')}
        />
      )}
      {failure === 'denied' && <PermissionBanner message={t('common.locationDenied')} />}
      {failure === 'unavailable' && <ErrorBanner message={t('common.locationUnavailable')} />}
      <Button
        variant="secondary"
        icon="locate-outline"
        label={t('business.useCurrentPosition')}
        onPress={applyCurrentPosition}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: radius.control, overflow: 'hidden' },
});
