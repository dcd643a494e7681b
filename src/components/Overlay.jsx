// Sheets, dialogs and the alarm lie over the app. A screen reader reaches only the topmost.
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenOverlays = createContext(null);

export function OverlayHost({ children }) {
  const overlays = useState([]);
  const [openIds] = overlays;
  return (
    <OpenOverlays value={overlays}>
      <Portal.Host>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.app}>
          {children}
        </View>
      </Portal.Host>
    </OpenOverlays>
  );
}

export function Overlay({ style, children }) {
  const [openIds, setOpenIds] = useContext(OpenOverlays);
  const id = useId();

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenIds]);

  return (
    <Portal>
      <View
        aria-hidden={openIds.at(-1) !== id}
        collapsable={false}
        style={[StyleSheet.absoluteFill, style]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
