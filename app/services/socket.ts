import type { Socket, SocketEvents } from './services';

export function openWebSocket(serverUrl: string, { onOpen, onMessage, onClose }: SocketEvents): Socket {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/chat`);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
}
