import { chooseImage } from '../files/choose.web'
import type { PickPhoto } from './types'

export const pickPhoto: PickPhoto = () => chooseImage({ capture: 'environment' })
