// The list for anything that grows with the owner's data: it mounts only the rows on screen.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { LIST_END_SPACE } from '../theme/tokens';

// Left on, the list would keep a row that was added at the top out of sight.
const FOLLOW_THE_DATA = { disabled: true };

export function List(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_SPACE },
});
