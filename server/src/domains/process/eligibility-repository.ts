import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import {
  matchHrAdmin,
  selectActingHeadId,
  selectQueueRequesterIds,
  selectQueueUnitIds,
  type SqlValue,
} from '../../database/approval-routing.ts';
import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { processSteps, type TemplateStep } from '../../database/schema/process.ts';
import { staff } from '../../database/schema/staff.ts';
import type { StepAssignee, TemplateDetail } from './template-schemas.ts';

// The only definition of who may decide a step. It is evaluated on every read, so queues follow
// changes of head, role and unit. Each fragment needs a query that joins `starter`.

export const starter = alias(staff, 'starter');
const candidate = alias(staff, 'candidate');

type StepRule = Record<'actorRole' | 'unitScoped' | 'actorUnitId' | 'namedStaffId', SQLWrapper>;

/** Null when no active person other than the starter meets `condition`. */
function selectCandidateIds(condition: SQL): SQL {
  return sql`(
    select array_agg(${candidate.id}) from staff candidate
    where ${condition} and ${candidate.active} and ${candidate.id} <> ${starter.id}
  )`;
}

function selectDesignatedUnitId(step: StepRule): SQL {
  return sql`case when ${step.actorRole} = 'approver' and ${step.unitScoped}
    then ${starter.unitId} else ${step.actorUnitId} end`;
}

function selectHeadId(step: StepRule): SQL {
  return sql`(select head_staff_id from units where id = ${selectDesignatedUnitId(step)})`;
}

function selectStepActingHeadId(step: StepRule, today: SqlValue): SQL {
  return selectActingHeadId(selectDesignatedUnitId(step), starter.id, today);
}

const isHrAdmin = sql`${candidate.role} = 'hr_admin'`;

/** The people that the step itself names, before the fallback to HR. */
function selectDesignatedIds(step: StepRule, today: SqlValue): SQL {
  const headIds = sql`array[${selectHeadId(step)}, ${selectStepActingHeadId(step, today)}]`;
  const isInScope = sql`(not ${step.unitScoped} or ${candidate.unitId} = ${starter.unitId})`;
  return sql`case ${step.actorRole}
    when 'approver' then ${selectCandidateIds(sql`${candidate.id} = any(${headIds})`)}
    when 'lecturer' then ${selectCandidateIds(sql`${candidate.id} = ${step.namedStaffId}`)}
    when 'hr_admin' then ${selectCandidateIds(sql`${isHrAdmin} and ${isInScope}`)}
  end`;
}

export function selectEligibleIds(step: StepRule, today: SqlValue): SQL<string[]> {
  return sql`case when ${starter.active}
    then coalesce(${selectDesignatedIds(step, today)}, ${selectCandidateIds(isHrAdmin)}, '{}')
    else '{}' end`;
}

export function selectAssignee(step: StepRule, today: SqlValue): SQL<StepAssignee> {
  const isColleagueUnnamed = sql`${step.actorRole} = 'lecturer' and ${step.namedStaffId} is null`;
  return sql`(
    with eligible as materialized (
      select ${selectEligibleIds(step, today)} as ids,
        ${selectStepActingHeadId(step, today)} as acting_head_id
    )
    select json_build_object(
      'kind', case
        when ${isColleagueUnnamed} then 'colleague'
        when cardinality(eligible.ids) = 0 then 'nobody'
        when ${step.actorRole} = 'hr_admin' then 'hr'
        when ${selectDesignatedIds(step, today)} is null then 'hr_fallback'
        when ${step.actorRole} = 'lecturer' then 'colleague'
        when ${step.unitScoped} then 'unit_head'
        else 'office'
      end,
      'unitName', (select name from units where id = ${selectDesignatedUnitId(step)}),
      'person', (
        select ${selectPerson(candidate)} from staff candidate
        where not (${isColleagueUnnamed}) and ${candidate.id} = case
          when cardinality(eligible.ids) > 1 then eligible.acting_head_id else eligible.ids[1] end
      ),
      'onBehalfOf', (
        select ${selectPerson(candidate)} from staff candidate
        where eligible.acting_head_id = any(eligible.ids) and ${candidate.id} = ${selectHeadId(step)}
      )
    ) from eligible
  )`;
}

/**
 * Matches the active steps that `staffId` may decide. The indexed superset comes first, so that
 * eligibility is evaluated only for the instances that could concern this person.
 */
export function matchPendingSteps(staffId: SqlValue, today: SqlValue): SQL {
  const relatedInstanceIds = sql`array(
    select instance_id from process_steps where state = 'active' and named_staff_id = ${staffId}
    union all
    select unnest(array(
      select instance_id from process_steps where state = 'active' and actor_unit_id = office.id))
    from unnest(${selectQueueUnitIds(staffId, today)}) office (id)
    union all
    select id from process_instances
    where status = 'in_progress' and starter_id = any(${selectQueueRequesterIds(staffId, today)})
    union all
    select instance_id from process_steps step
    where ${matchHrAdmin(staffId)} and state = 'active' and actor_role in ('hr_admin', 'lecturer')
      and (select active from staff where id = step.named_staff_id) is not true
  )`;
  return sql`${processSteps.state} = 'active'
    and ${processSteps.instanceId} = any(${relatedInstanceIds})
    and ${staffId} = any(${selectEligibleIds(processSteps, today)})`;
}

const prepareAssigneesQuery = definePreparedQuery((executor) => {
  const rule: StepRule = {
    actorRole: sql`(step ->> 'actorRole')`,
    unitScoped: sql`(step ->> 'unitScoped')::boolean`,
    actorUnitId: sql`(step ->> 'actorUnitId')::uuid`,
    namedStaffId: sql`null::uuid`,
  };
  return executor
    .select({
      step: sql<TemplateStep>`step`,
      assignee: selectAssignee(rule, sql.placeholder('today')),
    })
    .from(starter)
    .crossJoin(sql`jsonb_array_elements(${sql.placeholder('stepsJson')}::jsonb) step`)
    .where(eq(starter.id, sql.placeholder('starterId')))
    .orderBy(sql`step -> 'order'`)
    .prepare('resolve_template_steps');
});

/** Adds who would decide each of a template's steps if `starterId` started it now. */
export async function resolveTemplateSteps(
  executor: Executor,
  steps: TemplateStep[],
  starterId: string,
  today: string,
): Promise<TemplateDetail['steps']> {
  const stepsJson = JSON.stringify(steps);
  const rows = await prepareAssigneesQuery(executor).execute({ stepsJson, starterId, today });
  return rows.map(({ step, assignee }) => ({ ...step, assignee }));
}
