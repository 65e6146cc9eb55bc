import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvError } from '../../../../domain/stock/csv/csvError';
import type { PartImportRow } from '../../../../domain/stock/importParts';
import { Pill } from '../../../components/content/Pill';
import { StatTile } from '../../../components/content/StatTile';
import { Banner } from '../../../components/feedback/Banner';
import { Column } from '../../../components/layout/Column';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { VirtualList } from '../../../components/layout/VirtualList';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PartImportPreview } from '../../../services/stock/partImport';
import { joinDetails } from '../../../utils/joinDetails';
import { PART_CATEGORY_ICONS } from '../partCategoryIcons';
import { translateCsvError } from '../translateCsvError';

interface PreviewItem {
  id: string;
  content: CsvError | PartImportRow;
}

function PreviewRow({ content }: Pick<PreviewItem, 'content'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if ('code' in content) {
    const { location, message } = translateCsvError(t, content);
    return (
      <ListRow icon="alert-circle-outline" tone="danger" title={location} subtitle={message} />
    );
  }
  const { expectedQty, countedQty } = content;
  const quantities =
    expectedQty > 0 && expectedQty !== countedQty ? [expectedQty, countedQty] : [countedQty];
  return (
    <ListRow
      icon={PART_CATEGORY_ICONS[content.category ?? 'other']}
      title={content.name}
      subtitle={joinDetails(content.sku, formatNumber(content.price))}
      trailing={
        <Pill tone="neutral" label={quantities.map(qty => formatNumber(qty)).join(' → ')} />
      }
    />
  );
}

interface ImportPreviewListProps {
  preview: PartImportPreview;
  /** Shown under the counts. */
  children?: ReactNode;
}

/** The file's counts, then its errors, then the rows that it would import. */
export function ImportPreviewList({ preview, children }: ImportPreviewListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const items = useMemo(
    (): PreviewItem[] =>
      [...preview.errors, ...preview.rows].map((content, index) => ({
        id: String(index),
        content,
      })),
    [preview],
  );
  const skippedCount = new Set(preview.errors.map(error => error.rowNumber)).size;

  return (
    <VirtualList
      layout="rows"
      items={items}
      renderItem={item => <PreviewRow content={item.content} />}
      header={
        <Column gap="md">
          <Row gap="sm" align="stretch" canWrap>
            <StatTile
              tone="success"
              label={t('stock.import.new')}
              value={formatNumber(preview.newCount)}
            />
            <StatTile
              tone="info"
              label={t('stock.import.updated')}
              value={formatNumber(preview.updatedCount)}
            />
            <StatTile
              label={t('stock.import.unchanged')}
              value={formatNumber(preview.unchangedCount)}
            />
          </Row>
          {children}
          {skippedCount > 0 && (
            <Banner
              tone="warning"
              icon="warning-outline"
              message={t('stock.import.skippedRows', { count: skippedCount })}
            />
          )}
        </Column>
      }
    />
  );
}
