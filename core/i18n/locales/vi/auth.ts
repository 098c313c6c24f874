export const auth = {
  tagline: 'Chấm công, nghỉ phép, công việc và giảng dạy của trường bạn.',
  email: 'E-mail của trường',
  password: 'Mật khẩu',
  signIn: 'Đăng nhập',
  forgotPassword: 'Quên mật khẩu?',
  invitationHint: 'Bạn mới đến? Phòng Nhân sự sẽ gửi lời mời qua e-mail.',
  reset: {
    title: 'Đặt lại mật khẩu',
    introduction: 'Nhập e-mail của trường để nhận liên kết đặt mật khẩu mới.',
    submit: 'Gửi liên kết',
    sentTitle: 'Hãy kiểm tra hộp thư',
    sentMessage:
      'Nếu {{email}} là tài khoản cán bộ, liên kết đang được gửi đến và có hiệu lực trong 1 giờ.',
    backToSignIn: 'Về trang đăng nhập',
  },
  change: {
    title: 'Đổi mật khẩu',
    currentPassword: 'Mật khẩu hiện tại',
    newPassword: 'Mật khẩu mới',
    newPasswordHint: 'Ít nhất 8 ký tự.',
    confirmation: 'Nhập lại mật khẩu mới',
    mismatch: 'Hai mật khẩu không khớp.',
    otherDevices: 'Các thiết bị khác của bạn sẽ bị đăng xuất.',
    submit: 'Lưu mật khẩu',
    saved: 'Đã đổi mật khẩu',
  },
};

export const authErrors = {
  invalid_credentials: 'Sai mật khẩu. Hãy thử lại hoặc đặt lại mật khẩu.',
  account_not_linked: 'Tài khoản chưa liên kết với hồ sơ cán bộ',
  account_deactivated: 'Tài khoản này đã bị khóa. Hãy liên hệ Phòng Nhân sự.',
  password_token_invalid: 'Liên kết đã hết hạn. Hãy yêu cầu liên kết mới.',
  current_password_incorrect: 'Mật khẩu hiện tại không đúng.',
};
