export const notification = {
  title: 'Thông báo',
  unread: 'Chưa đọc',
  unreadCount: '{{count}} chưa đọc',
  allRead: 'Đã đọc hết',
  markAllRead: 'Đánh dấu đã đọc',
  emptyTitle: 'Chưa có thông báo',
  emptyMessage: 'Công việc mới, kết quả duyệt và thay đổi lịch dạy sẽ hiện ở đây.',
  email: 'Gửi e-mail khi ứng dụng đóng',
  emailHint: 'Công việc mới, kết quả duyệt và mục cần duyệt',
  permissionMissing: 'Điện thoại chưa cho phép Rostra hiển thị thông báo.',
};
