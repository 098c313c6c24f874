export const calendarFeed = {
  title: 'Liên kết lịch',
  summary: 'Xem lịch dạy, hạn chót và ngày nghỉ trong lịch của bạn',
  inactive: {
    title: 'Đưa Rostra vào lịch của bạn',
    message: 'Chỉ cần thêm liên kết riêng một lần, lịch của bạn sẽ tự cập nhật theo lịch dạy.',
    create: 'Tạo liên kết',
  },
  active: {
    title: 'Liên kết đang bật',
    message: 'Chưa có lịch nào dùng liên kết này. Nếu không còn giữ, hãy tạo liên kết mới.',
    create: 'Tạo liên kết mới',
  },
  lastUsed: 'Lịch cập nhật lần cuối: {{time}}.',
  ready: {
    title: 'Liên kết đã sẵn sàng',
    message: 'Hãy thêm hoặc sao chép ngay. Khi rời màn hình này, bạn sẽ không xem lại được.',
    subscribe: 'Thêm vào lịch',
    share: 'Sao chép, chia sẻ',
    noAppTitle: 'Máy chưa có ứng dụng mở được liên kết',
    noAppMessage:
      'Hãy sao chép liên kết, mở trang web lịch của bạn rồi thêm lịch “Từ URL”. Lịch sẽ hiện cả trên điện thoại này.',
  },
  contents: {
    title: 'Nội dung hiển thị',
    classes: 'Buổi dạy',
    classesHint: 'Kèm phòng học và lớp',
    deadlines: 'Hạn chót công việc',
    deadlinesHint: 'Việc chưa xong của bạn hoặc của cả đơn vị',
    leave: 'Ngày nghỉ',
    leaveHint: 'Khi đã được duyệt, không kèm lý do',
  },
  privacy: 'Ai có liên kết đều xem được các sự kiện này, vì vậy đừng gửi cho người khác.',
  revocationWarning: 'Các lịch đang dùng liên kết hiện tại sẽ ngừng cập nhật.',
  replace: { title: 'Thay liên kết mới?', confirm: 'Thay liên kết' },
  revoke: {
    action: 'Tắt liên kết',
    title: 'Tắt liên kết lịch?',
    confirm: 'Tắt',
    done: 'Đã tắt liên kết',
  },
};
