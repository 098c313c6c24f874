import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { countPendingProfileChanges } from '../staff/profile-service.ts';
import { countActiveHrAdmins, getAccountCounts } from '../staff/service.ts';
import * as repository from './setup-repository.ts';
import type { AdminFigures, AdminSummary } from './setup-schemas.ts';

/** Lists the steps in the order in which they are best done. */
function buildChecklist(figures: AdminFigures): AdminSummary['checklist'] {
  const hasStaff = figures.accounts.activeCount > figures.hrAdminCount;
  return [
    { step: 'campus_points', isDone: figures.unitWithoutCampusCount === 0 },
    { step: 'staff', isDone: hasStaff },
    { step: 'unit_heads', isDone: figures.unitWithoutHeadCount === 0 },
    { step: 'second_hr_admin', isDone: figures.hrAdminCount > 1 },
    { step: 'invitations', isDone: hasStaff && figures.accounts.uninvitedCount === 0 },
    { step: 'holidays', isDone: figures.holidayCount > 0 },
    { step: 'semester', isDone: figures.semesterCount > 0 },
    { step: 'timetable', isDone: figures.hasSessions },
  ];
}

export async function getAdminSummary(context: AppContext, actor: Actor): Promise<AdminSummary> {
  requireHrAdmin(actor);
  const { database, clock } = context;
  const now = clock.now();
  const figures: AdminFigures = {
    ...(await repository.getTableFigures(database, now)),
    accounts: await getAccountCounts(context, actor),
    hrAdminCount: await countActiveHrAdmins(database),
    pendingProfileChangeCount: await countPendingProfileChanges(context, actor),
    nextHoliday: await repository.findNextHoliday(database, getLocalDate(now, actor.timeZone)),
    lastChangeAt: await repository.findLastChangeTime(database),
  };
  return { ...figures, checklist: buildChecklist(figures) };
}
