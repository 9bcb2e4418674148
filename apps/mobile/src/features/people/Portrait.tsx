import { radii } from '@hearthroll/design-tokens';
import UserRound from 'lucide-react-native/icons/user-round';
import { Image, StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { CheckCircle } from '../library/CheckCircle';
import { useFacePicture } from './queries';

interface PortraitProps {
  faceId: string | null;
  size: number;
  /** False shows an empty check mark, and leaving it out shows none. */
  chosen?: boolean;
}

/** A face in a circle, or an outline until it has loaded. */
export function Portrait({ faceId, size, chosen }: PortraitProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const picture = useFacePicture(faceId);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.frame, chosen && styles.ring]}>
        <View style={styles.circle}>
          {picture ? (
            <Image source={picture} style={StyleSheet.absoluteFill} />
          ) : (
            <UserRound size={0.4 * size} color={colors.inputOutline} />
          )}
        </View>
      </View>
      {chosen !== undefined && (
        <View style={styles.check}>
          <CheckCircle checked={chosen} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, borderRadius: radii.pill },
  ring: { padding: 2, borderWidth: 3, borderColor: colors.button },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  check: {
    position: 'absolute',
    right: '2%',
    bottom: '2%',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
