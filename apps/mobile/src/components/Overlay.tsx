import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  onGone?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrim over the whole app, which a tap on it, Back or the escape gesture closes. */
export function Overlay({ visible, label, onClose, onGone, style, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onDismiss={onGone}
      onRequestClose={() => onClose()}
    >
      <View style={[styles.scrim, style]} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));
