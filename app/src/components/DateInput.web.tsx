import { useEffect, useRef, type CSSProperties } from 'react';
import { colours, isDark, radius, size } from '../constants/theme';
import type * as Phone from './DateInput';

const [FIRST, LAST] = ['1980-01-01', '2199-12-31'];

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.control,
  padding: '0 12px',
  borderRadius: radius.md,
  background: colours.card,
  color: colours.text,
  colorScheme: isDark ? 'dark' : 'light',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export const DateInput: typeof Phone.DateInput = function DateInput({ label, mode, value, invalid, onChange }) {
  const input = useRef<HTMLInputElement>(null);

  // The box keeps its own text while it is typed in: a year passes through 0002 and 0020 on its way to 2027.
  useEffect(() => {
    const element = input.current;
    if (element && element.value !== (value ?? '') && (value || element !== document.activeElement)) {
      element.value = value ?? '';
    }
  }, [value]);

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      {...(mode === 'date' && { min: FIRST, max: LAST })}
      onChange={({ target }) => target.validity.valid && onChange(target.value || null)}
      onBlur={({ target }) => (target.value = value ?? '')}
      style={{ ...box, border: invalid ? `2px solid ${colours.danger}` : `1.5px solid ${colours.inputBorder}` }}
    />
  );
};
