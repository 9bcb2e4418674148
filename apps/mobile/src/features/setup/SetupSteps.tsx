import { meetNewDevice, type NearbyDevice, type NewDevice, type Session } from '@hearthroll/client';
import type { OwnerDetails, OwnerSecret, WifiDetails } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import { usePlatform } from '../../services';
import { CodeStep, useCodeForm } from './CodeStep';
import { OwnerStep, useOwnerForm } from './OwnerStep';
import { RestoreStep } from './RestoreStep';
import { RunStep } from './RunStep';
import { DashedRow } from './ScanCard';
import { ScanStep } from './ScanStep';
import { SecretStep, useSecretForm } from './SecretStep';
import { showInForm } from './StepForm';
import { useSteps } from './use-steps';
import { UsedDisksStep } from './UsedDisksStep';
import { useWifiForm, WifiStep } from './WifiStep';

/** The device whose disks are attached, and what opens them. */
interface Old {
  name: string;
  secret: OwnerSecret;
}

type Step =
  | { name: 'scan' }
  | { name: 'code'; nearby?: NearbyDevice }
  | { name: 'usedDisks'; device: NewDevice }
  | { name: 'secret'; device: NewDevice }
  | { name: 'wifi'; device: NewDevice; old?: Old }
  | { name: 'owner'; device: NewDevice; wifi: WifiDetails | null }
  | { name: 'run'; device: NewDevice; wifi: WifiDetails | null; owner: OwnerDetails }
  | { name: 'restore'; device: NewDevice; wifi: WifiDetails | null; old: Old };

interface SetupStepsProps {
  address?: string;
  /** With one, the only way on is to restore that session's device. */
  session?: Session;
}

/** Takes an unconfigured device to a new owner, or into the place of an old device. */
export function SetupSteps({ address, session }: SetupStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const platform = usePlatform();
  const codeForm = useCodeForm(address);
  const secretForm = useSecretForm();
  const wifiForm = useWifiForm();
  const ownerForm = useOwnerForm();
  const { step, advance, backTo, finishAt } = useSteps<Step>({
    name: address === undefined ? 'scan' : 'code',
  });

  const afterWifi = ({ device, old }: Step & { name: 'wifi' }, wifi: WifiDetails | null) =>
    advance(old ? { name: 'restore', device, wifi, old } : { name: 'owner', device, wifi });
  const attemptHandlers = {
    onWifiRefused(error: unknown) {
      showInForm(wifiForm, error);
      backTo('wifi');
    },
    onReady: () => finishAt(step),
  };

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
            advance({
              name: session || device.usedDisks.length > 0 ? 'usedDisks' : 'wifi',
              device,
            });
          }}
        />
      )}
      {step.name === 'usedDisks' && (
        <UsedDisksStep
          device={step.device}
          onRestore={() => advance({ ...step, name: 'secret' })}
          onSetUpNew={session ? undefined : () => advance({ ...step, name: 'wifi' })}
        />
      )}
      {step.name === 'secret' && (
        <SecretStep
          form={secretForm}
          onSubmit={async (secret) => {
            const { id, name } = await step.device.checkSecret(secret);
            if (session && id !== session.device.id) {
              return secretForm.setError('root', { message: t('setup.secret.notYours', { name }) });
            }
            advance({ ...step, name: 'wifi', old: { name, secret } });
          }}
        />
      )}
      {step.name === 'wifi' && (
        <>
          <WifiStep
            form={wifiForm}
            message={t(step.device.isOnNetwork ? 'setup.wifi.optional' : 'setup.wifi.message')}
            submitLabel={t(step.old ? 'setup.restore.action' : 'setup.continue')}
            onSubmit={(wifi) => afterWifi(step, wifi)}
          />
          {step.device.isOnNetwork && (
            <Button
              label={t('setup.wifi.skip')}
              variant="secondary"
              onPress={() => afterWifi(step, null)}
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
          {...attemptHandlers}
          device={step.device}
          wifi={step.wifi}
          owner={step.owner}
          onRestore={() => advance({ name: 'secret', device: step.device })}
        />
      )}
      {step.name === 'restore' && (
        <RestoreStep
          {...attemptHandlers}
          {...step.old}
          device={step.device}
          wifi={step.wifi}
          onDone={
            session &&
            (async () => {
              session.reconnect();
              navigation.goBack();
            })
          }
        />
      )}
    </Screen>
  );
}
