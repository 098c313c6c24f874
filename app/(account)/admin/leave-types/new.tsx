import type { ReactNode } from 'react';

import { LeaveTypeForm } from '@/components/request/LeaveTypeForm';

export default function NewLeaveTypeRoute(): ReactNode {
  return <LeaveTypeForm />;
}
