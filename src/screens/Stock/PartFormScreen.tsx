import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { PartEditor } from './components/PartEditor';
import { usePartWithCost } from './hooks/useParts';

function ExistingPartEditor({ partId }: { partId: string }) {
  const { t } = useTranslation();
  const query = usePartWithCost(partId);

  return (
    <QueryScreen title={t('changes.updatePart')} query={query}>
      {part => <PartEditor businessId={part.businessId} part={part} />}
    </QueryScreen>
  );
}

export function PartFormScreen({ route: { params } }: RouteProps<'PartForm'>) {
  return 'partId' in params ? (
    <ExistingPartEditor partId={params.partId} />
  ) : (
    <PartEditor businessId={params.businessId} />
  );
}
