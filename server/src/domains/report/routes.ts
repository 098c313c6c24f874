import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { registerCalendarFeedRoutes } from './calendar-feed-routes.ts';
import { registerOverviewRoutes } from './overview-routes.ts';
import { registerReminderRoutes } from './reminder-routes.ts';
import { registerSetupRoutes } from './setup-routes.ts';
import { registerTimesheetRoutes } from './timesheet-routes.ts';

export function registerReportRoutes(router: Router, context: AppContext): void {
  registerOverviewRoutes(router, context);
  registerSetupRoutes(router, context);
  registerCalendarFeedRoutes(router, context);
  registerReminderRoutes(router, context);
  registerTimesheetRoutes(router, context);
}
