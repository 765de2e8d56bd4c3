import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ModalCountContext } from '../../hooks/useModalPresence';

/** Renders sheets and dialogs above `children`. Paper confines the screen reader on iOS only. */
export default function ModalHost({ children }) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          style={styles.content}
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
