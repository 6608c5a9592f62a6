import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PageHandle {
  post(text: string): void;
}

export interface PageFrameProps {
  html: string;
  title: string;
  ref: Ref<PageHandle>;
  onMessage(data: unknown): void;
  /** The system ended the page's process. Only a new frame brings it back. */
  onKilled(): void;
}

/** Shows a page of our own that can reach nothing but the app, and that only by messages. */
export function PageFrame({ html, title, ref, onMessage, onKilled }: PageFrameProps) {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => view.current?.postMessage(text) }), []);
  return (
    <WebView
      ref={view}
      aria-label={title}
      source={{ html }}
      // An address outside this list would open in the browser, so all pass it and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onKilled}
      onRenderProcessGone={onKilled}
      scrollEnabled={false}
      // On Android, a scrolling screen around the page would take its drags.
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      textZoom={100}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
