import type { RouteProps } from '../../navigation/routes';
import { BusinessEditor } from './components/BusinessEditor';

export function BusinessSetupScreen({ route }: RouteProps<'BusinessSetup'>) {
  return <BusinessEditor kind={route.params.kind} />;
}
