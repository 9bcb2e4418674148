import { meetNewDevice, type NearbyDevice, type NewDevice } from '@hearthroll/client';
import type { OwnerDetails, WifiDetails } from '@hearthroll/contracts';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../services';
import { CodeStep, useCodeForm } from './CodeStep';
import { OwnerStep, useOwnerForm } from './OwnerStep';
import { RunStep } from './RunStep';
import { DashedRow } from './ScanCard';
import { ScanStep } from './ScanStep';
import { showInForm } from './StepForm';
import { useSteps } from './use-steps';
import { useWifiForm, WifiStep } from './WifiStep';

type Step =
  | { name: 'scan' }
  | { name: 'code'; nearby?: NearbyDevice }
  | { name: 'wifi'; device: NewDevice }
  | { name: 'owner'; device: NewDevice; wifi: WifiDetails | null }
  | { name: 'run'; device: NewDevice; wifi: WifiDetails | null; owner: OwnerDetails };

export function SetupScreen({ navigation, route }: RootScreenProps<'Setup'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const codeForm = useCodeForm(route.params?.address);
  const wifiForm = useWifiForm();
  const ownerForm = useOwnerForm();
  const { step, advance, backTo, finishAt } = useSteps<Step>({
    name: route.params ? 'code' : 'scan',
  });

  return (
    <Screen key={step.name} title={t('setup.title')} onBack={() => navigation.goBack()}>
      {step.name === 'scan' && (
        <ScanStep wanted="unconfigured" onChoose={(nearby) => advance({ name: 'code', nearby })}>
          <DashedRow
            icon={EthernetPort}
            title={t('setup.address.row')}
            subtitle={t('setup.address.rowDetail')}
            onPress={() => advance({ name: 'code' })}
          />
        </ScanStep>
      )}
      {step.name === 'code' && (
        <CodeStep
          form={codeForm}
          device={step.nearby}
          onSubmit={async ({ address, code }) => {
            const device = await meetNewDevice(platform, { ...(step.nearby ?? { address }), code });
            advance({ name: 'wifi', device });
          }}
        />
      )}
      {step.name === 'wifi' && (
        <>
          <WifiStep
            form={wifiForm}
            message={t(step.device.isOnNetwork ? 'setup.wifi.optional' : 'setup.wifi.message')}
            submitLabel={t('setup.continue')}
            onSubmit={(wifi) => advance({ ...step, name: 'owner', wifi })}
          />
          {step.device.isOnNetwork && (
            <Button
              label={t('setup.wifi.skip')}
              variant="secondary"
              onPress={() => advance({ ...step, name: 'owner', wifi: null })}
            />
          )}
        </>
      )}
      {step.name === 'owner' && (
        <OwnerStep
          form={ownerForm}
          onSubmit={async ({ deviceName, username, password }) => {
            const owner = { deviceName, username, password };
            await step.device.checkOwner(owner);
            advance({ ...step, name: 'run', owner });
          }}
        />
      )}
      {step.name === 'run' && (
        <RunStep
          device={step.device}
          wifi={step.wifi}
          owner={step.owner}
          onWifiRefused={(error) => {
            showInForm(wifiForm, error);
            backTo('wifi');
          }}
          onReady={() => finishAt(step)}
        />
      )}
    </Screen>
  );
}
