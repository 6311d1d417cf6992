import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { durationsMs, spacing } from '@/theme/tokens';

import { CardSurfaceContext } from './FieldFrame';
import type { IconComponent } from './Icon';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const SLIDE_DISTANCE = 80;

export type SheetProps = {
  visible: boolean;
  /** Called on a tap outside, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Centres the header, for a notice. Without it the header has a close button, for a task. */
  icon?: IconComponent;
  iconTone?: ColorName;
  children?: ReactNode;
};

/** iOS presents one modal at a time: change one sheet's content instead of opening a second. */
export function Sheet({
  visible,
  onClose,
  title,
  message,
  icon,
  iconTone,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(visible ? 0 : SLIDE_DISTANCE, { duration: durationsMs.standard }));
  }, [offset, visible]);

  return (
    <Modal
      visible={visible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxxl }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          aria-hidden={!icon}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.panel, slideStyle]}>
          {!icon && (
            <Row style={styles.taskHeader}>
              <Column gap="xxs" flex={1}>
                <Text variant="heading">{title}</Text>
                {message && <Text tone="textSecondary">{message}</Text>}
              </Column>
              <IconButton icon={X} label="Dismiss" onPress={onClose} />
            </Row>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            {icon && (
              <View style={styles.noticeHeader}>
                {height > width && <IconBadge icon={icon} tone={iconTone} size="large" />}
                <Text variant="heading" align="center">
                  {title}
                </Text>
                {message && (
                  <Text tone="textSecondary" align="center">
                    {message}
                  </Text>
                )}
              </View>
            )}
            <CardSurfaceContext value>{children}</CardSurfaceContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  taskHeader: { padding: spacing.xl, paddingBottom: spacing.md },
  noticeHeader: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
}));
