import { countNews } from '@hearthroll/client';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useFeedState } from './use-feed';

/** Only the first page of posts is counted. */
const MOST_SHOWN = 9;

/** The mark on the tab, for friends' new posts and comments. */
export function useFeedTab(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const count = useFeedState(countNews);
  if (count === 0) return {};
  const tabBarBadge = count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
  return { tabBarBadge, tabBarAccessibilityLabel: t('feed.tabWithNews', { news: tabBarBadge }) };
}
