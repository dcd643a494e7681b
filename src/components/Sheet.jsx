// The bottom sheet for choosing. It adds Android's back button and translated labels.
import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { radius, space, TOUCH_TARGET } from '../theme/tokens';
import { Overlay } from './Overlay';

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

// The library's own ground and handle announce themselves in English.
function Ground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.ground, { backgroundColor: colors.surfaceContainer }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/** Open while mounted. `children(close)` draws the content; `onClose` follows the slide away. */
export function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const [closeRequests, close] = useReducer((count) => count + 1, 0);

  useBackButton(close);
  useEffect(() => {
    if (closeRequests > 0) sheet.current.forceClose();
  }, [closeRequests]);

  return (
    <Overlay>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        topInset={insets.top + TOUCH_TARGET}
        backdropComponent={Backdrop}
        backgroundComponent={Ground}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}>
          <Text variant="titleLarge" accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          {children(close)}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 32, height: 4, borderRadius: 2, marginVertical: space.md },
  title: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
