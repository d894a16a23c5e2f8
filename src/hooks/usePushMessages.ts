import { useEffect } from 'react';
import type { PushHandler } from '../services/pushGateway';
import { useRuntime } from './useRuntime';
import { useStableCallback } from './useStableCallback';

export function usePushMessages(handler: PushHandler): void {
  const { pushGateway } = useRuntime();
  const handleMessage = useStableCallback(handler);
  useEffect(
    () => pushGateway.onMessage(handleMessage),
    [pushGateway, handleMessage],
  );
}
