import { useEffect, useState } from 'react'
import { system } from '../../platform/system'

export function useKeepsStorage(): boolean {
  const [keepsStorage, setKeepsStorage] = useState(true)
  useEffect(() => void system.keepsStorage().then(setKeepsStorage), [])
  return keepsStorage
}
