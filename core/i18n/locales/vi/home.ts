export const home = {
  tabs: { home: 'Trang chủ', more: 'Thêm' },
  greetings: { morning: 'Chào buổi sáng', afternoon: 'Chào buổi chiều', evening: 'Chào buổi tối' },
  groups: { hr: 'Nhân sự' },
  appSection: 'Ứng dụng',
  create: { open: 'Tạo mới', close: 'Đóng bảng tạo mới', suggestion: 'Gợi ý lúc này' },
};
