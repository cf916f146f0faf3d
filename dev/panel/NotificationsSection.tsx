import { focusManager } from '@tanstack/react-query';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { NotificationPermission } from '@/services/notifications/notifier';

import type { Preview } from '../preview/preview-api';

const MAX_LISTED_COUNT = 3;

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

export function NotificationsSection({ standIns: { notifier } }: Preview): ReactElement {
  const { permission, scheduled } = useStore(notifier.state);
  const notifications = Object.values(scheduled)
    .flat()
    .sort((left, right) => left.fireAtMs - right.fireAtMs);

  function changePermission(value: NotificationPermission): void {
    notifier.state.setState({ permission: value });
    // On a phone the permission changes in the system settings, from which the user returns to the app.
    focusManager.onFocus();
  }

  return (
    <section>
      <h2>Scheduled notifications</h2>
      <div className="buttons" role="group" aria-label="Permission">
        {PERMISSION_OPTIONS.map(({ value, label }) => (
          <button key={value} aria-pressed={value === permission} onClick={() => changePermission(value)}>
            {label}
          </button>
        ))}
      </div>
      {notifications.slice(0, MAX_LISTED_COUNT).map(({ title, body, fireAtMs, url }) => (
        <div key={`${fireAtMs}${url}`} className="row">
          <div>
            <strong>{title}</strong>
            <p>
              {format(fireAtMs, 'EEE HH:mm')} · {body}
            </p>
          </div>
          <button onClick={() => notifier.simulateTap(url)}>Tap</button>
        </div>
      ))}
      {notifications.length === 0 && <p>None. Start a block or set a daily reminder.</p>}
      {notifications.length > MAX_LISTED_COUNT && <p>{notifications.length - MAX_LISTED_COUNT} more follow.</p>}
    </section>
  );
}
