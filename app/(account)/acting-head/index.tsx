export { ActingHeadScreen as default } from '@/components/approval/ActingHeadScreen';
