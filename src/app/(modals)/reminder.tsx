export { ReminderScreen as default } from '@/features/alerts/reminders/reminder-screen';
