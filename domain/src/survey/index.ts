export * from './answers';
export * from './listSurveys';
export * from './reminders';
export * from './schedule';
export * from './schemas';
export * from './state';
export * from './tripForm';
