// Catches a screen that fails to draw, reports it, and offers to start the screens again.

import { Component } from 'react'

import { common } from '#strings/common.js'
import { phoneStrings } from '#strings/phone.js'
import { CoreContext } from '#views/hooks/use-core.js'
import { Bare } from '#views/layouts/bare.jsx'

import { Button } from './button.jsx'
import { EmptyState } from './empty-state.jsx'

// React offers error boundaries only as classes.
export class ErrorBoundary extends Component {
  static contextType = CoreContext

  static getDerivedStateFromError () {
    return { failed: true }
  }

  state = { failed: false }

  componentDidCatch (error) {
    this.context.device.crashReports.record(error)
  }

  render () {
    if (!this.state.failed) return this.props.children

    return (
      <Bare>
        <EmptyState icon='alert-circle-outline' title={phoneStrings.crashTitle} hint={phoneStrings.crashHint}>
          <Button label={common.retry} onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </Bare>
    )
  }
}
