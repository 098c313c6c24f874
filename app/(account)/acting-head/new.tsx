import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ActingHeadForm } from '@/components/approval/ActingHeadForm';
import { canAppointActingHead } from '@/domains/approval/actingHeads';
import { useAccount } from '@/domains/auth/account';

export default function NewActingHeadRoute(): ReactNode {
  return canAppointActingHead(useAccount()) ? <ActingHeadForm /> : <Redirect href="/acting-head" />;
}
