import type { ViewProps } from 'react-native';

/** Returns the props that hide a view from VoiceOver and TalkBack while a sheet or a dialog covers it. */
export function getCoveredViewProps(isCovered: boolean): ViewProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'no',
    // Otherwise a change of the props above would flatten or unflatten the view and reparent its children.
    collapsable: false,
  };
}
