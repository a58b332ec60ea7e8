import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Toaster, toast } from 'sonner-native'
import type { Toasts } from './types'

export const toasts: Toasts = {
  Host: ({ children }) => (
    <GestureHandlerRootView>
      {children}
      <Toaster position="top-center" theme="dark" visibleToasts={1} />
    </GestureHandlerRootView>
  ),
  show: (message) => void toast(message),
  showError: (message) => void toast.error(message),
}
