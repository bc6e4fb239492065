export * from './dayCalendar';
export * from './daySchedule';
export * from './sunTimes';
