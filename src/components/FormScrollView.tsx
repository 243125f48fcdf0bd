import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  type TextInput,
  View,
  type ViewStyle,
} from 'react-native';

const FOCUSED_FIELD_MARGIN = 16;

/** Lets a `TextField` report itself when it gains focus, and null when it loses focus. */
export const FocusedFieldContext = createContext<((field: TextInput | null) => void) | null>(null);

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column of sections. When the keyboard shortens it, it scrolls to the focused field. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const focusedFieldRef = useRef<TextInput>(null);
  const setFocusedField = useCallback((field: TextInput | null) => {
    focusedFieldRef.current = field;
  }, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const focusedField = focusedFieldRef.current;
    if (!focusedField || !contentRef.current) return;
    focusedField.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FOCUSED_FIELD_MARGIN - layout.height);
      if (offset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingVertical: 12, gap: 20 },
});
