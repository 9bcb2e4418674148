import { radii } from '@hearthroll/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Row, type RowContent } from './Row';

interface ChoiceRowProps extends RowContent {
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow(props: ChoiceRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row
      {...props}
      trailing={
        <View style={[styles.mark, styles[props.role], props.checked && styles.checked]}>
          {props.checked && <Check size={16} strokeWidth={3} color={colors.buttonLabel} />}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.button, borderColor: colors.button },
}));
