import { type CSSProperties, type ReactNode, useSyncExternalStore } from 'react';

import { fontFamilies, lightColors, radii, spacing } from '@/tokens';

import testLogins from '../test-logins.json';
import { simulateResume } from './services';
import {
  getSimulation,
  SIMULATION_CHOICES,
  subscribeToSimulation,
  updateSimulation,
} from './simulation';

const CLOCK_SETTINGS = ['real', '07:15', '07:45', '12:00', '17:00'];

interface ChoiceGroupProps {
  name: string;
  choices: readonly string[];
  selectedChoice?: string;
  onSelect: (name: string, choice: string) => void;
}

function ChoiceGroup({ name, choices, selectedChoice, onSelect }: ChoiceGroupProps): ReactNode {
  return (
    <fieldset style={styles.group}>
      <legend style={styles.legend}>{name}</legend>
      {choices.map((choice) => (
        <button
          key={choice}
          aria-pressed={choice === selectedChoice}
          style={{ ...styles.button, ...(choice === selectedChoice && styles.selected) }}
          onClick={() => onSelect(name, choice)}
        >
          {choice}
        </button>
      ))}
    </fieldset>
  );
}

function reloadWithParameter(name: string, value: string): void {
  window.location.assign(`/?${new URLSearchParams({ [name]: value }).toString()}`);
}

function changeSimulation(name: string, value: string): void {
  updateSimulation({ [name]: value });
  simulateResume();
}

export function DevPanel(): ReactNode {
  const simulation: Partial<Record<string, string>> = useSyncExternalStore(
    subscribeToSimulation,
    getSimulation,
  );
  return (
    <aside aria-label="Dev panel" style={styles.panel}>
      <ChoiceGroup
        name="account"
        choices={Object.keys(testLogins.accounts)}
        onSelect={reloadWithParameter}
      />
      {Object.entries(SIMULATION_CHOICES).map(([name, choices]) => (
        <ChoiceGroup
          key={name}
          name={name}
          choices={choices}
          selectedChoice={simulation[name]}
          onSelect={changeSimulation}
        />
      ))}
      <ChoiceGroup name="clock" choices={CLOCK_SETTINGS} onSelect={reloadWithParameter} />
      <span>
        Each is also a URL parameter, as in <code>?account=head&amp;position=away</code>. The
        password is <code>{testLogins.password}</code>.
      </span>
    </aside>
  );
}

const styles = {
  panel: {
    display: 'grid',
    gap: spacing.lg,
    width: 260,
    maxHeight: '90vh',
    overflow: 'auto',
    padding: spacing.page,
    borderRadius: radii.card,
    background: lightColors.card,
    color: lightColors.secondaryText,
    font: `12px/1.5 ${fontFamilies.semiBold}, sans-serif`,
  },
  group: { display: 'flex', flexWrap: 'wrap', gap: spacing.xs, margin: 0, padding: 0, border: 0 },
  legend: { marginBottom: spacing.xs, padding: 0, textTransform: 'uppercase' },
  button: {
    padding: '6px 10px',
    border: 0,
    borderRadius: radii.iconTile,
    background: lightColors.inset,
    color: lightColors.text,
    font: 'inherit',
    cursor: 'pointer',
  },
  selected: { background: lightColors.contrast, color: lightColors.onContrast },
} satisfies Record<string, CSSProperties>;
