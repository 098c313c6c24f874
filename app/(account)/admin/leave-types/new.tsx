export { LeaveTypeForm as default } from '@/components/request/LeaveTypeForm';
