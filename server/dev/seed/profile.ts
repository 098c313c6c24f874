import type { AppContext } from '../../src/core/context.ts';
import type { Demo } from './demo.ts';

export async function seedProfiles(_context: AppContext, _demo: Demo): Promise<void> {}
