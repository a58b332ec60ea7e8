// sonner-native's web original, which needs no animation engine in the bundle.
import { Toaster, toast } from 'sonner'
import { colors, fonts } from '../../ui/theme'
import type { Toasts } from './types'

// Taps go through to whatever is beneath.
const STYLE = {
  pointerEvents: 'none',
  borderRadius: 2,
  background: colors.ink,
  color: colors.ground,
  fontFamily: fonts.bold,
  fontSize: 16,
} as const

export const toasts: Toasts = {
  Host: ({ children }) => (
    <>
      {children}
      <Toaster
        position="top-center"
        visibleToasts={1}
        duration={3_000}
        mobileOffset={{ top: 2, left: 52, right: 8 }}
        toastOptions={{ style: STYLE }}
      />
    </>
  ),
  show: (message) => void toast(message),
  showError: (message) => void toast.error(message),
}
