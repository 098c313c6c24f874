import { z } from 'zod';

import type { Unsubscribe } from '@/core/services';

const STORAGE_KEY = 'simulation';

export const SIMULATION_CHOICES = {
  position: ['campus', 'away', 'weak', 'none'],
  location: ['granted', 'undetermined', 'denied', 'approximate', 'servicesOff'],
  camera: ['granted', 'denied'],
  network: ['online', 'slow', 'offline'],
} as const;

const simulationSchema = z.object({
  position: z.enum(SIMULATION_CHOICES.position).default('campus'),
  location: z.enum(SIMULATION_CHOICES.location).default('granted'),
  camera: z.enum(SIMULATION_CHOICES.camera).default('granted'),
  network: z.enum(SIMULATION_CHOICES.network).default('online'),
  apiUrl: z.url().optional(),
});

/** The state of the simulated phone, kept per browser tab. */
type Simulation = z.infer<typeof simulationSchema>;

const listeners = new Set<() => void>();
let simulation = simulationSchema.parse(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));

export function getSimulation(): Simulation {
  return simulation;
}

export function updateSimulation(changes: Record<string, string>): void {
  simulation = simulationSchema.parse({ ...simulation, ...changes });
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(simulation));
  listeners.forEach((listener) => listener());
}

export function subscribeToSimulation(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
