import { radii } from '@hearthroll/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components';
import { makeStyles } from '../../theme';
import type { Viewport } from './viewport';
import { steppedTileSize } from './zoom';

const STEPS = [
  { step: 'smaller', icon: ZoomOut },
  { step: 'larger', icon: ZoomIn },
] as const;

interface GridControlsProps {
  viewport: Viewport;
  onZoom: (wantedTileSize: number) => void;
  onSelect: () => void;
}

/** Buttons for what pinching and holding do. */
export function GridControls({ viewport, onZoom, onSelect }: GridControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useStore(viewport.state, ({ layout }) => layout.width);
  const columns = useStore(viewport.state, ({ layout }) => layout.columns);
  return (
    <View style={styles.pill}>
      {STEPS.map(({ step, icon }) => {
        const size = steppedTileSize({ width, columns }, step);
        return (
          <IconButton
            key={step}
            variant="plain"
            icon={icon}
            label={t(`library.${step}`)}
            disabled={!size}
            onPress={() => size && onZoom(size)}
          />
        );
      })}
      <IconButton
        variant="plain"
        icon={CircleCheck}
        label={t('library.select')}
        onPress={onSelect}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
}));
