import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Row } from '../../components';
import { useAccountServices } from '../../services';

const ICONS = { searching: RefreshCw, home: House, relay: RadioTower, tunnel: Globe, none: Unplug };

/** Says which way this phone reaches the device now. */
export function WayRow(props: { title: string; onPress?: () => void }) {
  const { t } = useTranslation();
  const { routes, live } = useAccountServices().session;
  const isOffline = useStore(live, (state) => state.connection === 'offline');
  const way = useStore(routes.state, (state) =>
    isOffline && !state.isLocked ? 'none' : state.way,
  );
  const tone = way === 'none' ? 'warning' : undefined;
  return <Row {...props} icon={ICONS[way]} tone={tone} subtitle={t(`route.way.${way}`)} />;
}

/** For Settings. */
export function RouteRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <WayRow title={t('route.title')} onPress={() => navigation.navigate('ConnectionRoute')} />;
}
