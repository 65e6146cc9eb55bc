import { useTranslation } from 'react-i18next';
import { CSV_LIMITS } from '../../../../domain/limits';
import { PART_COLUMNS, REQUIRED_PART_COLUMNS } from '../../../../domain/stock/csv/csvLabels';
import { Button } from '../../../components/controls/Button';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';

export function ImportInstructions({ onShareTemplate }: { onShareTemplate(): unknown }) {
  const { t } = useTranslation();
  const listColumns = (isRequired: boolean) =>
    PART_COLUMNS.filter(column => REQUIRED_PART_COLUMNS.includes(column) === isRequired)
      .map(column => t(`stock.fields.${column}`))
      .join(', ');

  return (
    <>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('stock.import.formatTitle')}
          subtitle={t('stock.import.formatMessage', CSV_LIMITS)}
        />
        <ListRow
          icon="grid-outline"
          title={t('stock.import.requiredColumns')}
          subtitle={listColumns(true)}
        />
        <ListRow
          icon="add-circle-outline"
          title={t('stock.import.optionalColumns')}
          subtitle={listColumns(false)}
        />
        <ListRow
          icon="repeat-outline"
          title={t('stock.import.updateTitle')}
          subtitle={t('stock.import.updateMessage')}
        />
      </ListCard>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('stock.import.template')}
        onPress={onShareTemplate}
      />
    </>
  );
}
