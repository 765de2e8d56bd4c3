import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_OVERLAP } from '../config/theme';

/** Returns the padding that keeps the end of scrolling content clear of the tab bar or home bar. */
export default function useBottomClearance() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return SPACING.section + (isInTab ? TAB_BAR_OVERLAP : insets.bottom);
}
