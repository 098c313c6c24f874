export const actingHead = {
  title: 'Ủy quyền duyệt',
  create: 'Thêm ủy quyền',
  emptyTitle: 'Chưa có ủy quyền nào',
  emptyMessage: 'Chọn một đồng nghiệp duyệt thay trong thời gian trưởng đơn vị vắng mặt.',
  emptyColleagueMessage: 'Khi trưởng đơn vị nhờ bạn duyệt thay, thông tin sẽ hiện ở đây.',
  statuses: { current: 'Đang ủy quyền', upcoming: 'Sắp tới' },
  onBehalfOf: 'Thay mặt {{name}}',
  remainingDayCount: 'Còn {{count}} ngày',
  startsInDayCount: 'Sau {{count}} ngày',
  openQueue: 'Mở danh sách chờ duyệt',
  unit: 'Đơn vị',
  colleague: 'Người được ủy quyền',
  otherUnit: 'Chọn người ở đơn vị khác',
  from: 'Từ ngày',
  to: 'Đến hết ngày',
  rules:
    'Trong những ngày này, người được ủy quyền duyệt các đơn của đơn vị, kể cả đơn đang chờ, trừ đơn của chính họ và của trưởng đơn vị. Trưởng đơn vị vẫn duyệt được.',
  submit: 'Ủy quyền',
  saved: 'Đã ủy quyền cho {{name}}',
  actingNotice: 'Bạn duyệt thay {{name}} đến hết {{date, date}}.',
  headNotice: '{{name}} cũng duyệt thay bạn đến hết {{date, date}}.',
  end: {
    current: 'Kết thúc ngay',
    upcoming: 'Thu hồi',
    title: 'Thu hồi ủy quyền của {{name}}?',
    message: 'Chỉ trưởng đơn vị còn nhận đơn cần duyệt. Các quyết định đã có vẫn giữ nguyên.',
    keep: 'Giữ lại',
    done: 'Đã thu hồi ủy quyền của {{name}}',
  },
};

export const actingHeadErrors = {
  acting_head_range_invalid: 'Ngày kết thúc không được ở quá khứ hoặc trước ngày bắt đầu.',
  acting_head_range_too_long: 'Chỉ được ủy quyền tối đa {{limit}} ngày.',
  acting_head_requires_head: 'Do chưa có trưởng đơn vị, đơn từ đang được chuyển về Phòng Nhân sự.',
  acting_head_ineligible: 'Hãy chọn một đồng nghiệp đang làm việc, không phải trưởng đơn vị.',
  acting_head_overlap: '{{name}} đã được ủy quyền trong một số ngày này.',
};
