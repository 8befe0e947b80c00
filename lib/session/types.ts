export interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** By this device's clock, in milliseconds. */
  receivedAt: number;
}

/** Where the session is kept between runs. */
export interface Vault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** In a browser, several tabs share one session. */
  onChangedElsewhere?(listener: () => void): void;
}
