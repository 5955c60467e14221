import type { ReactNode } from 'react';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export default function Checkbox({ label, isChecked, onChange }: Props): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}
