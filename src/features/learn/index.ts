export { DrillScreen } from './drill/drill-screen';
export { LearnScreen } from './learn-screen';
export { LearnSettings } from './learn-settings';
export { DocumentPracticeButton, LordsDayPracticeButton, PracticeButton } from './practice/practice-buttons';
export { PracticeScreen } from './practice/practice-screen';
export { PracticeSetupScreen } from './practice/practice-setup-screen';
export { ReminderSync } from './reminders/reminder-sync';
export { ReviewScreen } from './review/review-screen';
