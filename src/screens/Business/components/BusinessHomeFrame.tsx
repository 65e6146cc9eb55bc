import type { ReactNode } from 'react';
import type { Business } from '../../../../domain/business/business';
import { Card } from '../../../components/layout/Card';
import { useIdentity } from '../../../hooks/useIdentity';
import { HomeFrame } from '../../Common/HomeFrame';
import { BusinessSetupPrompt } from './BusinessSetupPrompt';

/** The Home of a role that works in a business. Until it has one, it shows the set-up prompt. */
export function BusinessHomeFrame({ children }: { children(business: Business): ReactNode }) {
  const { business } = useIdentity();

  return (
    <HomeFrame>
      {business ? (
        children(business)
      ) : (
        <Card>
          <BusinessSetupPrompt />
        </Card>
      )}
    </HomeFrame>
  );
}
