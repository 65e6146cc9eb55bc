import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toKigaliMoment } from '../../domain/time/kigaliTime';
import { Button } from '../../src/components/controls/Button';
import { Stepper } from '../../src/components/controls/Stepper';
import { Row } from '../../src/components/layout/Row';
import { Sheet } from '../../src/components/overlays/Sheet';
import type { DatePickerProps } from '../../src/platform/views';

const STEPS = {
  date: [
    { unit: 'day', amount: 1, pattern: 'D' },
    { unit: 'month', amount: 1, pattern: 'MMM' },
    { unit: 'year', amount: 1, pattern: 'YYYY' },
  ],
  time: [
    { unit: 'hour', amount: 1, pattern: 'HH' },
    { unit: 'minute', amount: 15, pattern: 'mm' },
  ],
} as const;

export function FakeDatePicker({
  mode,
  title,
  value,
  minimumValue = -Infinity,
  maximumValue = Infinity,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}
    >
      {STEPS[mode].map(({ unit, amount, pattern }) => (
        <Row key={unit} justify="center">
          <Stepper
            name={unit}
            canDecrement
            valueText={toKigaliMoment(selectedValue).format(pattern)}
            onStep={delta => {
              const nextValue = toKigaliMoment(selectedValue)
                .add(delta * amount, unit)
                .valueOf();
              setSelectedValue(Math.min(maximumValue, Math.max(minimumValue, nextValue)));
            }}
          />
        </Row>
      ))}
    </Sheet>
  );
}
