import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { PageFrameProps } from './PageFrame';

/** A frame whose colour scheme differs from its page's would get an opaque background. */
const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
} as const;

/** The sandbox gives the page an origin of its own, so it cannot read the app's token or data. */
export function PageFrame({ html, title, ref, onMessage }: PageFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );

  useLayoutEffect(() => {
    function hear({ source, data }: MessageEvent) {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onMessage]);

  return <iframe ref={frame} title={title} srcDoc={html} sandbox="allow-scripts" style={FILL} />;
}
