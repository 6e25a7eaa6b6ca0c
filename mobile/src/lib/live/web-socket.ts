import type { Socket, SocketHandlers } from '../sync/ports';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) => handlers.onMessage(String(data));
  socket.onclose = ({ code }) => handlers.onClose(code ?? 0);
  return socket;
}
