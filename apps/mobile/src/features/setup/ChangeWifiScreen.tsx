import { meetOwnDevice, type NearbyDevice, type OwnDevice } from '@hearthroll/client';
import { useNavigation } from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { EmptyState, Row, Screen } from '../../components';
import { useAccountServices, usePlatform } from '../../services';
import { CodeStep, useCodeForm } from './CodeStep';
import { ScanStep } from './ScanStep';
import { useSteps } from './use-steps';
import { useWifiForm, WifiStep } from './WifiStep';

type Step =
  | { name: 'scan' }
  | { name: 'code'; nearby: NearbyDevice }
  | { name: 'wifi'; device: OwnDevice }
  | { name: 'joined'; ssid: string };

/** Settings' way in, for the owner. It must work while the device is off the network. */
export function ChangeWifiRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={Wifi}
      title={t('setup.change.title')}
      subtitle={t('setup.change.detail')}
      onPress={() => navigation.navigate('ChangeWifi')}
    />
  );
}

export function ChangeWifiScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const platform = usePlatform();
  const { session } = useAccountServices();
  const codeForm = useCodeForm();
  const wifiForm = useWifiForm();
  const { step, advance, finishAt } = useSteps<Step>({ name: 'scan' });

  return (
    <Screen key={step.name} title={t('setup.change.title')} onBack={() => navigation.goBack()}>
      {step.name === 'scan' && (
        <ScanStep wanted="claimed" onChoose={(nearby) => advance({ name: 'code', nearby })} />
      )}
      {step.name === 'code' && (
        <CodeStep
          form={codeForm}
          device={step.nearby}
          onSubmit={async ({ code }) =>
            advance({
              name: 'wifi',
              device: await meetOwnDevice(platform, { ...step.nearby, code }),
            })
          }
        />
      )}
      {step.name === 'wifi' && (
        <WifiStep
          form={wifiForm}
          message={t('setup.change.message')}
          submitLabel={t('setup.change.submit')}
          onSubmit={async (wifi) => {
            await step.device.changeWifi(wifi);
            session.reconnect();
            finishAt({ name: 'joined', ssid: wifi.ssid });
          }}
        />
      )}
      {step.name === 'joined' && (
        <EmptyState
          icon={Wifi}
          tone="success"
          title={t('setup.change.joined', { name: session.device.name, ssid: step.ssid })}
          message={t('setup.change.next')}
          action={{ label: t('setup.change.done'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
