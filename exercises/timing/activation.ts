import type { ViewProps } from 'react-native';

/** Makes a view that takes its touches from a parent's responder into a button that screen readers can activate. */
export function createActivationProps(label: string, onActivate: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    // VoiceOver calls onAccessibilityTap, and TalkBack performs the activate action.
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}
