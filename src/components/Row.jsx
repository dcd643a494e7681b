// The list row used everywhere: an icon or avatar, a title over a description, and an end.
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { font } from '../theme/fonts';
import { space, TOUCH_TARGET } from '../theme/tokens';

const ROW_HEIGHT = 64;
const TWO_LINES = 44;

/** `end` is part of the row. `action` is a control beside it, which a screen reader reaches apart. */
export function Row({
  icon,
  iconColor,
  avatar,
  title,
  description,
  end,
  action,
  accent,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const Frame = onPress ? TouchableRipple : View;
  const role = onPress ? { onPress, accessibilityRole: 'button' } : { accessible: true };

  return (
    <View style={styles.row}>
      <Frame style={styles.grow} {...role} {...props}>
        <View
          style={[
            styles.content,
            Boolean(avatar || description) && styles.tall,
            action && styles.besideAction,
          ]}
        >
          {icon && (
            <Icon
              source={icon}
              size={24}
              color={accent ? colors.primary : (iconColor ?? colors.onSurfaceVariant)}
            />
          )}
          {avatar}
          <View style={[styles.grow, icon && styles.afterIcon]}>
            <Text
              variant={avatar ? 'titleMedium' : 'bodyLarge'}
              numberOfLines={avatar ? 3 : undefined}
              style={accent && [font.medium, { color: colors.primary }]}
            >
              {title}
            </Text>
            {Boolean(description) && (
              <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {description}
              </Text>
            )}
          </View>
          {end}
        </View>
      </Frame>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tall: { paddingVertical: (ROW_HEIGHT - TWO_LINES) / 2 },
  afterIcon: { marginLeft: space.xs },
  besideAction: { paddingRight: space.xs },
  action: { marginRight: space.xs, maxWidth: '40%' },
});
