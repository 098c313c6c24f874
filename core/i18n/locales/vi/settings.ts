export const settings = {
  title: 'Cài đặt',
  summary: 'Ngôn ngữ, nhắc nhở, lịch và mật khẩu',
  language: 'Ngôn ngữ',
  languages: { system: 'Theo máy', en: 'English', vi: 'Tiếng Việt' },
  appearance: 'Giao diện',
  appearances: { system: 'Tự động', light: 'Sáng', dark: 'Tối' },
  account: 'Tài khoản',
  signOut: 'Đăng xuất',
  signOutTitle: 'Đăng xuất khỏi Rostra?',
  signOutMessage: 'Dữ liệu đã lưu, lời nhắc và tệp đã tải sẽ bị xóa khỏi điện thoại này.',
  signOutWithQueue:
    'Lượt chấm công của bạn chưa được gửi. Dữ liệu vẫn ở trên máy và sẽ được gửi nếu bạn đăng nhập lại trong vòng 12 giờ.',
  version: 'Rostra {{version}}',
};
