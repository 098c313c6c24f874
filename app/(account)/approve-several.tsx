export { BatchApprovalScreen as default } from '@/components/approval/BatchApprovalScreen';
