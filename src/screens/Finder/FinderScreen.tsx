import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import type { ServiceRequestDraft } from '../../navigation/vehicleRoutes';
import { SignInPrompt } from '../Common/SignInPrompt';
import { NearbySearch } from './components/NearbySearch';

/** With a draft, it lists garages only and passes the draft on to the service request. */
export function FinderScreen({ draft }: { draft?: ServiceRequestDraft }) {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  const title = t(draft ? 'finder.chooseGarage' : 'common.tabs.Find');

  if (isGuest) {
    return (
      <Screen title={title}>
        <SignInPrompt message={t('finder.signInMessage')} />
      </Screen>
    );
  }
  return <NearbySearch title={title} draft={draft} />;
}
