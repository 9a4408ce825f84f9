export { DrillScreen } from './drill/drill-screen';
export { LearnScreen } from './learn-screen';
export { PracticeButton } from './practice/practice-button';
export { PracticeScreen } from './practice/practice-screen';
export { PracticeSetupScreen } from './practice/practice-setup-screen';
export { LearnSettings } from './reminders/learn-settings';
export { ReminderSync } from './reminders/reminder-sync';
export { ReviewScreen } from './review/review-screen';
