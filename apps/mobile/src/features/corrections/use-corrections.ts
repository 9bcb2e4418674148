import type { Correctable } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { createScreenAnswer } from '../../navigation/screen-answer';
import type { AssetAction } from '../actions/asset-action';

export const wasCorrected = createScreenAnswer(false);

/** For the person's own assets. */
export function useCorrections(): Record<Correctable, AssetAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = (what: Correctable, icon: LucideIcon): AssetAction => ({
    label: t(`corrections.${what}.action`),
    icon,
    run: (assets) => wasCorrected.waitAfter(() => navigation.navigate('Correct', { what, assets })),
  });
  return {
    takenAt: action('takenAt', CalendarClock),
    place: action('place', MapPin),
    caption: action('caption', MessageSquareText),
  };
}
