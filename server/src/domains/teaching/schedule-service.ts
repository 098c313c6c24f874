export { listCourses } from './schedule-repository.ts';
