export interface System {
  /** For errors that nothing else has caught. */
  onCrash(report: (error: unknown) => void): void
  /** Whether the system promises not to clear the app's storage when space runs low. */
  keepsStorage(): Promise<boolean>
  /** `null` where the app cannot open its own permissions. */
  openSettings: (() => void) | null
  /** Turns the screen up fully, and resolves to a function that puts it back. */
  brighten(): Promise<() => void>
  /** The newest handler gets a browser's Back button. Phones' own is handled by the navigator. Returns its undoing. */
  onBrowserBack(handler: () => void): () => void
  /** Has a browser ask before the page closes. Returns its undoing. */
  askBeforeUnload(): () => void
  /** The code of an invite link, where the app was opened by one. */
  takeInviteCode(): string | null
}
