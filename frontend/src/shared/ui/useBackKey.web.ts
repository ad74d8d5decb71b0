import { useEffect, useEffectEvent } from 'react';

const listeners: ((event: KeyboardEvent) => void)[] = [];

export function useBackKey(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    function listen({ key }: KeyboardEvent): void {
      if (key === 'Escape' && listeners.at(-1) === listen) goBack();
    }
    listeners.push(listen);
    // A text field keeps its keys from bubbling.
    window.addEventListener('keydown', listen, true);
    return () => {
      listeners.splice(listeners.indexOf(listen), 1);
      window.removeEventListener('keydown', listen, true);
    };
  }, []);
}
