import { useState } from 'react';
import { StyleSheet } from 'react-native';

import TextButton from '../common/TextButton';

/** Renders the first `collapsedCount` of `items`, and a button for the rest, named `pluralName`. */
export default function ExpandableList({ items, collapsedCount, pluralName, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      {(isExpanded ? items : items.slice(0, collapsedCount)).map(renderItem)}
      {items.length > collapsedCount && (
        <TextButton
          label={isExpanded ? `Show fewer ${pluralName}` : `Show all ${items.length} ${pluralName}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          style={styles.button}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -8 },
});
