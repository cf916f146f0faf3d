import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/services/adapters';
import { getErrorCode } from '@/services/api/api-errors';
import type { VerifySignInCodeResponse } from '@/services/api/generated/types.gen';
import type { AccountStore } from '@/services/storage/account-store';
import type { DeviceStore } from '@/services/storage/device-store';
import { selectProfile } from '@/services/storage/record-selectors';

type SessionStatus = {
  loadStatus: 'loading' | 'failed' | 'loaded';
  /** The server no longer accepts the token. Local data stays until the user signs in again. */
  isTokenExpired: boolean;
};

type Dependencies = {
  adapters: Pick<Adapters, 'tokenStorage' | 'notifier' | 'sharing'>;
  device: DeviceStore;
  store: AccountStore;
  queryClient: QueryClient;
};

/** Decides which account is open on this device. It makes no requests. */
export class AccountSession {
  readonly status = createStore<SessionStatus>(() => ({ loadStatus: 'loading', isTokenExpired: false }));
  private restoration: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Loads the stored account once. It never rejects: on failure `loadStatus` is `failed` and a later call retries. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.loadStoredAccount().then(
      () => this.status.setState({ loadStatus: 'loaded' }),
      (error: unknown) => {
        console.warn('Reading local storage failed', error);
        this.restoration = null;
        this.status.setState({ loadStatus: 'failed' });
      },
    );
    return this.restoration;
  }

  /** Signing in to the account that is already open only replaces its token. */
  async openSession({ token, accountId, email }: VerifySignInCodeResponse): Promise<void> {
    const { adapters, device, store, queryClient } = this.dependencies;
    const isSameAccount = store.getState().accountId === accountId;
    if (!isSameAccount) await this.closeSession();
    await adapters.tokenStorage.writeToken(token);
    device.updateSettings({ account: { id: accountId, email } });
    this.status.setState({ isTokenExpired: false });
    if (isSameAccount) void queryClient.invalidateQueries();
    else await store.openAccount(accountId);
  }

  /** Removes the account from this device. The next start finishes an interrupted removal. */
  async closeSession(): Promise<void> {
    const { device, store } = this.dependencies;
    const { language, theme } = selectProfile(store.getState()) ?? device.settings.getState();
    device.updateSettings({ account: null, language, theme });
    await this.removeAccountData();
  }

  handleRequestError(error: unknown): void {
    const errorCode = getErrorCode(error);
    if (errorCode === 'unauthorized') this.status.setState({ isTokenExpired: true });
    if (errorCode === 'account_deleted') void this.closeSession();
  }

  /** A missing token, as after restoring a phone from a backup, counts as an expired one. A read error rejects. */
  async getToken(): Promise<string | null> {
    const { adapters, store } = this.dependencies;
    const token = await adapters.tokenStorage.readToken();
    if (token === null && store.getState().accountId !== null) this.status.setState({ isTokenExpired: true });
    return token;
  }

  private async loadStoredAccount(): Promise<void> {
    const { device, store } = this.dependencies;
    await device.loadSettings();
    const { account } = device.settings.getState();
    // The iOS Keychain survives a reinstall, so a token can exist without an account.
    await (account ? store.openAccount(account.id) : this.removeAccountData());
  }

  private async removeAccountData(): Promise<void> {
    const { adapters, store, queryClient } = this.dependencies;
    await store.clearAccounts();
    this.status.setState({ isTokenExpired: false });
    queryClient.removeQueries();
    await Promise.all([adapters.tokenStorage.deleteToken(), adapters.notifier.clearAll()]);
    adapters.sharing.deleteSharedFiles();
  }
}
