export interface BackgroundNeeds {
  /** Hold the socket, so that a call rings with the app off screen. */
  stayReady: boolean;
  /** Keep the microphone with the app off screen. */
  talking: boolean;
}

export interface BackgroundService {
  /** Call it again on each return to the screen: some things can only be started there. */
  provide(needs: BackgroundNeeds): Promise<void>;
  isRunning(): boolean;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

/** Only Android has one. On iOS the `audio` background mode keeps a call's sound, and nothing can hold a socket. */
export const backgroundService = undefined as BackgroundService | undefined;
