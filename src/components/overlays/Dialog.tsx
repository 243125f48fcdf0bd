import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/src/theme/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FloatingCard } from './FloatingCard';
import { Overlay } from './Overlay';

export interface DialogAction {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'destructive';
  disabled?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  /** Up to two actions share a row; more are stacked. */
  actions: readonly DialogAction[];
  onClose: () => void;
  children?: ReactNode;
}

/** A centred dialog. It stays open until its owner unmounts it. */
export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isStacked = actions.length > 2;
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <FloatingCard
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.card}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            <Text role="heading" variant="headline" isCentered>
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="subhead" color="textMuted" isCentered>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          <View style={!isStacked && styles.actionRow}>
            {actions.map((action) => (
              <ActionButton key={action.label} action={action} isStacked={isStacked} />
            ))}
          </View>
        </FloatingCard>
      </View>
    </Overlay>
  );
}

function ActionButton({
  action,
  isStacked,
}: {
  action: DialogAction;
  isStacked: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={action.onPress}
      disabled={action.disabled}
      style={[styles.action, !isStacked && styles.rowAction, { borderColor: colors.separator }]}
    >
      <Text
        weight={action.kind ? 'semibold' : 'regular'}
        color={action.kind === 'destructive' ? 'danger' : 'tint'}
        isCentered
      >
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 8,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 340, flexShrink: 1 },
  body: { padding: 20, gap: 8 },
  // The negative margin moves the first action's left border outside the card.
  actionRow: { flexDirection: 'row', marginLeft: -1 },
  action: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  rowAction: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
});
