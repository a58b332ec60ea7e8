import { type ReactNode, useEffect, useState } from 'react'
import { system } from '../../platform/system'
import { Banner } from '../../ui/controls'

export function StorageWarning({ isShown }: { isShown: boolean }): ReactNode {
  const [isKept, setIsKept] = useState(true)
  useEffect(() => void system.keepsStorage().then(setIsKept), [])
  return (
    <Banner>{isShown && !isKept && 'This browser may clear unsent records. Add the app to the home screen.'}</Banner>
  )
}
