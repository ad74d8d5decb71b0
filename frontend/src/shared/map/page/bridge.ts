import type { AppMessage, PageMessage } from '../messages';

declare const ReactNativeWebView: { postMessage(data: string): void };

export function send(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function onAppMessage<Type extends AppMessage['type']>(
  type: Type,
  handle: (message: Extract<AppMessage, { type: Type }>) => void
): void {
  handlers.set(type, handle as (message: AppMessage) => void);
}

const handlers = new Map<AppMessage['type'], (message: AppMessage) => void>();

// iOS dispatches on the window and Android on the document; capturing hears both.
addEventListener(
  'message',
  ({ data }) => {
    const message = JSON.parse(data) as AppMessage;
    handlers.get(message.type)?.(message);
  },
  true
);

// The WebView's own error callbacks miss a script that fails.
addEventListener('error', () => send({ type: 'failed' }));
addEventListener('unhandledrejection', () => send({ type: 'failed' }));
