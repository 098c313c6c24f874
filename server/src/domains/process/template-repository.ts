import { eq, inArray, not, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  type NewTemplateRow,
  processTemplates,
  type TemplateRow,
} from '../../database/schema/process.ts';
import { type UnitRow, units } from '../../database/schema/staff.ts';
import { collateAlphabetically } from '../../database/search.ts';

export type StepUnit = Pick<UnitRow, 'id' | 'name' | 'archived'>;

export function listTemplates(executor: Executor, includeArchived = false): Promise<TemplateRow[]> {
  return executor
    .select()
    .from(processTemplates)
    .where(includeArchived ? undefined : not(processTemplates.archived))
    .orderBy(collateAlphabetically(processTemplates.name), processTemplates.id);
}

const isSelectedTemplate = eq(processTemplates.id, sql.placeholder('templateId'));

const prepareTemplateQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(processTemplates)
    .where(isSelectedTemplate)
    .prepare('find_process_template'),
);

const prepareLockQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(processTemplates)
    .where(isSelectedTemplate)
    .for('no key update')
    .prepare('lock_process_template'),
);

export async function findTemplate(
  executor: Executor,
  templateId: string,
  { forUpdate = false } = {},
): Promise<TemplateRow | undefined> {
  const prepareQuery = forUpdate ? prepareLockQuery : prepareTemplateQuery;
  const [template] = await prepareQuery(executor).execute({ templateId });
  return template;
}

/** Skips a row whose `starterKey` is taken, and returns the others. */
export function insertTemplates(
  executor: Executor,
  templates: NewTemplateRow[],
): Promise<TemplateRow[]> {
  return executor
    .insert(processTemplates)
    .values(templates)
    .onConflictDoNothing({ target: processTemplates.starterKey })
    .returning();
}

export async function updateTemplate(
  executor: Executor,
  templateId: string,
  values: Partial<NewTemplateRow>,
): Promise<TemplateRow> {
  return getSingleRow(
    await executor
      .update(processTemplates)
      .set(values)
      .where(eq(processTemplates.id, templateId))
      .returning(),
  );
}

export function listUnits(executor: Executor, unitIds: string[]): Promise<StepUnit[]> {
  return executor
    .select({ id: units.id, name: units.name, archived: units.archived })
    .from(units)
    .where(inArray(units.id, unitIds));
}
