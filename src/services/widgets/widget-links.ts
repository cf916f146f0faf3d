export const WIDGET_LINKS = {
  today: 'tane://student/today',
  timer: 'tane://student/focus',
  startFocus: 'tane://student/focus?action=start',
  counter: 'tane://student/questions',
};
