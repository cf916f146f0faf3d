import type { Transaction } from '../../db/database.js';
import type { Session } from '../auth/tokens.js';
import type { DeviceRegistration } from './schemas.js';

/** `url` is the app route that a tap opens. */
export type PushMessage = { title: string; body: string; url: string };

export type Push = { profileId: string; message: PushMessage };

export type PushSender = {
  register: (session: Session, registration: DeviceRegistration) => Promise<void>;
  /** Sends each `message` to every device of its `profileId` once `transaction` has committed. */
  send: (transaction: Transaction, pushes: Push[]) => Promise<void>;
};

/** `refused` is a permanent failure that is not the token's fault, such as a wrong credential. */
export type DeliveryResult = { outcome: 'delivered' | 'unregistered' } | { outcome: 'refused'; reason: string };

/** The connection to one platform's push service. */
export type PushTransport = {
  /** Throws on a transient failure. */
  deliver: (token: string, message: PushMessage) => Promise<DeliveryResult>;
  close?: () => Promise<void>;
};

export type PushTransports = Map<DeviceRegistration['platform'], PushTransport>;

export function isTransientStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}
