import type { RootScreenProps } from '../../navigation/routes';
import { SetupSteps } from './SetupSteps';

export function SetupScreen({ route }: RootScreenProps<'Setup'>) {
  return <SetupSteps address={route.params?.address} />;
}
