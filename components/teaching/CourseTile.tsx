import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { getCategoryTone } from '@/tokens';

import { IconTile } from '../ui/IconTile';

export function CourseTile({ course, isSolid }: { course: string; isSolid?: boolean }): ReactNode {
  return <IconTile icon={BookOpen} tone={getCategoryTone(course)} isSolid={isSolid} />;
}
