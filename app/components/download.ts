import { useEffect, useEffectEvent, useState } from 'react';

/**
 * A module that a browser downloads after the first screen's. It does without Suspense, which holds its fallback for
 * 300 ms however soon the code arrives, and remembers a failed download for good.
 */
export function laterDownload<Module extends object>(load: () => Promise<Module>) {
  let downloaded: Module | undefined;
  const start = async () => (downloaded ??= await load());

  function useModule(onError: (error: unknown) => void): Module | undefined {
    const [module, setModule] = useState(downloaded);
    const fail = useEffectEvent(onError);
    useEffect(() => void start().then(setModule, (error) => fail(error)), []);
    return module;
  }

  return [start, useModule] as const;
}
