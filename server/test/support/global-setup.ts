import type { TestProject } from 'vitest/node';

import { dropDatabase } from '../../dev/databases.ts';
import { createTemplateDatabase } from './databases.ts';

export default async function setUpTemplateDatabase(project: TestProject) {
  const templateName = await createTemplateDatabase();
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
