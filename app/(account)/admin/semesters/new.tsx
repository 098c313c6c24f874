export { SemesterForm as default } from '@/components/teaching/SemesterForm';
