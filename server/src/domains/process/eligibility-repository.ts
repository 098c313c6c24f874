import { eq, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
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

const isHrAdmin = sql`${candidate.role} = 'hr_admin'`;

/** The people that the step itself names, before the fallback to HR. */
function selectDesignatedIds(step: StepRule): SQL {
  const headId = sql`(select head_staff_id from units where id = ${selectDesignatedUnitId(step)})`;
  const isInScope = sql`(not ${step.unitScoped} or ${candidate.unitId} = ${starter.unitId})`;
  return sql`case ${step.actorRole}
    when 'approver' then ${selectCandidateIds(sql`${candidate.id} = ${headId}`)}
    when 'lecturer' then ${selectCandidateIds(sql`${candidate.id} = ${step.namedStaffId}`)}
    when 'hr_admin' then ${selectCandidateIds(sql`${isHrAdmin} and ${isInScope}`)}
  end`;
}

export function selectEligibleIds(step: StepRule): SQL<string[]> {
  return sql`case when ${starter.active}
    then coalesce(${selectDesignatedIds(step)}, ${selectCandidateIds(isHrAdmin)}, '{}')
    else '{}' end`;
}

export function selectAssignee(step: StepRule): SQL<StepAssignee> {
  const isColleagueUnnamed = sql`${step.actorRole} = 'lecturer' and ${step.namedStaffId} is null`;
  return sql`(
    with eligible as materialized (select ${selectEligibleIds(step)} as ids)
    select json_build_object(
      'kind', case
        when ${isColleagueUnnamed} then 'colleague'
        when cardinality(eligible.ids) = 0 then 'nobody'
        when ${step.actorRole} = 'hr_admin' then 'hr'
        when ${selectDesignatedIds(step)} is null then 'hr_fallback'
        when ${step.actorRole} = 'lecturer' then 'colleague'
        when ${step.unitScoped} then 'unit_head'
        else 'office'
      end,
      'unitName', (select name from units where id = ${selectDesignatedUnitId(step)}),
      'person', (
        select ${selectPerson(candidate)} from staff candidate
        where ${candidate.id} = eligible.ids[1]
          and cardinality(eligible.ids) = 1 and not (${isColleagueUnnamed})
      )
    ) from eligible
  )`;
}

/**
 * Matches the active steps that `staffId` may decide. The indexed superset comes first, so that
 * eligibility is evaluated only for the instances that could concern this person.
 */
export function matchPendingSteps(staffId: string | Placeholder): SQL {
  const headedUnitIds = sql`array(select id from units where head_staff_id = ${staffId})`;
  const relatedInstanceIds = sql`array(
    select instance_id from process_steps where state = 'active' and named_staff_id = ${staffId}
    union all
    select instance_id from process_steps
    where state = 'active' and actor_unit_id = any(${headedUnitIds})
      and cardinality(${headedUnitIds}) > 0
    union all
    select id from process_instances
    where status = 'in_progress'
      and starter_id = any(array(select id from staff where unit_id = any(${headedUnitIds})))
    union all
    select instance_id from process_steps
    where state = 'active' and exists (select from staff where id = ${staffId} and role = 'hr_admin')
  )`;
  return sql`${processSteps.state} = 'active'
    and ${processSteps.instanceId} = any(${relatedInstanceIds})
    and ${staffId} = any(${selectEligibleIds(processSteps)})`;
}

/** Adds who would decide each of a template's steps if `starterId` started it now. */
export async function resolveTemplateSteps(
  executor: Executor,
  steps: TemplateStep[],
  starterId: string,
): Promise<TemplateDetail['steps']> {
  const rows = await executor
    .select({
      step: sql<TemplateStep>`step`,
      assignee: selectAssignee({
        actorRole: sql`(step ->> 'actorRole')`,
        unitScoped: sql`(step ->> 'unitScoped')::boolean`,
        actorUnitId: sql`(step ->> 'actorUnitId')::uuid`,
        namedStaffId: sql`null::uuid`,
      }),
    })
    .from(starter)
    .crossJoin(sql`jsonb_array_elements(${JSON.stringify(steps)}::jsonb) step`)
    .where(eq(starter.id, starterId))
    .orderBy(sql`step -> 'order'`);
  return rows.map(({ step, assignee }) => ({ ...step, assignee }));
}
