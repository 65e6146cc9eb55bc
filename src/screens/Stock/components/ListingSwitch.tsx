import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { ListCard } from '../../../components/layout/ListCard';

interface ListingSwitchProps {
  title?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ListingSwitch({ title, isOn, onChange }: ListingSwitchProps) {
  const { t } = useTranslation();

  return (
    <ListCard>
      <SwitchRow
        title={title ?? t('stock.listed')}
        subtitle={t('stock.listedHint')}
        isOn={isOn}
        onChange={onChange}
      />
    </ListCard>
  );
}
