import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { QueryBoundary, type QueryResult } from '../feedback/QueryBoundary';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The title while the data is loading, failed or missing. */
  title: string;
  query: QueryResult<Data | null>;
  /** Renders its own Screen. */
  children(data: Data): ReactNode;
}

/** For a screen whose header or footer depends on the data. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.data !== undefined && query.data !== null) {
    return children(query.data);
  }
  return (
    <Screen
      title={title}
      footer={
        query.data === null && <Button label={t('common.back')} onPress={navigation.goBack} />
      }
    >
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}
