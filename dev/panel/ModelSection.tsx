import { focusManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../preview/preview-api';
import type { ModelMode } from '../stand-ins/template-model';

const MODE_OPTIONS = [
  { value: 'available', label: 'Available' },
  { value: 'unavailable', label: 'Unavailable' },
  { value: 'malformed', label: 'Malformed' },
] as const;

export function ModelSection({ standIns: { model } }: Preview): ReactElement {
  const { mode } = useStore(model.state);

  function changeMode(value: ModelMode): void {
    model.state.setState({ mode: value });
    // The app checks availability when it returns to the foreground.
    focusManager.onFocus();
  }

  return (
    <section>
      <h2>On-device model</h2>
      <div className="buttons" role="group" aria-label="Model mode">
        {MODE_OPTIONS.map(({ value, label }) => (
          <button key={value} aria-pressed={value === mode} onClick={() => changeMode(value)}>
            {label}
          </button>
        ))}
      </div>
      <p>Templates stand in for Apple’s model. Notes with one “term: definition” a line work best.</p>
    </section>
  );
}
