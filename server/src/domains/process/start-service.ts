import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { TemplateStep } from '../../database/schema/process.ts';
import { attachFile } from '../file/service.ts';
import {
  createAnswerError,
  type FormReference,
  listReferences,
  parseFormData,
  requireValidColleague,
} from './form-rules.ts';
import { getInstance, getProcess } from './read-service.ts';
import * as repository from './repository.ts';
import type { NewProcess, Process } from './schemas.ts';
import { getTemplateRow } from './template-service.ts';
import { activateStep } from './transition-service.ts';

async function requireValidColleagues(
  transaction: Executor,
  actor: Actor,
  references: FormReference[],
  steps: TemplateStep[],
): Promise<void> {
  const staffIds = references.map(({ id }) => id);
  const namedStaff = await repository.listNamedStaff(transaction, staffIds);
  for (const { key, id } of references) {
    const colleague = namedStaff.find(({ person }) => person.id === id);
    requireValidColleague(key, colleague, steps, actor);
  }
}

async function attachFormFiles(
  transaction: Executor,
  actor: Actor,
  references: FormReference[],
): Promise<void> {
  for (const { key, id } of references) {
    await attachFile(transaction, actor, id).catch((error: unknown) => {
      // A form can have several file fields, so the error has to name one.
      throw error instanceof ApiError
        ? createAnswerError(error.code, key, 'is not an upload of the actor')
        : error;
    });
  }
}

export async function startProcess(
  context: AppContext,
  actor: Actor,
  { templateId, idempotencyKey, formData: submittedFormData }: NewProcess,
): Promise<Process> {
  const scope = { staffId: actor.staffId, operation: 'startProcess', idempotencyKey };
  const instanceId = await context.database.transaction((transaction) =>
    createEntityOnce(transaction, scope, async (id) => {
      const template = await getTemplateRow(transaction, templateId);
      if (template.archived) {
        throw new ApiError('process_template_archived', `templateId ${templateId} is archived`);
      }
      const { name, group, formSchema, steps } = template;
      const form = { formSchema, formData: parseFormData(formSchema, submittedFormData) };
      const colleagues = listReferences(form, 'staff');
      await requireValidColleagues(transaction, actor, colleagues, steps);

      const now = context.clock.now();
      await attachFormFiles(transaction, actor, listReferences(form, 'file'));
      await repository.insertInstance(
        transaction,
        { id, templateId, starterId: actor.staffId, name, group, ...form, createdAt: now },
        steps.map(({ actorFieldKey, ...step }) => ({
          ...step,
          instanceId: id,
          namedStaffId: colleagues.find(({ key }) => key === actorFieldKey)?.id,
        })),
      );
      const instance = await getInstance(transaction, id, getLocalDate(now, actor.timeZone));
      await activateStep(transaction, { instance, actor, now }, 1);
    }),
  );
  return getProcess(context, actor, instanceId);
}
