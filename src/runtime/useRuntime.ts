import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';

import { createRuntime, type Runtime } from './createRuntime';

// Android remounts the React tree when it recreates the activity, for example after a change of font size.
// The runtime lives as long as the services, so that the link survives this.
const runtimesByServices = new WeakMap<Services, Runtime>();

export function useRuntime(): Runtime {
  return getRuntime(useServices());
}

export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
