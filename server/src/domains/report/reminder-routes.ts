import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';
import { reminderPlanSchema } from './reminder-schemas.ts';
import { getReminderPlan } from './reminder-service.ts';

export function registerReminderRoutes(router: Router, context: AppContext): void {
  router.get(
    '/reminders',
    { schema: { operationId: 'getReminderPlan', response: { 200: reminderPlanSchema } } },
    ({ actor }) => getReminderPlan(context, actor),
  );
}
