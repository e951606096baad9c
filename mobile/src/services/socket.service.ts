import { SECOND_MS, type ApiErrorBody, type ClientEvents, type ServerEvents } from '@sidelight/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { getDevice } from '../device/device.ts';
import { useConnectivityStore } from '../stores/connectivityStore.ts';
import { expireSession } from '../stores/sessionStore.ts';

const MANUAL_RECONNECT_DELAY_MS = 3 * SECOND_MS;

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Opens a socket that reconnects with backoff until `closeSocket` is called or the server rejects `token`. */
export function openSocket(token: string): { socket: AppSocket; closeSocket: () => void } {
  const socket: AppSocket = io(getDevice().apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: onlineManager.isOnline(),
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect', () => useConnectivityStore.setState({ isServerUnreachable: false }));

  // Socket.IO does not reconnect by itself after the server refused the handshake or closed the socket.
  socket.on('connect_error', (error: Error & { data?: ApiErrorBody }) => {
    if (error.data?.code === 'UNAUTHENTICATED') return expireSession(token);
    useConnectivityStore.setState({ isServerUnreachable: true });
    if (!socket.active) reconnectTimer = setTimeout(resetConnection, MANUAL_RECONNECT_DELAY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectTimer = setTimeout(resetConnection);
  });

  // After a network change or a suspension the socket can report a dead connection as open until its heartbeat fails.
  function resetConnection(): void {
    clearTimeout(reconnectTimer);
    socket.disconnect();
    if (onlineManager.isOnline()) socket.connect();
  }
  const unsubscribeFromNetwork = onlineManager.subscribe(resetConnection);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && resetConnection());

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.removeAllListeners().disconnect();
    useConnectivityStore.setState({ isServerUnreachable: false });
  }

  return { socket, closeSocket };
}
