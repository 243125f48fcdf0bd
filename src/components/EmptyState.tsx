import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/src/hooks/useWindowLayout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The explanation of an empty, error or offline state, at its natural height. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={styles.message}>
      <Icon name={icon} size={isShort ? 40 : 60} color="textMuted" />
      <Text role="heading" variant="smallTitle" weight="semibold" isCentered>
        {title}
      </Text>
      <Text variant="subhead" color="textMuted" isCentered>
        {message}
      </Text>
      {children ? (
        <View style={[styles.actions, isShort && styles.actionRow]}>{children}</View>
      ) : null}
    </View>
  );
}

/** A `StateMessage` centred in the rest of the pane. It scrolls if it does not fit. */
export function EmptyState(props: StateMessageProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centered}
    >
      <StateMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    padding: 20,
    gap: 8,
  },
  actions: { alignItems: 'center', marginTop: 12, rowGap: 8, columnGap: 20 },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
  },
});
