export interface Session {
  token: string;
  accountId: string;
}

export interface TokenStorage {
  loadSession(): Promise<Session | null>;
  /** `null` deletes the stored session. */
  saveSession(session: Session | null): Promise<void>;
  /** The tokens of sessions that were signed out here, and that the server has yet to revoke. */
  loadTokensToRevoke(): Promise<string[]>;
  saveTokensToRevoke(tokens: string[]): Promise<void>;
}
