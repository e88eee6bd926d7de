export interface Network {
  isOnline(): Promise<boolean>;
  /** Reports each change of connectivity. Returns the unsubscribe function. */
  addConnectivityListener(listener: (isOnline: boolean) => void): () => void;
}
