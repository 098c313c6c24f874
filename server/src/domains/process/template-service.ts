import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { TemplateRow } from '../../database/schema/process.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { resolveTemplateSteps } from './eligibility-repository.ts';
import { describeTemplateChange } from './template-audit.ts';
import * as repository from './template-repository.ts';
import { listStepUnitIds, parseDefinition } from './template-rules.ts';
import type {
  NewTemplate,
  Template,
  TemplateDetail,
  TemplateInput,
  TemplatePatch,
  TemplateQuery,
} from './template-schemas.ts';

export async function getTemplateRow(
  executor: Executor,
  templateId: string,
  options?: { forUpdate: boolean },
): Promise<TemplateRow> {
  const template = await repository.findTemplate(executor, templateId, options);
  return requireFound(template, `Process template ${templateId}`);
}

export async function listTemplates(
  { database }: AppContext,
  actor: Actor,
  { includeArchived }: TemplateQuery,
): Promise<Template[]> {
  if (includeArchived) requireHrAdmin(actor);
  return repository.listTemplates(database, includeArchived);
}

export async function getTemplate(
  { database, clock }: AppContext,
  actor: Actor,
  templateId: string,
): Promise<TemplateDetail> {
  const template = await getTemplateRow(database, templateId);
  const today = getToday(clock, actor);
  const steps = await resolveTemplateSteps(database, template.steps, actor.staffId, today);
  return { ...template, steps };
}

/** Validates, inserts and audits `inputs`. The caller checks access. */
export async function addTemplates(
  transaction: Executor,
  actor: Actor,
  now: Date,
  inputs: (TemplateInput & { id?: string; starterKey?: string })[],
): Promise<Template[]> {
  const unitIds = inputs.flatMap((input) => listStepUnitIds(input.steps));
  const units = await repository.listUnits(transaction, unitIds);
  const rows = inputs.map((input) => ({ ...input, ...parseDefinition(input, units) }));
  const templates = await repository.insertTemplates(transaction, rows);
  const changes = templates.map((row) => describeTemplateChange(null, row, units, actor.language));
  await recordAuditEntries(transaction, actor, now, changes);
  return templates;
}

export async function createTemplate(
  { database, clock }: AppContext,
  actor: Actor,
  { idempotencyKey, ...input }: NewTemplate,
): Promise<Template> {
  requireHrAdmin(actor);
  const scope = { staffId: actor.staffId, operation: 'createProcessTemplate', idempotencyKey };
  const templateId = await database.transaction((transaction) =>
    createEntityOnce(transaction, scope, (id) =>
      addTemplates(transaction, actor, clock.now(), [{ ...input, id }]),
    ),
  );
  return getTemplateRow(database, templateId);
}

export async function updateTemplate(
  { database, clock }: AppContext,
  actor: Actor,
  templateId: string,
  patch: TemplatePatch,
): Promise<Template> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    const oldTemplate = await getTemplateRow(transaction, templateId, { forUpdate: true });
    const input = { ...oldTemplate, ...patch };
    const unitIds = listStepUnitIds([...oldTemplate.steps, ...input.steps]);
    const units = await repository.listUnits(transaction, unitIds);
    // A template whose unit has since been archived can still be renamed or archived.
    const isDefinitionChanged = patch.formSchema !== undefined || patch.steps !== undefined;
    const { formSchema, steps } = isDefinitionChanged ? parseDefinition(input, units) : oldTemplate;

    const newTemplate = await repository.updateTemplate(transaction, templateId, {
      ...patch,
      formSchema,
      steps,
      starterKey: input.archived ? null : oldTemplate.starterKey,
    });
    await recordAuditEntries(transaction, actor, clock.now(), [
      describeTemplateChange(oldTemplate, newTemplate, units, actor.language),
    ]);
    return newTemplate;
  });
}
