import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import type { ClockPickerProps } from '@hearthroll/mobile/src/platform/types';

export function ClockPicker({ mode, value, label, scheme, onChange }: ClockPickerProps) {
  const written = value.toISOString();
  const shown = { date: written.slice(0, 10), time: written.slice(11, 16) };
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={shown[mode]}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ currentTarget }) => {
        const typed = { ...shown, [mode]: currentTarget.value };
        if (typed[mode]) onChange(new Date(`${typed.date}T${typed.time}Z`));
      }}
      style={{
        colorScheme: scheme,
        boxSizing: 'border-box',
        maxWidth: '100%',
        height: sizes.touchTarget,
        padding: `0 ${spacing.snug}px`,
        border: 0,
        borderRadius: radii.control,
        background: 'color-mix(in srgb, currentColor 8%, transparent)',
        font: '16px Roboto, sans-serif',
      }}
    />
  );
}
