import type { ReactNode } from 'react'

/** At the top, where they never cover Allow and Deny. */
export interface Toasts {
  Host(props: { children: ReactNode }): ReactNode
  show(message: string): void
  showError(message: string): void
}
