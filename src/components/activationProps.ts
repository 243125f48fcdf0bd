import { type AccessibilityProps, Platform } from 'react-native';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/**
 * Returns the props that make a screen reader's double tap call `onActivate` on a view that has
 * only a gesture. iOS would list the `activate` action in its rotor and not run it.
 */
export function getActivationProps(onActivate: () => void): AccessibilityProps {
  if (Platform.OS === 'ios') return { onAccessibilityTap: () => onActivate() };
  return { accessibilityActions: ACTIVATE_ACTIONS, onAccessibilityAction: () => onActivate() };
}
