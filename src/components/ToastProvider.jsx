// The app's one snackbar. It outlives the screen that raised it, and shows above dialogs.
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { ShowToastContext, ToastHeightContext } from '../hooks/useToast';
import { radius, space } from '../theme/tokens';

const SHOWN_FOR = 5_000;
const ABOVE_BOTTOM_BAR = 80;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [height, setHeight] = useState(0);
  const onLapse = useRef(null);

  const showToast = useCallback((next) => {
    onLapse.current?.();
    onLapse.current = next?.onLapse;
    // A new key restarts the snackbar's timer.
    setToast((shown) => next && { ...next, key: (shown?.key ?? 0) + 1 });
  }, []);

  function takeAction() {
    onLapse.current = null;
    toast.action.onPress();
  }

  return (
    <ShowToastContext value={showToast}>
      <ToastHeightContext value={toast ? height + space.sm : 0}>
        <View style={styles.root}>
          {children}
          {toast && (
            <Snackbar
              key={toast.key}
              visible
              duration={SHOWN_FOR}
              action={toast.action && { label: toast.action.label, onPress: takeAction }}
              onDismiss={() => showToast(null)}
              onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
              wrapperStyle={styles.position}
              style={styles.snackbar}
            >
              {toast.text}
            </Snackbar>
          )}
        </View>
      </ToastHeightContext>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  position: { bottom: ABOVE_BOTTOM_BAR },
  snackbar: { borderRadius: radius.field },
});
