import { useId, type ReactNode } from 'react';

export function Card({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="card">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Switch({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label className="row">
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
    </label>
  );
}

export function Choice<Value extends string>(
  props: ControlProps<NoInfer<Value>> & { options: Record<Value, string> },
) {
  const name = useId();
  return (
    <div className="row" role="radiogroup" aria-label={props.label}>
      {props.label}
      <div className="segments">
        {(Object.keys(props.options) as Value[]).map((value) => (
          <label key={value}>
            <input
              type="radio"
              name={name}
              checked={value === props.value}
              onChange={() => props.onChange(value)}
            />
            {props.options[value]}
          </label>
        ))}
      </div>
    </div>
  );
}

export function Problem({ message }: { message: string | null }) {
  return message && <p role="alert">{message}</p>;
}
