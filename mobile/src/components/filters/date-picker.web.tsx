import type { ReactNode } from 'react';

import { FieldFrame } from '@/components/kit/field';
import { FONTS } from '@/constants/fonts';
import { usePalette } from '@/providers/theme';

import type { DatePickerProps } from './date-picker-props';

/** The native picker draws nothing in a browser, which has one of its own. */
export function DatePicker({ label, mode, value, onChange, invalid }: DatePickerProps): ReactNode {
  const palette = usePalette();
  return (
    <FieldFrame label={label}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          width: '100%',
          height: 56,
          paddingInline: '10px 6px',
          border: `1.5px solid ${invalid ? palette.red : 'transparent'}`,
          borderRadius: 16,
          background: palette.fill,
          color: palette.ink,
          fontFamily: FONTS.regular,
          fontSize: 'min(16px, 4.4vw)',
        }}
      />
    </FieldFrame>
  );
}
