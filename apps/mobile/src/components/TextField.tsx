import { radii, sizes, spacing, typeScale } from '@hearthroll/design-tokens';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  /** Cuts off a label that has a name in it. */
  labelLines?: number;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
  /** Buttons at the end of the field. */
  trailing?: ReactNode;
  /** A `multiline` field grows between these, and then scrolls. */
  minLines?: number;
  maxLines?: number;
}

const heightOf = (lines?: number) => lines && lines * typeScale.lead.lineHeight + 2 * spacing.gap;

export function TextField({
  label,
  labelLines,
  hint,
  error,
  trailing,
  minLines,
  maxLines,
  secureTextEntry,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="row" numberOfLines={labelLines}>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && [styles.lines, { maxHeight: heightOf(maxLines) }],
            minLines !== undefined && { minHeight: heightOf(minLines), textAlignVertical: 'top' },
          ]}
          {...input}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            variant="plain"
            tone="neutral"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
      {hint !== undefined && <Text tone="neutral">{hint}</Text>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.hair,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.button, boxShadow: `0px 0px 0px 1px ${colors.button}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  lines: { paddingVertical: spacing.gap },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    fontSize: typeScale.lead.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
