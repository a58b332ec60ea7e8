import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { type ReactNode, useRef, useState } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { Banner, Button } from './controls'
import { StoredPhoto } from './photo'
import { Screen, SHARE_ROW } from './screen'
import { layout } from './theme'

const MAX_ZOOM = 4

function Viewer({ path, label, onClose }: { path: string; label: string; onClose(): void }): ReactNode {
  const [zoom, setZoom] = useState(1)
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [down, across] = [useRef<ScrollView>(null), useRef<ScrollView>(null)]
  function centre(): void {
    down.current?.scrollTo({ y: (frame.height * (zoom - 1)) / 2, animated: false })
    across.current?.scrollTo({ x: (frame.width * (zoom - 1)) / 2, animated: false })
  }
  const actions = (
    <>
      <Button
        label="Zoom out"
        icon={ZoomOut}
        disabled={zoom === 1}
        style={SHARE_ROW}
        onPress={() => setZoom(zoom / 2)}
      />
      <Button
        label="Zoom in"
        icon={ZoomIn}
        disabled={zoom === MAX_ZOOM}
        style={SHARE_ROW}
        onPress={() => setZoom(zoom * 2)}
      />
    </>
  )
  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <Screen title={label} onBack={onClose} actions={actions}>
        <ScrollView
          ref={down}
          tabIndex={0}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          onContentSizeChange={centre}
        >
          <ScrollView ref={across} tabIndex={0} horizontal>
            <StoredPhoto
              path={path}
              size="full"
              label={`${label}, enlarged`}
              style={{ width: frame.width * zoom, height: frame.height * zoom }}
            />
          </ScrollView>
        </ScrollView>
      </Screen>
    </Modal>
  )
}

interface GalleryProps {
  /** By label. */
  photos: Record<string, string | null>
  pendingPaths?: readonly string[]
}

export function numbered(paths: readonly string[]): GalleryProps['photos'] {
  return Object.fromEntries(paths.map((path, index) => [`Photo ${index + 1}`, path]))
}

/** A record's photos. A tap enlarges one. */
export function Gallery({ photos, pendingPaths = [] }: GalleryProps): ReactNode {
  const [open, setOpen] = useState<{ path: string; label: string } | null>(null)
  const present = Object.entries(photos).flatMap(([label, path]) => (path ? { label, path } : []))
  if (present.length === 0) return null
  return (
    <>
      <View style={layout.wrap}>
        {present.map(({ label, path }) => (
          // The key changes when a pending photo arrives, which loads it again.
          <Pressable
            key={`${path} ${pendingPaths.includes(path)}`}
            role="button"
            aria-label={`Enlarge ${label}`}
            style={({ pressed }) => ({ flexBasis: '45%', flexGrow: 1, opacity: pressed ? 0.7 : 1 })}
            onPress={() => setOpen({ path, label })}
          >
            <StoredPhoto path={path} label={label} style={{ height: 160 }} />
          </Pressable>
        ))}
      </View>
      <Banner>{pendingPaths.length > 0 && 'Photo pending'}</Banner>
      {open && <Viewer {...open} onClose={() => setOpen(null)} />}
    </>
  )
}
