import { ApiError } from '../../core/errors.ts';
import type { FormField, TemplateRow, TemplateStep } from '../../database/schema/process.ts';
import type { StepUnit } from './template-repository.ts';
import type { StepInput, TemplateInput } from './template-schemas.ts';

function parseField({ options, ...field }: FormField, index: number, form: FormField[]): FormField {
  if (form.findIndex(({ key }) => key === field.key) !== index) {
    throw new ApiError('template_field_key_duplicate', `key ${field.key} is used twice`, {
      field: `formSchema.${index}.key`,
    });
  }
  if (field.type !== 'select') return field;
  if (!options?.length) {
    throw new ApiError('template_field_options_required', 'Type select requires options', {
      field: `formSchema.${index}.options`,
    });
  }
  return { ...field, options: [...new Set(options)] };
}

/** Returns `unitId` when it is among `units` and not archived. */
export function requireStepUnitId(
  unitId: string | null | undefined,
  units: StepUnit[],
  field: string,
): string {
  const unit = units.find(({ id, archived }) => id === unitId && !archived);
  if (!unit) {
    const message = `${field} must be the id of a unit that is not archived`;
    throw new ApiError('template_step_unit_required', message, { field });
  }
  return unit.id;
}

function requireActorFieldKey(step: StepInput, formSchema: FormField[], field: string): string {
  const actorField = formSchema.find(({ key }) => key === step.actorFieldKey);
  if (actorField?.type !== 'staff' || !actorField.required) {
    const message = `${field} must be the key of a required field of type staff`;
    throw new ApiError('template_step_field_required', message, { field });
  }
  return actorField.key;
}

export function listStepUnitIds(steps: StepInput[]): string[] {
  return steps.flatMap((step) => step.actorUnitId ?? []);
}

/** Checks fields and steps against each other, drops unused settings and numbers steps from 1. */
export function parseDefinition(
  { formSchema, steps }: Pick<TemplateInput, 'formSchema' | 'steps'>,
  units: StepUnit[],
): Pick<TemplateRow, 'formSchema' | 'steps'> {
  const parseStep = (step: StepInput, index: number): TemplateStep => ({
    ...step,
    order: step.order ?? index + 1,
    actorUnitId:
      step.actorRole === 'approver' && !step.unitScoped
        ? requireStepUnitId(step.actorUnitId, units, `steps.${index}.actorUnitId`)
        : null,
    actorFieldKey:
      step.actorRole === 'lecturer'
        ? requireActorFieldKey(step, formSchema, `steps.${index}.actorFieldKey`)
        : null,
  });
  return {
    formSchema: formSchema.map(parseField),
    steps: steps
      .map(parseStep)
      .sort((first, second) => first.order - second.order)
      .map((step, index) => ({ ...step, order: index + 1 })),
  };
}
