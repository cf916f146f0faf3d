export const TASK_STATUS_ICONS = {
  open: { icon: 'hourglass', color: 'primary' },
  overdue: { icon: 'alert-circle', color: 'danger' },
  done: { icon: 'checkmark-circle', color: 'success' },
} as const;
