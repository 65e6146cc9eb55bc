import { useRef } from 'react';
import {
  completeFuelAmounts,
  parseLitres,
  type FuelAmounts,
} from '../../../../domain/fuel/fuelAmounts';
import { parseMoney } from '../../../../domain/input/parseNumber';
import { useFormatters } from '../../../hooks/useFormatters';
import type { FuelEntryForm } from './useFuelEntryForm';

type AmountName = keyof FuelAmounts;

const AMOUNT_NAMES: AmountName[] = ['litres', 'pricePerLitre', 'cost'];

/** Returns the change handler of an amount field. The two fields edited last determine the third. */
export function useLinkedAmounts(form: FuelEntryForm, initialSourceNames: AmountName[]) {
  const { formatNumber, formatQuantity } = useFormatters();
  const sourceNamesRef = useRef(initialSourceNames);
  const setText = (name: AmountName, text: string) =>
    form.setValue(name, text, { shouldDirty: true });

  function parseSource(name: AmountName): number | null {
    const result = (name === 'litres' ? parseLitres : parseMoney)(form.getValues(name));
    return sourceNamesRef.current.includes(name) && 'value' in result ? result.value : null;
  }

  return function changeAmount(editedName: AmountName, text: string): void {
    setText(editedName, text);
    const otherNames = sourceNamesRef.current.filter(name => name !== editedName);
    sourceNamesRef.current = text.trim() ? [...otherNames.slice(-1), editedName] : otherNames;

    const amounts = completeFuelAmounts({
      litres: parseSource('litres'),
      pricePerLitre: parseSource('pricePerLitre'),
      cost: parseSource('cost'),
    });
    for (const name of AMOUNT_NAMES) {
      const value = amounts[name];
      if (value !== null && !sourceNamesRef.current.includes(name)) {
        setText(name, name === 'litres' ? formatQuantity(value) : formatNumber(value));
      }
    }
    if (form.formState.isSubmitted) {
      form.trigger(AMOUNT_NAMES);
    }
  };
}
