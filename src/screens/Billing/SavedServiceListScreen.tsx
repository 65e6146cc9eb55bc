import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sumLineTotals } from '../../../domain/billing/calculateTotals';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ListRow } from '../../components/layout/ListRow';
import { VirtualList } from '../../components/layout/VirtualList';
import { Screen } from '../../components/screen/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { useSavedServices } from './hooks/useSavedServices';

function SavedServiceList({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const query = useSavedServices(businessId);

  return (
    <Screen
      title={t('billing.savedServices')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('billing.newService')}
          onPress={() => navigation.navigate('SavedServiceEditor', { lines: [] })}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" />}>
        {services =>
          services.length === 0 ? (
            <EmptyState
              icon="bookmark"
              title={t('billing.noServicesTitle')}
              message={t('billing.noServicesMessage')}
            />
          ) : (
            <VirtualList
              layout="rows"
              items={services}
              renderItem={({ id, name, lines }) => (
                <ListRow
                  icon="bookmark-outline"
                  title={name}
                  subtitle={t('billing.lineCount', { count: lines.length })}
                  value={formatNumber(sumLineTotals(lines))}
                  onPress={() => navigation.navigate('SavedServiceEditor', { id, name, lines })}
                />
              )}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

export function SavedServiceListScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('billing.savedServices')}>
      {business => <SavedServiceList businessId={business.id} />}
    </BusinessScreen>
  );
}
