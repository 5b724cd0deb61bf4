import { type ReactElement, useState } from 'react';

interface SingleFieldFormProps {
  label: string;
  type: 'email' | 'url';
  defaultValue: string;
  submitLabel: string;
  onSubmit(value: string): void;
}

export function SingleFieldForm({
  label,
  type,
  defaultValue,
  submitLabel,
  onSubmit,
}: SingleFieldFormProps): ReactElement {
  const [typedValue, setTypedValue] = useState<string>();
  const value = typedValue ?? defaultValue;

  return (
    <form className="form-row" action={() => onSubmit(value)}>
      <label className="field">
        <span className="secondary">{label}</span>
        <input
          required
          type={type}
          value={value}
          // A default that loads later must not end up in front of what is being typed.
          onFocus={() => setTypedValue(value)}
          onChange={event => setTypedValue(event.target.value)}
        />
      </label>
      <button className="button">{submitLabel}</button>
    </form>
  );
}
