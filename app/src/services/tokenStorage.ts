export interface Session {
  token: string;
  accountId: string;
}

export interface TokenStorage {
  loadSession(): Promise<Session | null>;
  /** `null` deletes the stored session. */
  saveSession(session: Session | null): Promise<void>;
}
