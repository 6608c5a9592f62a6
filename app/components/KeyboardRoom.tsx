import type { PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { CoveredEdge } from './CoveredEdge';

export const useKeyboardIsOpen = create(() => false);

// Only iOS tells beforehand.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${tense}Show`, () => useKeyboardIsOpen.setState(true));
Keyboard.addListener(`keyboard${tense}Hide`, () => useKeyboardIsOpen.setState(false));

/** Shrinks its content to what the keyboard leaves. Android draws edge to edge, so it needs this as iOS does. */
export function KeyboardRoom({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <CoveredEdge edge="bottom" when={useKeyboardIsOpen()}>
        {/* What is placed absolutely, as a toast is, would ignore the padding around this view. */}
        <View style={styles.fill}>{children}</View>
      </CoveredEdge>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
