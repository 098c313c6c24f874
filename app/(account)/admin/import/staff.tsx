import type { ReactNode } from 'react';

import { ImportFlow } from '@/components/import/ImportFlow';
import { StaffChanges } from '@/components/import/StaffChanges';

export default function StaffImportRoute(): ReactNode {
  return <ImportFlow kind="staff" renderChanges={(props) => <StaffChanges {...props} />} />;
}
