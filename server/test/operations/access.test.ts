import { expect, test } from 'vitest';

import { listValidCalls } from './matrix/index.ts';
import { OPERATIONS } from './openapi.ts';
import { setUpScenario } from './scenario.ts';

const UNAUTHENTICATED_ROLES = ['signedOut', 'deactivated'];
const UNRELATED_ROLES = ['colleague', 'otherHead', 'deactivated'];
const scenario = setUpScenario();

function listExpectedStatuses({ security }, { roles }, role: string) {
  if (roles.includes(role)) return [200, 201, 202, 204];
  if (security?.length === 0) return [401, 403, 404];
  return UNAUTHENTICATED_ROLES.includes(role) ? [401] : [403, 404];
}

test.each(OPERATIONS)('$operationId admits only the roles in the matrix', async (operation) => {
  for (const role of Object.keys(scenario.callers)) {
    for (const call of listValidCalls(scenario, operation.operationId, role)) {
      const { status, body, bytes } = await scenario.sendCall(role, operation, call);
      // A batch answers 200, with an error per refused item.
      const { code } = body.items?.[0]?.error ?? body;
      const description = `${role} got ${status} ${code ?? ''}`;

      const expectedCode = call.errorCodes?.[role];
      if (expectedCode) expect.soft(code, description).toBe(expectedCode);
      else expect.soft(listExpectedStatuses(operation, call, role), description).toContain(status);

      if (UNRELATED_ROLES.includes(role)) {
        const leaks = Object.entries(scenario.privateIds).filter(
          ([, id]) => bytes.includes(id) && !JSON.stringify(call).includes(id),
        );
        expect.soft(leaks, `private ids sent to ${role}`).toEqual([]);
      }
    }
  }
});
