import type { DemoOrganization } from './staff.ts';

/** What every domain's seed receives. */
export interface Demo extends DemoOrganization {
  today: string;
  timeZone: string;
}
