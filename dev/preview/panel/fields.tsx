import type { ReactElement, ReactNode } from 'react';

import styles from './panel.module.css';

export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className={styles.group} aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type SwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void; disabled?: boolean };

export function Switch({ label, isOn, onChange, disabled }: SwitchProps): ReactElement {
  return (
    <label className={styles.row}>
      {label}
      <button
        className={styles.switch}
        role="switch"
        aria-checked={isOn}
        disabled={disabled}
        onClick={() => onChange(!isOn)}
      />
    </label>
  );
}

type SelectProps<Value extends string> = {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Select<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className={styles.row}>
      {label}
      <select
        className={styles.select}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

type SliderProps = {
  label: string;
  min: number;
  max: number;
  valueDeg: number;
  onChange: (valueDeg: number) => void;
};

export function Slider({ label, min, max, valueDeg, onChange }: SliderProps): ReactElement {
  return (
    <label className={styles.row}>
      {label}
      <input
        className={styles.slider}
        type="range"
        min={min}
        max={max}
        value={valueDeg}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
      <span className={styles.sliderValue}>{valueDeg}°</span>
    </label>
  );
}

export function Readout({ label, value }: { label: string; value: string | number | boolean }): ReactElement {
  return (
    <div className={styles.row}>
      {label}
      <span className={styles.readout} data-active={value === true}>
        {typeof value === 'boolean' ? formatBoolean(value) : value}
      </span>
    </div>
  );
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return <div className={styles.actionRow}>{children}</div>;
}

type ActionProps = { label: string; onClick: () => void; disabled?: boolean };

export function Action({ label, onClick, disabled }: ActionProps): ReactElement {
  return (
    <button className={styles.action} disabled={disabled} onClick={() => onClick()}>
      {label}
    </button>
  );
}
