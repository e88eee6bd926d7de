export interface IncomingShare {
  /** Identifies this delivery. A replay of the same content has another `id`. */
  id: string;
  /** The shared text, with the URL of a shared page. Empty for an empty or unsupported share. */
  text: string;
  /** The sender's page title or subject. */
  title: string | null;
  /** True when the share holds files, which the app does not store. */
  hasFiles: boolean;
  /** True when the share came from Android's launch intent, which replays after process death. */
  isFromLaunch: boolean;
}

/** Text and links that other apps send through the system share sheet. */
export interface ShareReceiver {
  /**
   * Reports every unacknowledged share, oldest first, then each new one. Returns the function that
   * unsubscribes.
   */
  subscribe(listener: (share: IncomingShare) => void): () => void;
  /** Releases the share with `shareId`. Call it once the share is stored or rejected. */
  acknowledge(shareId: string): Promise<void>;
}
