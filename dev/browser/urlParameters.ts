import { SIMULATION_CHOICES, updateSimulation } from './simulation';

const PARAMETER_NAMES = [...Object.keys(SIMULATION_CHOICES), 'apiUrl', 'account', 'clock'];

/** Removes the dev parameters from the address bar, so that the router never sees them. */
function takeUrlParameters(): Record<string, string> {
  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([name]) => PARAMETER_NAMES.includes(name));
  for (const [name] of entries) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return Object.fromEntries(entries);
}

export const urlParameters = takeUrlParameters();
updateSimulation(urlParameters);
