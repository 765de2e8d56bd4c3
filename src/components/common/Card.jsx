import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Touchable from './Touchable';
import { RADIUS, SPACING } from '../../config/theme';

/** `color` names the background colour. The card is a button when it has `onPress`. */
export default function Card({ color = 'surface', style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors[color] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADIUS.card, gap: SPACING.gap },
});
