import type { ReactNode } from 'react';

import { SemesterForm } from '@/components/teaching/SemesterForm';

export default function NewSemesterRoute(): ReactNode {
  return <SemesterForm />;
}
