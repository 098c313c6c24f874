import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Image from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';

import type { FileCategory } from '@/domains/file/fileTypes';

import type { Appearance } from '../ui/appearance';

export const FILE_APPEARANCES: Record<FileCategory, Appearance> = {
  pdf: { icon: FileText, tone: 'danger' },
  text: { icon: FileType, tone: 'lecturers' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'hr' },
  presentation: { icon: Presentation, tone: 'work' },
  image: { icon: Image, tone: 'processes' },
};
