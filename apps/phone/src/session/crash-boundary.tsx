import type { DoorClient } from '@venue-door/client'
import { Component, type ReactNode } from 'react'
import { Button } from '../ui/controls'
import { Screen, Scroll } from '../ui/screen'
import { Text } from '../ui/text'

/** A fault in a screen is reported, and one tap brings the door back. */
export class CrashBoundary extends Component<{ client: DoorClient; children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  override componentDidCatch(error: unknown): void {
    this.props.client.reportError('crash', error)
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <Screen title="Something went wrong">
        <Scroll>
          <Text>Every saved record is safe, and is still being sent.</Text>
          <Button label="Carry on" tone="sign" isDoorSize onPress={() => this.setState({ hasCrashed: false })} />
        </Scroll>
      </Screen>
    )
  }
}
