import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Shrinks its content to what the keyboard leaves. Android draws edge to edge, so it needs this as iOS does. */
export const KeyboardRoom = ({ children }: PropsWithChildren) => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
