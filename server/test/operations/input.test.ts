import { inspect } from 'node:util';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MANDATORY_VALUES } from './edge-values.ts';
import { listValidCalls } from './matrix/index.ts';
import { applyMutation, listMutations, listWideRangeCalls } from './mutations.ts';
import { OPERATIONS } from './openapi.ts';
import { setUpScenario } from './scenario.ts';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 730),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20),
  unbiased: true,
  includeErrorInReport: true,
};
/** Unbounded work shows as a huge response or as the test's timeout; timings would be noisy. */
const MAX_RESPONSE_BYTES = 128 * 1024;
const scenario = setUpScenario();

async function expectBoundedAnswer(operation, role: string, call) {
  const { status, bytes } = await scenario.sendCall(role, operation, call);
  if (status < 500 && bytes.length < MAX_RESPONSE_BYTES) return;
  const description = inspect(call, {
    depth: null,
    maxStringLength: 60,
    breakLength: Infinity,
    compact: true,
  });
  expect.fail(`${role} got ${status} with ${bytes.length} bytes for ${description}`);
}

function createMutationArbitrary(mutations) {
  const pathArbitrary = fc.constantFrom(...mutations.map(({ path }) => path));
  const valueArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 }));
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...mutations) },
    { weight: 1, arbitrary: fc.record({ path: pathArbitrary, value: valueArbitrary }) },
  );
}

test.each(OPERATIONS)('$operationId answers malformed input without a 5xx', async (operation) => {
  const { ids, callers } = scenario;
  const knownIds = [ids.owner, ids.unit, callers.hr.id, callers.deactivated.id];
  const listCalls = (role) => listValidCalls(scenario, operation.operationId, role);

  for (const [index, { roles, ...validCall }] of listCalls('owner').entries()) {
    const mutations = listMutations(operation, validCall, knownIds);
    if (mutations.length === 0) continue;
    const sendMutatedCall = (role, selectedMutations) =>
      expectBoundedAnswer(
        operation,
        role,
        selectedMutations.reduce(applyMutation, listCalls(role)[index]),
      );

    for (const call of listWideRangeCalls(listCalls(roles[0])[index])) {
      await expectBoundedAnswer(operation, roles[0], call);
    }
    for (const mutation of mutations.filter(({ value }) => MANDATORY_VALUES.includes(value))) {
      await sendMutatedCall(roles[0], [mutation]);
    }
    const mutationsArbitrary = fc.array(createMutationArbitrary(mutations), {
      minLength: 1,
      maxLength: 2,
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...roles), mutationsArbitrary, sendMutatedCall),
      RUN_OPTIONS,
    );
  }
});
