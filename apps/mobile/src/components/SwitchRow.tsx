import { onPhoto } from '@hearthroll/design-tokens';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';
import { Row, type RowContent } from './Row';

const ONLY_DRAWN = { 'aria-hidden': true, inert: true };
const WHITE_THUMB = { thumbColor: onPhoto.text, activeThumbColor: onPhoto.text };

interface SwitchRowProps extends RowContent {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...content}
      role="switch"
      checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View {...ONLY_DRAWN} style={styles.untouchable}>
          <Switch
            value={value}
            {...WHITE_THUMB}
            trackColor={{ false: colors.inputOutline, true: colors.button }}
            ios_backgroundColor={colors.inputOutline}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
