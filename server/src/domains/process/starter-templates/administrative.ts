import { commonSteps, type StarterDefinition } from './definition.ts';

export const administrativeDefinitions: StarterDefinition[] = [
  {
    key: 'employment_confirmation',
    group: 'administrative',
    name: { en: 'Employment confirmation', vi: 'Xác nhận công tác' },
    description: {
      en: 'Get a signed letter that confirms your post, for a visa, a bank or a school.',
      vi: 'Xin giấy xác nhận đang công tác để làm thị thực, vay vốn hoặc nhập học.',
    },
    fields: [
      { key: 'recipient', type: 'text', label: { en: 'Addressed to', vi: 'Nơi nhận' } },
      {
        key: 'purpose',
        type: 'select',
        label: { en: 'Purpose', vi: 'Mục đích' },
        options: {
          en: ['Visa', 'Bank loan', 'School admission', 'Other'],
          vi: ['Xin thị thực', 'Vay ngân hàng', 'Nhập học', 'Khác'],
        },
      },
      {
        key: 'language',
        type: 'select',
        label: { en: 'Language of the letter', vi: 'Ngôn ngữ' },
        options: {
          en: ['Vietnamese', 'English', 'Both'],
          vi: ['Tiếng Việt', 'Tiếng Anh', 'Song ngữ'],
        },
      },
      { key: 'copyCount', type: 'number', label: { en: 'Number of copies', vi: 'Số bản' } },
      {
        key: 'includesSalary',
        type: 'boolean',
        label: { en: 'State the salary', vi: 'Ghi mức lương' },
        required: false,
      },
      {
        key: 'neededBy',
        type: 'date',
        label: { en: 'Needed by', vi: 'Cần có trước ngày' },
        required: false,
      },
    ],
    steps: [commonSteps.hr],
  },
  {
    key: 'expense_reimbursement',
    group: 'administrative',
    name: { en: 'Expense reimbursement', vi: 'Đề nghị thanh toán' },
    description: {
      en: 'Claim back money that you spent on university business.',
      vi: 'Đề nghị hoàn lại khoản tiền bạn đã chi cho công việc của trường.',
    },
    fields: [
      { key: 'purpose', type: 'text', label: { en: 'What it was for', vi: 'Nội dung chi' } },
      { key: 'amount', type: 'number', label: { en: 'Amount', vi: 'Số tiền' } },
      {
        key: 'category',
        type: 'select',
        label: { en: 'Category', vi: 'Loại chi phí' },
        options: {
          en: ['Travel', 'Accommodation', 'Materials', 'Fees', 'Other'],
          vi: ['Đi lại', 'Lưu trú', 'Vật tư, tài liệu', 'Lệ phí', 'Khác'],
        },
      },
      { key: 'paymentDate', type: 'date', label: { en: 'Date paid', vi: 'Ngày chi' } },
      {
        key: 'receipt',
        type: 'file',
        label: { en: 'Invoice or receipt', vi: 'Hóa đơn, chứng từ' },
      },
      {
        key: 'note',
        type: 'multiline',
        label: { en: 'Note for Finance', vi: 'Ghi chú cho kế toán' },
        required: false,
      },
    ],
    steps: [commonSteps.head, commonSteps.finance],
  },
  {
    key: 'further_study',
    group: 'administrative',
    name: { en: 'Further study', vi: 'Đăng ký đi học, bồi dưỡng' },
    description: {
      en: 'Apply to take a degree, a fellowship or a training course while employed.',
      vi: 'Xin đi học sau đại học, nghiên cứu hoặc bồi dưỡng trong thời gian công tác.',
    },
    fields: [
      { key: 'programme', type: 'text', label: { en: 'Programme', vi: 'Chương trình, ngành học' } },
      {
        key: 'institution',
        type: 'text',
        label: { en: 'Institution and country', vi: 'Cơ sở đào tạo, quốc gia' },
      },
      { key: 'startDate', type: 'date', label: { en: 'Start date', vi: 'Ngày bắt đầu' } },
      {
        key: 'endDate',
        type: 'date',
        label: { en: 'Expected end date', vi: 'Ngày dự kiến kết thúc' },
      },
      {
        key: 'level',
        type: 'select',
        label: { en: 'Level', vi: 'Trình độ' },
        options: {
          en: ['Master’s', 'Doctorate', 'Postdoctoral', 'Short course'],
          vi: ['Thạc sĩ', 'Tiến sĩ', 'Sau tiến sĩ', 'Bồi dưỡng ngắn hạn'],
        },
      },
      {
        key: 'funding',
        type: 'select',
        label: { en: 'Funding', vi: 'Nguồn kinh phí' },
        options: {
          en: ['Scholarship', 'University', 'Self-funded'],
          vi: ['Học bổng', 'Nhà trường', 'Tự túc'],
        },
      },
      {
        key: 'isFullTime',
        type: 'boolean',
        label: { en: 'Full time, away from teaching', vi: 'Học tập trung, tạm dừng giảng dạy' },
      },
      {
        key: 'admissionLetter',
        type: 'file',
        label: { en: 'Admission letter', vi: 'Giấy báo trúng tuyển' },
        required: false,
      },
    ],
    steps: [commonSteps.head, commonSteps.hr, commonSteps.rectorate],
  },
];
