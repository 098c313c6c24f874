export const cancellation = {
  title: 'Đơn hủy nghỉ',
  action: 'Xin hủy đơn này',
  scope: 'Ngày cần hủy',
  scopes: { whole: 'Toàn bộ', partial: 'Từ một ngày trở đi' },
  from: 'Hủy từ ngày',
  hint: 'Đơn đã duyệt vẫn có hiệu lực cho đến khi đơn hủy được duyệt.',
  summary: 'Hủy nghỉ {{dates}}',
  notes: {
    pending: 'Đang chờ duyệt hủy',
    whole: 'Đã hủy',
    partial: 'Đã hủy từ {{dateText}}',
  },
  original: 'Đơn xin nghỉ ban đầu',
};

export const adjustment = {
  title: 'Quỹ phép',
  listTitle: 'Các điều chỉnh',
  create: 'Điều chỉnh quỹ phép',
  emptyTitle: 'Năm {{year}} chưa có điều chỉnh',
  emptyMessage: 'Ngày phép được cộng hoặc trừ, như phép tồn hay thâm niên, sẽ hiện ở đây.',
  addedDayCount: '+{{count, number}} ngày',
  deductedDayCount: '−{{count, number}} ngày',
  formTitle: 'Điều chỉnh phép {{year}}',
  direction: 'Thay đổi',
  add: 'Cộng ngày',
  deduct: 'Trừ ngày',
  days: 'Số ngày',
  reasonHint: 'Ví dụ phép tồn hoặc thâm niên. {{name}} sẽ thấy lý do này.',
  saved: 'Đã điều chỉnh quỹ phép',
};

export const leaveChangeErrors = {
  leave_not_cancellable: 'Đơn này đã được hủy hoặc đang có đơn hủy chờ duyệt.',
  cancellation_date_invalid: 'Hãy chọn một ngày trong kỳ nghỉ.',
  adjustment_requires_allowance: 'Loại nghỉ này không có định mức năm để điều chỉnh.',
  adjustment_exceeds_allowance: 'Chỉ trừ được tối đa {{limit, number}} ngày.',
};
