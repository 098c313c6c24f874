import type { AppContext } from '../../src/core/context.ts';
import type { Demo } from './demo.ts';

export async function seedDocuments(_context: AppContext, _demo: Demo): Promise<void> {}
