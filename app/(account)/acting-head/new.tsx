import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ActingHeadForm } from '@/components/approval/ActingHeadForm';
import { isSupervisor, useAccount } from '@/domains/auth/account';

export default function NewActingHeadRoute(): ReactNode {
  return isSupervisor(useAccount()) ? <ActingHeadForm /> : <Redirect href="/acting-head" />;
}
