import { useSyncExternalStore } from 'react';

function subscribeToFrames(onFrame: () => void): () => void {
  let frameId = requestAnimationFrame(function handleFrame() {
    frameId = requestAnimationFrame(handleFrame);
    onFrame();
  });
  return () => cancelAnimationFrame(frameId);
}

/** The fakes have no change events, so this reads once a frame and renders when the result's identity changes. */
export function usePolledValue<Value>(readValue: () => Value): Value {
  return useSyncExternalStore(subscribeToFrames, readValue);
}

/** Like `usePolledValue`, for JSON data that is mutated in place or rebuilt on every read. */
export function usePolledData<Data extends object>(readData: () => Data): Data {
  return JSON.parse(usePolledValue(() => JSON.stringify(readData())));
}
