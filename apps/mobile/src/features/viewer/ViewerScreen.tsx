import { onPhoto } from '@hearthroll/design-tokens';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';
import { useToastClearance } from '../../components';
import { useAnnouncement } from '../../components/use-announcement';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import type { ListActions } from '../actions/asset-action';
import { useAndroidBack } from '../actions/use-android-back';
import { shownLists, type Items } from '../grid/asset-list';
import { isVideo, spokenName } from '../pictures/item-facts';
import { Bar } from './Bar';
import { Caption } from './Caption';
import { createCursor } from './cursor';
import { Filmstrip } from './Filmstrip';
import { doubleTapScale, fitWithin, isZoomed } from './geometry';
import { InfoPanel } from './InfoPanel';
import { NotLoaded } from './NotLoaded';
import { Page } from './Page';
import { PhotoPage, type Motion } from './PhotoPage';
import { hasPicture, pixelsOf } from './showing';
import { glide, pulledFraction, scrollTo, useStage, zoomOut } from './stage';
import { Toolbar } from './Toolbar';
import { TopBar } from './TopBar';
import { usePixels } from './use-pixels';
import { useStageGestures } from './use-stage-gestures';
import { VideoPage } from './VideoPage';

const INFO_SHARE_OF_HEIGHT = 0.62;
const MAX_INFO_POINTS = 480;
const SHORT_SCREEN_POINTS = 500;
/** The strip at the foot of a video where the systems put their seek bars. */
const SEEK_BAR_POINTS = 96;
const NO_LIST_ACTIONS = createStore<ListActions>(() => ({}));

export function ViewerScreen({ route, navigation }: RootScreenProps<'Viewer'>) {
  const { itemKey, listId = '' } = route.params;
  const { library } = useAccountServices();
  const [list] = useState(() => shownLists.get(listId));
  const listActions = useStore(list?.actions ?? NO_LIST_ACTIONS);
  const close = useCallback(() => navigation.isFocused() && navigation.goBack(), [navigation]);
  return (
    <Viewer
      key={itemKey}
      items={list ?? library}
      listActions={listActions}
      itemKey={itemKey}
      onClose={close}
    />
  );
}

interface ViewerProps {
  items: Items;
  listActions: ListActions;
  itemKey: string;
  onClose: () => void;
}

function Viewer({ items, listActions, itemKey, onClose }: ViewerProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const frame = useSafeAreaFrame();
  const stage = useStage();

  const cursor = useMemo(() => createCursor(items, itemKey), [items, itemKey]);
  useEffect(() => cursor.follow(), [cursor]);
  const { slot, index, count, item, nearby } = useStore(cursor.state);
  const openKey = item?.key;
  const [zoomed, setZoomed] = useState(false);
  const pixels = usePixels(item, zoomed);
  const showsVideo = item !== undefined && isVideo(item);
  const photoPixels = item && hasPicture(item) && !showsVideo ? (pixels ?? frame) : null;

  const [barsHidden, setBarsHidden] = useState(false);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const [infoOpen, setInfoOpen] = useState(false);
  const [clip, setClip] = useState<{ key?: string; motion: Motion }>({ motion: 'still' });
  if (clip.key !== openKey) setClip({ key: openKey, motion: 'still' });
  const setMotion = (motion: Motion) => setClip({ key: openKey, motion });
  const infoHeight = Math.min(frame.height * INFO_SHARE_OF_HEIGHT, MAX_INFO_POINTS);
  const isSideways = frame.height < Math.min(frame.width, SHORT_SCREEN_POINTS);
  const videoInsets = isSideways ? { top: 0, bottom: 0 } : { top: topHeight, bottom: bottomHeight };
  // A tap brings the bars back only on a photo. A video has the whole of a phone held sideways.
  const isBare = showsVideo ? isSideways : barsHidden && photoPixels !== null;

  useEffect(() => {
    if (count === 0) onClose();
  }, [count, onClose]);
  useEffect(() => zoomOut(stage), [stage, openKey, frame.width]);
  useToastClearance(infoOpen ? 0 : bottomHeight);
  useAnnouncement(item && spokenName(item));

  const { scale, pullY } = stage;
  useAnimatedReaction(
    () => isZoomed(scale.get()),
    (now, before) => {
      if (now === Boolean(before)) return;
      scheduleOnRN(setZoomed, now);
      scheduleOnRN(setBarsHidden, now);
    },
  );
  const dim = useAnimatedStyle(() => ({ opacity: 1 - pulledFraction(pullY.get()) }));

  function showInfo(open: boolean) {
    setInfoOpen(open);
    zoomOut(stage);
    glide(stage.info, Number(open));
  }
  const hideInfo = () => showInfo(false);
  useAndroidBack(infoOpen ? hideInfo : undefined);

  function pick(target: number) {
    // Only the neighbouring pages are drawn, so a longer way starts from the one before its end.
    stage.scroll.set(target - Math.sign(target - slot));
    scrollTo(stage, target);
    cursor.turnTo(target);
  }

  const gestures = useStageGestures({
    stage,
    frame,
    fitted: photoPixels && fitWithin(photoPixels, frame),
    closeUpScale: doubleTapScale(pixels ?? frame, frame, PixelRatio.get()),
    firstSlot: slot - index,
    lastSlot: slot - index + count - 1,
    infoOpen,
    infoHeight,
    reservedHeight: showsVideo ? videoInsets.bottom + SEEK_BAR_POINTS : 0,
    onTurn: cursor.turnTo,
    onTap: infoOpen ? hideInfo : () => setBarsHidden(!barsHidden),
    onHold: () => item?.asset?.hasMotion && clip.motion === 'still' && setMotion('loading'),
    onInfo: showInfo,
    onClose,
  });

  const pages = nearby
    .filter((page) => Math.abs(page.slot - slot) <= 1)
    .map((page) => {
      const isOpen = page.slot === slot;
      return (
        <Page
          key={page.item?.key ?? page.slot}
          stage={stage}
          slot={page.slot}
          isOpen={isOpen}
          frame={frame}
          pixels={isOpen ? pixels : pixelsOf(page.item?.asset)}
          infoHeight={infoHeight}
        >
          {!page.item ? (
            <NotLoaded />
          ) : isVideo(page.item) ? (
            <VideoPage item={page.item} isOpen={isOpen && isFocused} between={videoInsets} />
          ) : (
            <PhotoPage
              item={page.item}
              isOpen={isOpen}
              frame={frame}
              closeUp={isOpen && zoomed ? pixels : null}
              motion={isOpen ? clip.motion : 'still'}
              onMotion={setMotion}
            />
          )}
        </Page>
      );
    });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('viewer.title')}
      onAccessibilityEscape={infoOpen ? hideInfo : onClose}
      style={styles.screen}
    >
      {/* Hiding Android's status bar would move the grid behind the viewer. */}
      <StatusBar barStyle="light-content" hidden={isBare && Platform.OS === 'ios'} animated />
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, dim]} />
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.screen}>
          {pages}
        </View>
      </GestureDetector>
      <Bar stage={stage} edge="top" visible={!isBare && !infoOpen} onHeight={setTopHeight}>
        <TopBar
          item={item}
          isMoving={clip.motion !== 'still'}
          onToggleMotion={() => setMotion(clip.motion === 'still' ? 'loading' : 'still')}
          onClose={onClose}
        />
      </Bar>
      <Bar stage={stage} edge="bottom" visible={!isBare && !infoOpen} onHeight={setBottomHeight}>
        <SafeAreaView
          edges={['bottom', 'left', 'right']}
          style={[styles.shade, isSideways && styles.row]}
        >
          {!isSideways && item?.asset?.caption && <Caption text={item.asset.caption} />}
          <View style={isSideways && styles.half}>
            <Filmstrip stage={stage} slot={slot} nearby={nearby} onPick={pick} />
          </View>
          <View style={isSideways && styles.half}>
            <Toolbar item={item} listActions={listActions} onInfo={() => showInfo(true)} />
          </View>
        </SafeAreaView>
      </Bar>
      <InfoPanel
        stage={stage}
        item={item}
        height={infoHeight}
        isOpen={infoOpen}
        onOpenChange={showInfo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: onPhoto.stage },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  shade: { backgroundColor: onPhoto.shade },
});
