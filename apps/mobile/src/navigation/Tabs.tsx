import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookImage from 'lucide-react-native/icons/book-image';
import Images from 'lucide-react-native/icons/images';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { AlbumsScreen } from '../features/albums/AlbumsScreen';
import { FeedScreen } from '../features/feed/FeedScreen';
import { useFeedTab } from '../features/feed/use-feed-tab';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { screenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Library: Images, Search, Albums: BookImage, Feed: MessageCircleHeart, Settings };

export function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={({ route }) => {
        const Icon = ICONS[route.name];
        return {
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
        };
      }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Albums" component={AlbumsScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} options={useFeedTab()} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
