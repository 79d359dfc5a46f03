import { FONTS } from '@/lib/constants/theme';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { Field } from './Field';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { text, underline, scheme } = useTheme();
  return (
    <Field label={label}>
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 48,
          padding: 0,
          border: 0,
          borderBottom: `1px solid ${underline}`,
          background: 'none',
          color: text,
          colorScheme: scheme,
          font: `18px ${FONTS.regular}`,
        }}
      />
    </Field>
  );
}
