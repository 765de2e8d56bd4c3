import { StyleSheet } from 'react-native';

import AppButton from './AppButton';
import { FLOATING_SHADOW, SPACING, TAB_BAR_OVERLAP } from '../../config/theme';

/** The space that a list leaves at its end, so that its last row scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96 + TAB_BAR_OVERLAP;

/** The main action of a tab, above the tab bar. */
export default function FloatingButton(props) {
  return <AppButton tone="accent" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: TAB_BAR_OVERLAP + 24,
    paddingHorizontal: 20,
    boxShadow: FLOATING_SHADOW,
  },
});
