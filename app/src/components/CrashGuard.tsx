import { Component, type PropsWithChildren } from 'react';
import Button from './Button';
import Screen from './Screen';
import StateMessage from './StateMessage';

/** Offers a fresh start when a screen throws, instead of a blank app. */
export default class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <StateMessage
          icon="alert-circle"
          hue="wrong"
          title="Something went wrong"
          detail="Your answers are saved on this device."
        >
          <Button label="Start again" onPress={() => this.setState({ hasCrashed: false })} />
        </StateMessage>
      </Screen>
    );
  }
}
