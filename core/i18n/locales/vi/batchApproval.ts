export const batchApproval = {
  title: 'Duyệt nhiều mục',
  selectedCount: 'Đã chọn {{selectedCount}}/{{totalCount}}',
  selectAll: 'Chọn tất cả',
  clear: 'Bỏ chọn',
  limit: 'Mỗi lần duyệt được tối đa {{limit}} mục.',
  submitEmpty: 'Chọn mục cần duyệt',
  submit: 'Duyệt {{count}} mục',
  absenceCount: '{{count}} đồng nghiệp cùng vắng',
  resultTitle: 'Đã duyệt {{approvedCount}}/{{totalCount}} mục',
  approved: 'Đã duyệt',
  refused: 'Chưa duyệt được',
  done: 'Xong',
};
