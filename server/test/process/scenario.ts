import { beforeEach } from 'vitest';

import { createProposalScenario } from '../factories/process.ts';
import type { TestServer } from '../support/server.ts';

export const APPROVAL = { decision: 'approved' };
export const REJECTION = { decision: 'rejected', comment: 'Over budget' };

/** Before each test, fills the result with the proposal scenario. Each person has an `api`. */
export function setUpScenario(server: TestServer) {
  const scenario = {};
  beforeEach(async () => {
    const { template, ...members } = await createProposalScenario(server.database);
    scenario.template = template;
    for (const [key, member] of Object.entries(members)) {
      scenario[key] = { ...member, api: await server.signIn(member) };
    }
  });
  return scenario;
}

export function submitProcess({ api }, template, formData = { title: 'Graph colouring' }) {
  return api.post('/processes', { templateId: template.id, formData });
}

export async function startProcess(member, template, formData?) {
  return (await submitProcess(member, template, formData)).body;
}

export function decideStep({ api }, process, stepNumber: number, decision = APPROVAL) {
  return api.post(`/processes/${process.id}/steps/${stepNumber}/decision`, decision);
}

export function cancelProcess({ api }, process) {
  return api.post(`/processes/${process.id}/cancel`);
}

export function readProcess({ api }, process) {
  return api.get(`/processes/${process.id}`);
}

export function listStepStates(process) {
  return process.steps.map((step) => step.state);
}

export async function listNotifications({ api }) {
  return (await api.get('/notifications')).body.items;
}
