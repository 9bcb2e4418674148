import type { FeedPost } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components';
import { Mosaic } from './Mosaic';
import { useFriendNames, usePictures } from './use-feed';

export type ViewPictures = (assets: Asset[], assetId: string) => void;

export function PostPictures({ post, onView }: { post: FeedPost; onView: ViewPictures }) {
  const { t } = useTranslation();
  const name = useFriendNames()(post.friendIds[0]);
  const { shown, hasFailed } = usePictures(post);
  const assets = shown?.assets ?? [];
  const count = assets.length || post.assetIds.length;

  if (assets.length > 0 || (!shown && !hasFailed)) {
    return <Mosaic count={count} assets={assets} onOpen={(id) => onView(assets, id)} />;
  }
  const reason = shown ? (shown.obstacle ?? 'withdrawn') : 'notLoaded';
  return (
    <View style={styles.note}>
      <Notice
        tone="neutral"
        icon={ImageOff}
        title={t('feed.pictures.count', { count })}
        message={t(`feed.pictures.${reason}`, { name })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.card } });
