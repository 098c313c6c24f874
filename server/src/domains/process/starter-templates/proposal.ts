import { commonSteps, type StarterDefinition } from './definition.ts';

export const proposalDefinitions: StarterDefinition[] = [
  {
    key: 'research_project',
    group: 'proposal',
    name: { en: 'Research project', vi: 'Đề xuất đề tài nghiên cứu' },
    description: {
      en: 'Propose a research project and ask the university to fund or host it.',
      vi: 'Đề xuất đề tài nghiên cứu để nhà trường cấp kinh phí hoặc chủ trì.',
    },
    fields: [
      { key: 'title', type: 'text', label: { en: 'Project title', vi: 'Tên đề tài' } },
      { key: 'budget', type: 'number', label: { en: 'Requested budget', vi: 'Kinh phí đề nghị' } },
      {
        key: 'level',
        type: 'select',
        label: { en: 'Level', vi: 'Cấp đề tài' },
        options: {
          en: ['University', 'Ministry or province', 'National', 'International'],
          vi: ['Cấp trường', 'Cấp bộ hoặc tỉnh', 'Cấp quốc gia', 'Hợp tác quốc tế'],
        },
      },
      {
        key: 'objectives',
        type: 'multiline',
        label: { en: 'Objectives and expected results', vi: 'Mục tiêu và sản phẩm dự kiến' },
      },
      { key: 'startDate', type: 'date', label: { en: 'Start date', vi: 'Ngày bắt đầu' } },
      {
        key: 'durationMonths',
        type: 'number',
        label: { en: 'Duration in months', vi: 'Số tháng thực hiện' },
      },
      {
        key: 'coInvestigator',
        type: 'staff',
        label: { en: 'Co-investigator', vi: 'Đồng chủ nhiệm' },
        required: false,
      },
      {
        key: 'needsEthicsReview',
        type: 'boolean',
        label: { en: 'Involves people or animals', vi: 'Nghiên cứu trên người hoặc động vật' },
      },
      { key: 'proposal', type: 'file', label: { en: 'Full proposal', vi: 'Thuyết minh đề tài' } },
    ],
    steps: [commonSteps.head, commonSteps.research, commonSteps.rectorate],
  },
  {
    key: 'equipment_purchase',
    group: 'proposal',
    name: { en: 'Equipment purchase', vi: 'Đề xuất mua sắm thiết bị' },
    description: {
      en: 'Ask for equipment or software for teaching, research or the office.',
      vi: 'Đề nghị mua thiết bị hoặc phần mềm phục vụ giảng dạy, nghiên cứu, văn phòng.',
    },
    fields: [
      { key: 'item', type: 'text', label: { en: 'Item and model', vi: 'Tên và mã thiết bị' } },
      { key: 'quantity', type: 'number', label: { en: 'Quantity', vi: 'Số lượng' } },
      {
        key: 'cost',
        type: 'number',
        label: { en: 'Estimated total cost', vi: 'Tổng chi phí dự kiến' },
      },
      {
        key: 'justification',
        type: 'multiline',
        label: { en: 'Why it is needed', vi: 'Lý do đề xuất' },
      },
      { key: 'location', type: 'text', label: { en: 'Room or laboratory', vi: 'Nơi sử dụng' } },
      {
        key: 'neededBy',
        type: 'date',
        label: { en: 'Needed by', vi: 'Cần có trước ngày' },
        required: false,
      },
      {
        key: 'isReplacement',
        type: 'boolean',
        label: { en: 'Replaces existing equipment', vi: 'Thay thế thiết bị hiện có' },
        required: false,
      },
      {
        key: 'quotation',
        type: 'file',
        label: { en: 'Supplier’s quotation', vi: 'Báo giá' },
        required: false,
      },
    ],
    steps: [commonSteps.head, commonSteps.facilities, commonSteps.finance],
  },
  {
    key: 'conference_trip',
    group: 'proposal',
    name: { en: 'Conference trip', vi: 'Đề xuất dự hội nghị, hội thảo' },
    description: {
      en: 'Get permission and funding to attend a conference at home or abroad.',
      vi: 'Xin phép và xin kinh phí dự hội nghị, hội thảo trong hoặc ngoài nước.',
    },
    fields: [
      { key: 'conference', type: 'text', label: { en: 'Conference', vi: 'Tên hội nghị' } },
      { key: 'departureDate', type: 'date', label: { en: 'Departure', vi: 'Ngày đi' } },
      { key: 'returnDate', type: 'date', label: { en: 'Return', vi: 'Ngày về' } },
      {
        key: 'funding',
        type: 'number',
        label: { en: 'Funding requested', vi: 'Kinh phí đề nghị hỗ trợ' },
        required: false,
      },
      {
        key: 'destination',
        type: 'text',
        label: { en: 'City and country', vi: 'Thành phố, quốc gia' },
      },
      {
        key: 'role',
        type: 'select',
        label: { en: 'Role', vi: 'Vai trò' },
        options: {
          en: ['Speaker', 'Poster', 'Session chair', 'Attendee'],
          vi: ['Báo cáo viên', 'Trình bày poster', 'Chủ trì phiên', 'Tham dự'],
        },
      },
      {
        key: 'teachingCover',
        type: 'multiline',
        label: { en: 'How classes are covered', vi: 'Phương án dạy thay, dạy bù' },
        required: false,
      },
      {
        key: 'invitation',
        type: 'file',
        label: { en: 'Invitation or acceptance letter', vi: 'Thư mời hoặc thư chấp nhận' },
        required: false,
      },
    ],
    steps: [commonSteps.head, commonSteps.hr, commonSteps.rectorate],
  },
];
