import { administrativeDefinitions } from './administrative.ts';
import type { StarterDefinition } from './definition.ts';
import { professionalDefinitions } from './professional.ts';
import { proposalDefinitions } from './proposal.ts';

export const starterDefinitions: StarterDefinition[] = [
  ...proposalDefinitions,
  ...professionalDefinitions,
  ...administrativeDefinitions,
];
