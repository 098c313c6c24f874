import type { TaughtClass } from '../../teaching/import-repository.ts';
import { getOrInsert } from '../collections.ts';
import { foldCode, foldText } from '../spreadsheet/text.ts';

/** Folds course and section names once each, since a file repeats them for every session. */
export class ClassNames {
  private readonly foldedNames = new Map<string, string>();

  foldName(name: string | null): string {
    return name === null ? '' : getOrInsert(this.foldedNames, name, () => foldCode(foldText(name)));
  }

  /** Identifies a class among those of one lecturer. */
  getClassKey({ course, sectionCode }: TaughtClass): string {
    return `${this.foldName(course)}\t${this.foldName(sectionCode)}`;
  }
}

/**
 * Recognizes a class across revisions of a timetable. Codes such as `01` recur in other courses
 * and faculties, so a section matches only together with its course or its lecturer. Where either
 * side has no section, the lecturer and course identify the class.
 */
export class ClassSet {
  private readonly sectionsByCourse = new Map<string, Set<string>>();
  private readonly sectionsByLecturer = new Map<string, Set<string>>();
  private readonly sectionsByLecturerAndCourse = new Map<string, Set<string>>();
  private readonly names = new ClassNames();

  addClass({ staffId, course, sectionCode }: TaughtClass): void {
    const [courseKey, section] = [this.names.foldName(course), this.names.foldName(sectionCode)];
    getOrInsert(this.sectionsByCourse, courseKey, () => new Set()).add(section);
    getOrInsert(this.sectionsByLecturer, staffId, () => new Set()).add(section);
    getOrInsert(this.sectionsByLecturerAndCourse, staffId + courseKey, () => new Set()).add(
      section,
    );
  }

  hasClass({ staffId, course, sectionCode }: TaughtClass): boolean {
    const [courseKey, section] = [this.names.foldName(course), this.names.foldName(sectionCode)];
    if (section === '') return this.sectionsByLecturerAndCourse.has(staffId + courseKey);
    return Boolean(
      this.sectionsByCourse.get(courseKey)?.has(section) ||
      this.sectionsByLecturer.get(staffId)?.has(section) ||
      this.sectionsByLecturerAndCourse.get(staffId + courseKey)?.has(''),
    );
  }
}
