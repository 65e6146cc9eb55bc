import type { RouteProps } from '../../navigation/routes';
import { FinderScreen } from './FinderScreen';

export function GarageFinderScreen({ route }: RouteProps<'GarageFinder'>) {
  return <FinderScreen draft={route.params.draft} />;
}
