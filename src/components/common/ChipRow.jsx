import { StyleSheet, View } from 'react-native';

export default function ChipRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
