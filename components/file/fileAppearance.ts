import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Image from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';

import type { FileCategory } from '@/domains/file/fileTypes';
import type { Tone } from '@/tokens';

export const FILE_APPEARANCES: Record<FileCategory, { icon: LucideIcon; tone: Tone }> = {
  pdf: { icon: FileText, tone: 'danger' },
  text: { icon: FileType, tone: 'lecturers' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'hr' },
  presentation: { icon: Presentation, tone: 'work' },
  image: { icon: Image, tone: 'processes' },
};
