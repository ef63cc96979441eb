export {
  DISPLAY_NAME_INPUT_PROPS,
  DisplayNameField,
  validateDisplayName,
} from './components/DisplayNameField';
export { GOAL_DETAILS, GoalPicker } from './components/GoalPicker';
export { DEFAULT_REMINDER_TIME, ReminderFields } from './components/ReminderFields';
