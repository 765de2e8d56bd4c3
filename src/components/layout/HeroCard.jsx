import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Card from '../common/Card';

/** A translucent card inside a Hero. */
export default function HeroCard(props) {
  const { colors } = useTheme();
  return (
    <Card
      color="headerSurface"
      style={[styles.card, { borderColor: colors.headerOutline }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, gap: 4 },
});
