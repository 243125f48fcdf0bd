import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { RowSeparator } from './ListSection';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const LIST_ROW_HEIGHT = 48;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  /** Grey text at the trailing edge. */
  value?: string;
  /** Non-interactive content at the trailing edge, inside the row's touch target. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Inputs and buttons at the trailing edge. They move below the title if they do not fit. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  value,
  accessory,
  hasChevron,
  onPress,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.titles}>
        <Text color={titleColor}>{title}</Text>
        {subtitle ? (
          <Text variant="subhead" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={22} color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.row, !subtitle && styles.wrappingRow]}>
      <RowSeparator />
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children ? <View style={styles.inputs}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 16,
    columnGap: 8,
  },
  wrappingRow: { flexWrap: 'wrap' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LIST_ROW_HEIGHT,
    paddingVertical: 6,
    gap: 10,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%' },
  inputs: { flexDirection: 'row', alignItems: 'center', minHeight: LIST_ROW_HEIGHT, gap: 12 },
});
