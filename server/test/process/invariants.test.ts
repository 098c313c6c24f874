import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../support/server.ts';
import {
  APPROVAL,
  cancelProcess,
  decideStep,
  listStepStates,
  readProcess,
  REJECTION,
  setUpScenario,
  startProcess,
} from './scenario.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);

const STEP_ACTORS = ['head', 'financeHead', 'hrAdmin'];

/** Each pattern allows at most one active step, with only approved steps before it. */
const STEP_STATE_PATTERNS = {
  in_progress: /^(approved,)*active(,waiting)*$/,
  approved: /^approved(,approved)*$/,
  rejected: /^(approved,)*rejected(,waiting)*$/,
  cancelled: /^waiting(,waiting)*$/,
};

// Weighted towards approving the current step, so that sequences reach every final status.
const commandArbitrary = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constant('approve') },
    { weight: 1, arbitrary: fc.constantFrom('reject', 'cancel') },
  ),
  stepNumber: fc.oneof(fc.constant(undefined), fc.integer({ min: 1, max: 3 })),
  isByEligibleActor: fc.constantFrom(true, true, true, false),
});

function sendCommand(process, { action, isByEligibleActor, stepNumber = process.currentStep }) {
  const eligibleActor = action === 'cancel' ? 'starter' : STEP_ACTORS[stepNumber - 1];
  const member = scenario[isByEligibleActor ? eligibleActor : 'colleague'];
  if (action === 'cancel') return cancelProcess(member, process);
  return decideStep(member, process, stepNumber, action === 'approve' ? APPROVAL : REJECTION);
}

test('at most one step is active, steps run in order, and a finished process never changes', async () => {
  const finalStatuses = new Set();
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 4, maxLength: 10 });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    let previous = await startProcess(scenario.starter, scenario.template);
    for (const command of commands) {
      const { status } = await sendCommand(previous, command);
      const current = (await readProcess(scenario.starter, previous)).body;

      expect(listStepStates(current).join()).toMatch(STEP_STATE_PATTERNS[current.status]);
      expect(current.currentStep - previous.currentStep).toBeOneOf([0, 1]);
      if (status !== 200 || previous.status !== 'in_progress') {
        expect(status).toBeOneOf([403, 409]);
        expect(current).toEqual(previous);
      }
      previous = current;
    }
    finalStatuses.add(previous.status);
  });

  await fc.assert(property, { seed: 2027, numRuns: 50 });
  expect(finalStatuses).toEqual(new Set(Object.keys(STEP_STATE_PATTERNS)));
}, 120_000);
