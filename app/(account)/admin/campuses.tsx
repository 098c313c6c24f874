export { CampusListScreen as default } from '@/components/unit/CampusListScreen';
