import { readAppMessage, type AppMessage, type PageMessage } from '../messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tellApp(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listenToApp(onMessage: (message: AppMessage) => void): void {
  window.addEventListener(
    'message',
    (event) => {
      // A WebView's messages have no source.
      if (event.source && event.source !== window.parent) return;
      const message = readAppMessage(event.data);
      if (message) onMessage(message);
    },
    // Android dispatches on the document, without bubbling. Capturing hears that as well as the window's own.
    { capture: true },
  );
}
