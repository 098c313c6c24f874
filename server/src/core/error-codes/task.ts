export const taskErrorStatuses = {
  task_assignee_required: 422,
  task_assignee_unavailable: 422,
  task_assignment_forbidden: 403,
  task_closed: 409,
  task_already_open: 409,
  task_attachment_limit: 422,
} as const;
