import type { ReactNode } from 'react';

import { TemplateEditor } from '@/components/process/editor/TemplateEditor';

export default function NewTemplateRoute(): ReactNode {
  return <TemplateEditor />;
}
