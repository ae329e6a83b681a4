import type {ReactElement} from 'react';

interface SwitchFieldProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchField({label, isOn, onChange}: SwitchFieldProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption?: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  formatOption = String,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label className="field">
      {label}
      <select
        value={options.indexOf(value)}
        onChange={event => onChange(options[event.target.selectedIndex])}>
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TextFormProps {
  label: string;
  defaultText: string;
  submitLabel: string;
  pattern?: string;
  isDisabled?: boolean;
  onSubmit: (text: string) => void;
}

export function TextForm({
  label,
  defaultText,
  submitLabel,
  pattern,
  isDisabled,
  onSubmit,
}: TextFormProps): ReactElement {
  return (
    <form className="actions" action={formData => onSubmit(String(formData.get('text')).trim())}>
      <input
        required
        name="text"
        type="text"
        dir="auto"
        aria-label={label}
        pattern={pattern}
        defaultValue={defaultText}
      />
      <button className="primary" disabled={isDisabled}>
        {submitLabel}
      </button>
    </form>
  );
}
