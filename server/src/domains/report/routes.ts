import type { AppContext } from '../../core/context.ts';
import type { Router } from '../../core/routing.ts';

export function registerReportRoutes(_router: Router, _context: AppContext): void {}
