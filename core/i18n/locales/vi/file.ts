export const fileErrors = {
  file_too_large: 'Tệp này lớn hơn 20 MB. Hãy chọn tệp nhỏ hơn.',
  file_type_not_allowed: 'Chỉ nhận tệp PDF, Office và hình ảnh.',
  file_not_image: 'Tệp này không phải hình ảnh.',
  file_unavailable: 'Tệp tải lên đã hết hạn. Hãy đính kèm lại.',
};
