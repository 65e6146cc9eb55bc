import type { ReactNode } from 'react';
import type { Business } from '../../../../domain/business/business';
import { Screen } from '../../../components/screen/Screen';
import { useIdentity } from '../../../hooks/useIdentity';
import { BusinessSetupPrompt } from './BusinessSetupPrompt';

interface BusinessScreenProps {
  /** The title while the role has no business. */
  title: string;
  /** Renders its own Screen. */
  children(business: Business): ReactNode;
}

/** For a screen that needs the active role's business. */
export function BusinessScreen({ title, children }: BusinessScreenProps) {
  const { business } = useIdentity();
  if (business) {
    return children(business);
  }
  return (
    <Screen title={title}>
      <BusinessSetupPrompt />
    </Screen>
  );
}
