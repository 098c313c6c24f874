export const reminder = {
  title: 'Nhắc nhở',
  class: {
    switch: 'Trước giờ dạy',
    hint: 'Nhắc trước {{minutes}} phút, kể cả khi đã đóng ứng dụng',
    leadTime: 'Nhắc trước bao lâu',
    minutes: '{{minutes}} ph',
    notificationTitle: 'Buổi dạy lúc {{time}}',
  },
  checkOut: {
    switch: 'Quên chấm công ra',
    hint: 'Khi hết giờ làm mà bạn chưa chấm công ra',
    notificationTitle: 'Bạn chưa chấm công ra',
    notificationBody: 'Hãy chấm công ra trước nửa đêm để hoàn tất ngày công hôm nay.',
  },
};
