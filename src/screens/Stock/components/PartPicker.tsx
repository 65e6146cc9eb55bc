import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Part } from '../../../../domain/stock/part';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SearchField } from '../../../components/forms/SearchField';
import { spacing } from '../../../constants/theme';
import { useParts } from '../hooks/useParts';
import { AddPartPrompt } from './AddPartPrompt';
import { PartSearchResults } from './PartSearchResults';

interface PartPickerProps {
  businessId: string;
  onSelect(part: Part): void;
}

export function PartPicker({ businessId, onSelect }: PartPickerProps) {
  const { t } = useTranslation();
  const query = useParts(businessId);
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField
        placeholder={t('stock.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {({ items: parts, hasMore }) =>
          parts.length > 0 ? (
            <PartSearchResults
              parts={parts}
              hasMore={hasMore}
              searchText={searchText}
              onSelect={onSelect}
            />
          ) : (
            <ScrollView contentContainerStyle={styles.prompt}>
              <AddPartPrompt businessId={businessId} />
            </ScrollView>
          )
        }
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1, paddingBottom: spacing.xl } });
