import type { ReactElement } from 'react';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <div className="field" role="group" aria-label={label}>
      <span className="secondary">{label}</span>
      <div className="chips">
        {options.map(option => (
          <button
            key={option.label}
            type="button"
            aria-pressed={option.value === value}
            onClick={() => onChange(option.value)}>
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}
