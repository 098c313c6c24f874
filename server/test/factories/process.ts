import type { Executor } from '../../src/database/client.ts';
import {
  type FormField,
  type NewTemplateRow,
  processTemplates,
} from '../../src/database/schema/process.ts';
import { createHrAdmin, createStaff, createUnit, createUnitHead } from './staff.ts';

export const HEAD_STEP = { name: 'Endorsement', actorRole: 'approver', unitScoped: true };
export const HR_STEP = { name: 'HR review', actorRole: 'hr_admin', unitScoped: false };
export const REVIEWER_STEP = {
  name: 'Peer review',
  actorRole: 'lecturer',
  unitScoped: false,
  actorFieldKey: 'reviewer',
};

export function buildOfficeStep(actorUnitId: string, name = 'Budget approval') {
  return { name, actorRole: 'approver', unitScoped: false, actorUnitId };
}

export function buildField(values: Partial<FormField> = {}): FormField {
  return { key: 'title', label: 'Title', type: 'text', required: true, ...values };
}

export const REVIEWER_FIELD = buildField({ key: 'reviewer', label: 'Reviewer', type: 'staff' });

export function buildTemplateInput(values = {}) {
  return {
    name: 'Research project',
    group: 'proposal',
    formSchema: [buildField()],
    steps: [HEAD_STEP],
    ...values,
  };
}

export async function createTemplate(database: Executor, values: Partial<NewTemplateRow> = {}) {
  const input = buildTemplateInput(values);
  const steps = input.steps.map((step, index) => ({
    order: index + 1,
    actorUnitId: null,
    actorFieldKey: null,
    ...step,
  }));
  const [template] = await database
    .insert(processTemplates)
    .values({ ...input, steps })
    .returning();
  return template!;
}

/** A template that goes to the starter's head, Finance and HR, with a person for each role. */
export async function createProposalScenario(database: Executor) {
  const head = await createUnitHead(database, { fullName: 'Nguyễn Văn Đức' });
  const starter = await createStaff(database, { fullName: 'Trần Thị Ánh', unitId: head.unitId });
  const finance = await createUnit(database, { name: 'Finance' });
  return {
    starter,
    head,
    financeHead: await createUnitHead(database, {
      fullName: 'Trịnh Bích Ngọc',
      unitId: finance.id,
    }),
    hrAdmin: await createHrAdmin(database, { fullName: 'Phạm Thu Hà' }),
    colleague: await createStaff(database, { fullName: 'Lê Hoàng Yến', unitId: head.unitId }),
    template: await createTemplate(database, {
      steps: [HEAD_STEP, buildOfficeStep(finance.id), HR_STEP],
    }),
  };
}
