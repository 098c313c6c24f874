import Constants from 'expo-constants';
import { z } from 'zod';

const CLOCK_POLL_INTERVAL_MS = 3000;

const clockResponseSchema = z.object({ now: z.coerce.date() });
const extraSchema = z.object({ apiPort: z.number() });

export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${extraSchema.parse(Constants.expoConfig?.extra).apiPort}`;
}

/** Follows the dev server's settable clock. */
export class DevClock {
  private offsetMs = 0;

  constructor(private readonly apiUrl: string) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async startFollowing(): Promise<void> {
    // While the server is unreachable, the last offset stays.
    const pollClock = (): Promise<void> => this.requestClock().catch(() => undefined);
    setInterval(() => void pollClock(), CLOCK_POLL_INTERVAL_MS);
    await pollClock();
  }

  /** Null returns to the system time. */
  setTime(instant: Date | null): Promise<void> {
    return this.requestClock({
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ now: instant }),
    });
  }

  private async requestClock(options?: RequestInit): Promise<void> {
    const response = await fetch(`${this.apiUrl}/dev/clock`, options);
    this.offsetMs = clockResponseSchema.parse(await response.json()).now.getTime() - Date.now();
  }
}
