export const file = {
  categories: {
    pdf: 'PDF',
    text: 'Văn bản',
    spreadsheet: 'Bảng tính',
    presentation: 'Trình chiếu',
    image: 'Hình ảnh',
  },
  choose: 'Chọn tệp',
  takePhoto: 'Chụp ảnh',
  remove: 'Gỡ {{name}}',
  uploading: 'Đang tải lên · {{percent}}%',
  cancelUpload: 'Hủy tải lên',
  cameraDenied: 'Hãy cho phép máy ảnh trong cài đặt điện thoại hoặc chọn một tệp.',
  imageFailed: 'Không hiển thị được ảnh tại đây.',
  openExternally: 'Mở bằng ứng dụng khác',
};

export const fileErrors = {
  file_too_large: 'Tệp này lớn hơn 20 MB. Hãy chọn tệp nhỏ hơn.',
  file_type_not_allowed: 'Chỉ nhận tệp PDF, Office và hình ảnh.',
  file_not_image: 'Tệp này không phải hình ảnh.',
  file_unavailable: 'Tệp tải lên đã hết hạn. Hãy đính kèm lại.',
};
