import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import type { Language } from '../../core/language.ts';
import type { Executor } from '../../database/client.ts';
import type { StarterDefinition } from './starter-templates/definition.ts';
import { starterDefinitions } from './starter-templates/index.ts';
import * as repository from './template-repository.ts';
import { requireStepUnitId } from './template-rules.ts';
import type { StarterSetup, StarterTemplate, Template, TemplateInput } from './template-schemas.ts';
import { addTemplates } from './template-service.ts';

async function listAddedKeys(executor: Executor): Promise<string[]> {
  const templates = await repository.listTemplates(executor);
  return templates.flatMap((template) => template.starterKey ?? []);
}

function buildTemplateInput(
  { name, group, description, fields, steps }: StarterDefinition,
  { language, officeUnitIds }: StarterSetup,
  units: repository.StepUnit[],
): TemplateInput {
  return {
    name: name[language],
    group,
    description: description[language],
    formSchema: fields.map(({ key, type, label, options, required = true }) => ({
      key,
      type,
      required,
      label: label[language],
      options: options?.[language],
    })),
    steps: steps.map(({ office, ...step }) => ({
      ...step,
      name: step.name[language],
      actorUnitId:
        office && requireStepUnitId(officeUnitIds[office], units, `officeUnitIds.${office}`),
    })),
  };
}

export async function listStarterTemplates(
  { database }: AppContext,
  actor: Actor,
  language: Language,
): Promise<StarterTemplate[]> {
  requireHrAdmin(actor);
  const addedKeys = await listAddedKeys(database);
  return starterDefinitions.map(({ key, name, group, steps }) => ({
    key,
    name: name[language],
    group,
    stepNames: steps.map((step) => step.name[language]),
    offices: steps.flatMap((step) => step.office ?? []),
    isAdded: addedKeys.includes(key),
  }));
}

/** Adds the starter templates that the library lacks, and returns them. */
export async function addStarterTemplates(
  { database, clock }: AppContext,
  actor: Actor,
  setup: StarterSetup,
): Promise<Template[]> {
  requireHrAdmin(actor);
  const addedKeys = await listAddedKeys(database);
  const units = await repository.listUnits(database, Object.values(setup.officeUnitIds));
  const inputs = starterDefinitions
    .filter(({ key }) => !addedKeys.includes(key))
    .map((definition) => ({
      ...buildTemplateInput(definition, setup, units),
      starterKey: definition.key,
    }));
  if (inputs.length === 0) return [];
  return database.transaction((transaction) =>
    addTemplates(transaction, actor, clock.now(), inputs),
  );
}
