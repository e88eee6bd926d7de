/** Facts about the phone, and links out of the app. The getters read the current system setting. */
export interface Device {
  readonly appVersion: string;
  readonly osName: 'ios' | 'android';
  readonly osVersion: string;
  /** A BCP 47 tag, such as `en-US`. */
  getLocale(): string;
  uses24HourClock(): boolean;
  /** An IANA name, such as `America/Toronto`. */
  getTimeZone(): string;
  /** Rejects when no installed app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
