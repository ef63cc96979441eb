export { DisplayNameField } from './components/DisplayNameField';
export { GOAL_DETAILS, GoalPicker } from './components/GoalPicker';
export { DEFAULT_REMINDER_TIME, ReminderFields } from './components/ReminderFields';
