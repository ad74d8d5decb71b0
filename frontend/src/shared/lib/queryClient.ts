import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default is a timer, which on a phone shows every save a frame late.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Most queries read the device, and a server on the local network needs no internet.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      structuralSharing: false,
    },
    mutations: { networkMode: 'always' },
  },
});
