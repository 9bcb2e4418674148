import { onPhoto, radii } from '@hearthroll/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';

export const CHECK_CIRCLE_SIZE = 22;

export function CheckCircle({ checked, overPhoto }: { checked: boolean; overPhoto?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.circle, overPhoto && styles.overPhoto, checked && styles.checked]}>
      {checked && <Check size={13} strokeWidth={3.5} color={colors.buttonLabel} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    width: CHECK_CIRCLE_SIZE,
    height: CHECK_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
  },
  overPhoto: {
    borderColor: onPhoto.text,
    borderWidth: 2,
    boxShadow: `0px 0px 2px ${onPhoto.shade}, inset 0px 0px 2px ${onPhoto.shade}`,
  },
  checked: { borderColor: colors.page, backgroundColor: colors.button },
}));
