import { radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../theme';
import { Button, type Action } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  icon?: LucideIcon;
  title: string;
  message: string;
  confirm: Action;
  destructive?: boolean;
  onCancel: () => void;
  /** A warning. It comes before the message, so that large text cannot push it out of view. */
  children?: ReactNode;
}

/** A question that ends in Cancel and one other button. */
export function Dialog({
  visible,
  icon,
  title,
  message,
  confirm,
  destructive,
  onCancel,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} onClose={onCancel} style={styles.place}>
      <View style={styles.dialog}>
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'info'} size={44} />}
          <Text role="heading" variant="dialog">
            {title}
          </Text>
          {children}
          <Text tone="neutral">{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            compact
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            {...confirm}
            variant={destructive ? 'danger' : 'primary'}
            compact
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: { justifyContent: 'center', padding: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gap },
  // Where they are stacked, both systems put Cancel lowest.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.gap },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}));
