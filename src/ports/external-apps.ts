export interface ExternalApps {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's Settings. */
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
