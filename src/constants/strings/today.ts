export const TODAY_TEXT = {
  goodPosture: "Good posture",
  warnings: "Warnings",
  monitoringTime: "Monitoring time",
  lookingDownTime: "Looking down",
  emptyTitle: "No monitoring yet today",
  emptyBody: "Start monitoring to see your day here.",
  goToMonitor: "Go to Monitor",
  recentDays: "Last 7 days",
  today: "Today",
  trend: "Good posture trend",
  trendLegend: "A gap is a day without monitoring.",
  warningsByHour: "Warnings by hour",
  noWarnings: "No warnings on this day.",
  warningsLoadFailed: "This day's warnings couldn't be opened.",
  reloadWarnings: "Load again",
  formatDayCount: (dayCount: number): string => `${dayCount} days`,
};

export const AD_TEXT = {
  badge: "Ad",
  label: "Advertisement",
  placeholder: "Ads keep Giraffe Up free",
};
