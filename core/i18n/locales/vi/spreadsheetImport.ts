import type * as en from '../en/spreadsheetImport';
import type { Translation } from './types';

const issues = {
  header_not_found: 'Không nhận ra dòng tiêu đề cột. Hãy đối chiếu trang tính với tệp mẫu.',
  printed_grid: 'Đây là bảng in, mỗi thứ một cột. Hãy dùng danh sách mỗi lớp một dòng.',
  column_missing: 'Thiếu cột “{{value}}”. Hãy thêm cột này hoặc đổi tên cột tương ứng.',
  column_duplicate: 'Có hai cột cùng tên “{{value}}”. Hãy đổi tên hoặc xóa một cột.',
  malformed_quotes: 'Có dấu ngoặc kép chưa đóng. Hãy xóa dấu đó hoặc lưu tệp dạng XLSX.',
  value_required: 'Ô này cần có giá trị. Nếu là ô gộp, hãy bỏ gộp và điền từng dòng.',
  value_too_long: 'Nội dung dài quá {{limit}} ký tự. Hãy rút gọn.',
  converted_to_date:
    'Bảng tính đã tự đổi ô này thành ngày tháng. Hãy định dạng cột là Text rồi nhập lại.',
  converted_to_number:
    'Bảng tính đã tự đổi ô này thành số {{value}}. Hãy định dạng cột là Text rồi nhập lại.',
  formula_error: 'Công thức trong ô này báo lỗi {{value}}. Hãy sửa công thức hoặc nhập giá trị.',
  invalid_date: '“{{value}}” không phải là ngày. Hãy ghi như 25/03/2027.',
  mixed_date_order:
    'Trong tệp có chỗ ghi ngày trước, có chỗ ghi tháng trước nên không rõ “{{value}}” là ngày nào. Hãy ghi thống nhất.',
  invalid_email: '“{{value}}” không phải là địa chỉ e-mail.',
  duplicate_staff:
    '“{{value}}” cũng có ở dòng {{otherRow}} với thông tin khác. Mỗi người chỉ giữ một dòng.',
  email_taken: '{{value}} đang thuộc về một người có mã cán bộ khác.',
  unknown_unit: 'Chưa có đơn vị “{{value}}”. Hãy đặt vị trí trường để tạo đơn vị.',
  archived_unit: 'Đơn vị “{{value}}” đã được lưu trữ. Hãy khôi phục hoặc ghi đơn vị khác.',
  unknown_lecturer: 'Không có ai mang mã cán bộ hoặc e-mail “{{value}}”.',
  inactive_lecturer: 'Giảng viên “{{value}}” đã ngừng công tác.',
  invalid_time: '“{{value}}” không phải là giờ. Hãy ghi giờ như 07:30, khoảng giờ như 07:30-09:10.',
  end_before_start: 'Thời điểm kết thúc phải sau thời điểm bắt đầu.',
  invalid_weekday: '“{{value}}” không phải là thứ trong tuần. Hãy ghi như Thứ 2 hoặc CN.',
  invalid_weeks: '“{{value}}” không phải là danh sách tuần. Hãy ghi như 2-9, 11-18.',
  invalid_number: '“{{value}}” phải là số nguyên từ 1 đến {{limit}}.',
  invalid_periods:
    '“{{value}}” không phải là dãy tiết liền nhau như 1-3 hay 123. Các tiết cách quãng cần ghi thành dòng riêng.',
  period_table_missing: 'Dòng này ghi theo tiết, nhưng trường chưa có giờ của các tiết.',
  unknown_period: 'Trường chưa có giờ của tiết {{value}}.',
  week_outside_semester: 'Tuần {{value}} nằm ngoài {{limit}} tuần của học kỳ này.',
  date_outside_semester:
    'Ngày {{date}} nằm ngoài học kỳ này. Hãy sửa dòng này hoặc ngày của học kỳ.',
  no_matching_date: 'Từ ngày bắt đầu đến ngày kết thúc không có ngày nào rơi vào thứ này.',
  conflicting_session:
    'Dòng {{otherRow}} có cùng lớp vào cùng giờ nhưng khác phòng hoặc giờ kết thúc.',
  ambiguous_date_order: 'Không rõ “{{value}}” ghi ngày trước hay tháng trước.',
  ambiguous_weekday: 'Số {{value}} là thứ mấy còn tùy thứ Hai được ghi là 1 hay 2.',
  ambiguous_periods: '“{{value}}” có thể là một tiết hoặc hai tiết.',
  ambiguous_phone: 'Số {{value}} có thể đã mất số 0 ở đầu.',
  ambiguous_name: '“{{value}}” không có tiêu đề cột và có thể là một phần của họ tên.',
  not_a_record: '“{{value}}” có vẻ là tiêu đề, dòng tổng hoặc chữ ký.',
  duplicate_row: 'Trùng với dòng {{otherRow}}.',
  unscheduled: '{{value}} chưa xếp lịch.',
  no_lecturer: '{{value}} chưa có giảng viên.',
};

export const spreadsheetImport: Translation<typeof en.spreadsheetImport> = {
  formats: 'XLSX hoặc CSV',
  previewHint: 'Bạn được xem các thay đổi trước khi lưu.',
  downloadTemplate: 'Tải tệp mẫu',
  chooseAnother: 'Chọn tệp khác',
  checking: 'Đang kiểm tra…',
  checkFailed: 'Không kiểm tra được tệp',
  confirm: 'Nhập dữ liệu',
  editPeriods: 'Đặt giờ các tiết',
  location: '{{sheet}} · dòng {{row}} · cột {{column}}',
  unlistedCount: 'Và {{count, number}} mục khác',
  ignoredColumns: 'Các cột không dùng: {{columns}}',
  topics: {
    title: 'Tệp của bạn',
    required: 'Cột bắt buộc',
    optional: 'Cột không bắt buộc',
    effect: 'Yên tâm nhập lại',
  },
  staff: {
    title: 'Nhập cán bộ',
    headline: 'Thêm tất cả cán bộ từ một bảng tính',
    templateName: 'Mẫu danh sách cán bộ',
    required: 'Mã cán bộ, họ và tên, e-mail và đơn vị; tiêu đề bằng tiếng Việt hoặc tiếng Anh.',
    optional:
      'Chức danh, học vị, điện thoại, ngày sinh, địa chỉ và ngày bắt đầu. Các cột khác được bỏ qua.',
    effect:
      'Đối chiếu theo mã hoặc e-mail. Ô trống giữ nguyên dữ liệu đã lưu. Không gửi e-mail và không khóa tài khoản nào.',
    limits: 'Tối đa 20 MB và 150.000 dòng',
    nextStep: 'Chưa có e-mail nào được gửi. Hãy gửi lời mời khi bạn muốn mọi người đăng nhập.',
    nextAction: 'Mời cán bộ',
  },
  timetable: {
    title: 'Nhập thời khóa biểu',
    headline: 'Dùng ngay tệp của phòng đào tạo',
    templateName: 'Mẫu thời khóa biểu',
    required:
      'Mã hoặc e-mail giảng viên, học phần, giờ hoặc tiết, và ngày học hoặc thứ kèm các tuần.',
    optional:
      'Mã lớp, phòng, và khoảng ngày kèm cách tuần thay cho danh sách tuần. Các cột khác được bỏ qua.',
    effect:
      'Khi nhập lại, chỉ các buổi sắp tới đã nhập trước đó của những lớp trong tệp bị thay thế.',
    limits: 'Tối đa 20 MB, 150.000 dòng và 250.000 buổi',
    nextStep: 'Mỗi giảng viên có lịch thay đổi đã nhận một thông báo.',
    nextAction: 'Mở thời khóa biểu',
    fromDate: 'Từ {{date}}',
    createdCount: 'Thêm {{count, number}} buổi',
    updatedCount: 'Sửa {{count, number}} buổi',
    removedCount: 'Xóa {{count, number}} buổi',
    lecturerCount: '{{count, number}} giảng viên sẽ nhận thông báo.',
    unchangedCount: '{{count, number}} buổi đã có sẵn.',
    ignoredPastCount: 'Không áp dụng thay đổi cho {{count, number}} buổi đã qua.',
  },
  semesterQuestion: 'Nhập cho học kỳ nào?',
  statuses: {
    ready: { title: 'Sẵn sàng nhập', message: 'Dữ liệu chỉ được lưu khi bạn bấm Nhập dữ liệu.' },
    upToDate: { title: 'Dữ liệu đã khớp', message: 'Nhập tệp này sẽ không thay đổi gì.' },
    empty: {
      title: 'Không có gì để nhập',
      message: 'Không dòng nào trong tệp thêm hay sửa dữ liệu.',
    },
    needsAnswer: {
      title: 'Cần bạn trả lời',
      message: 'Tệp còn điểm chưa rõ. Hãy trả lời bên dưới để tiếp tục.',
    },
    hasErrors: {
      title: '{{count, number}} lỗi cần sửa',
      message: 'Khi còn lỗi, không dữ liệu nào được nhập.',
    },
  },
  counts: {
    createdCount: 'Sẽ thêm',
    updatedCount: 'Sẽ sửa',
    removedCount: 'Sẽ xóa',
    unchangedCount: 'Không đổi',
  },
  sections: {
    errors: 'Lỗi',
    skippedSheets: 'Trang tính bỏ qua',
    skippedRows: 'Dòng bỏ qua',
    createdStaff: 'Cán bộ mới',
    updatedStaff: 'Cán bộ có thay đổi',
    newUnits: 'Đơn vị mới',
    courses: 'Thay đổi theo học phần',
  },
  newUnits: {
    staffCount: '{{count, number}} người',
    question: 'Các đơn vị mới chấm công ở đâu?',
    hint: 'Các đơn vị được tạo với cùng một vị trí trường. Bạn có thể sửa từng đơn vị sau.',
    setPoint: 'Đặt vị trí trường',
    changePoint: 'Đổi vị trí trường',
    usePoint: 'Dùng vị trí này',
  },
  questions: {
    dateOrder: 'Trong {{value}}, ngày hay tháng đứng trước?',
    phoneZero: 'Các số điện thoại như {{value}} có bị mất số 0 ở đầu không?',
    unnamedColumn: 'Cột sau họ tên không có tiêu đề. “{{value}}” có phải là phần tên không?',
    mondayNumber: 'Trong tệp này, thứ Hai được ghi là số mấy?',
    periodNotation: '“{{value}}” nghĩa là gì?',
    firstWeekNumber: 'Tệp có đến tuần {{value}}. Tuần đầu của học kỳ này là tuần số mấy?',
    unknownLecturers:
      'Một số giảng viên, như “{{value}}”, không phải cán bộ đang công tác. Vẫn nhập và bỏ qua họ?',
    unassignedSections:
      'Một số lớp, như {{value}}, không có giảng viên trong tệp này. Giữ các buổi sắp tới của lớp?',
  },
  choices: {
    day_first: 'Ngày/tháng',
    month_first: 'Tháng/ngày',
    restore: 'Có, thêm số 0',
    omit: 'Không',
    given_name: 'Có, ghép lại',
    ignore: 'Không, bỏ qua',
    digits: 'Tiết 1 và 2',
    number: 'Tiết 12',
    refuse: 'Không',
    skip: 'Có, bỏ qua',
    keep: 'Giữ lại',
    remove: 'Xóa đi',
  },
  removal: {
    title: 'Xóa {{count, number}} buổi sắp tới?',
    message: 'Các buổi không còn trong tệp này sẽ bị xóa khỏi lịch của giảng viên.',
    confirm: 'Nhập và xóa',
  },
  result: {
    title: 'Đã nhập xong',
    createdCount: 'Đã thêm {{count, number}}',
    updatedCount: 'Đã sửa {{count, number}}',
    removedCount: 'Đã xóa {{count, number}}',
    restart: 'Nhập tệp khác',
  },
  issues,
};

export const spreadsheetImportErrors: Translation<typeof en.spreadsheetImportErrors> = {
  import_unpacked_too_large:
    'Bảng tính này lớn hơn {{limit, number}} MB sau khi giải nén. Hãy chép các trang cần dùng sang tệp mới.',
  import_too_many_rows: 'Tệp có hơn {{limit, number}} dòng. Hãy tách thành nhiều tệp.',
  import_too_many_cells:
    'Tệp có quá nhiều ô. Hãy xóa các dòng, cột không dùng hoặc tách thành nhiều tệp.',
  import_too_many_sessions: 'Tệp tạo ra hơn {{limit, number}} buổi dạy. Hãy tách theo khoa.',
  import_file_unreadable:
    'Không đọc được tệp XLSX hoặc CSV này. Hãy lưu dạng Excel Workbook (.xlsx) và không đặt mật khẩu.',
  import_not_utf8:
    'Tệp không dùng bảng mã UTF-8 nên sẽ bị lỗi dấu. Hãy lưu dạng “CSV UTF-8” hoặc XLSX.',
  import_has_errors: 'Chưa nhập dữ liệu nào vì tệp còn lỗi. Hãy xem lại bản xem trước.',
};
