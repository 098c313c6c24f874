export { HolidayListScreen as default } from '@/components/calendar/HolidayListScreen';
