export { setRepeatTime } from './deliver';
export { answerPermissionPrompt, changeNotificationPermission } from './permission';
export { reminderEndpoints } from './reminder-endpoints';
export { startReminders } from './start-reminders';
