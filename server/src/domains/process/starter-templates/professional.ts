import { commonSteps, type StarterDefinition } from './definition.ts';

export const professionalDefinitions: StarterDefinition[] = [
  {
    key: 'syllabus_review',
    group: 'professional',
    name: { en: 'Syllabus review', vi: 'Thẩm định đề cương học phần' },
    description: {
      en: 'Have a new or revised syllabus reviewed by a colleague and approved for teaching.',
      vi: 'Gửi đề cương mới hoặc chỉnh sửa để đồng nghiệp phản biện và nhà trường phê duyệt.',
    },
    fields: [
      { key: 'course', type: 'text', label: { en: 'Course and code', vi: 'Tên và mã học phần' } },
      {
        key: 'revisionKind',
        type: 'select',
        label: { en: 'Kind of change', vi: 'Hình thức' },
        options: {
          en: ['New course', 'Major revision', 'Minor update'],
          vi: ['Học phần mới', 'Chỉnh sửa lớn', 'Cập nhật nhỏ'],
        },
      },
      { key: 'credits', type: 'number', label: { en: 'Credits', vi: 'Số tín chỉ' } },
      {
        key: 'changes',
        type: 'multiline',
        label: { en: 'Summary of changes', vi: 'Tóm tắt nội dung thay đổi' },
      },
      { key: 'effectiveDate', type: 'date', label: { en: 'Taught from', vi: 'Áp dụng từ ngày' } },
      { key: 'reviewer', type: 'staff', label: { en: 'Reviewer', vi: 'Người phản biện' } },
      { key: 'syllabus', type: 'file', label: { en: 'Syllabus', vi: 'Đề cương' } },
    ],
    steps: [
      {
        name: { en: 'Peer review', vi: 'Phản biện' },
        actorRole: 'lecturer',
        unitScoped: false,
        actorFieldKey: 'reviewer',
      },
      commonSteps.head,
      commonSteps.academicAffairs,
    ],
  },
  {
    key: 'grade_correction',
    group: 'professional',
    name: { en: 'Grade correction', vi: 'Đề nghị điều chỉnh điểm' },
    description: {
      en: 'Correct a student’s grade after the results have been published.',
      vi: 'Điều chỉnh điểm của sinh viên sau khi đã công bố kết quả.',
    },
    fields: [
      { key: 'course', type: 'text', label: { en: 'Course and class', vi: 'Học phần và lớp' } },
      {
        key: 'student',
        type: 'text',
        label: { en: 'Student’s name and ID', vi: 'Họ tên và mã sinh viên' },
      },
      {
        key: 'publishedGrade',
        type: 'number',
        label: { en: 'Published grade', vi: 'Điểm đã công bố' },
      },
      { key: 'correctGrade', type: 'number', label: { en: 'Correct grade', vi: 'Điểm đúng' } },
      {
        key: 'assessment',
        type: 'select',
        label: { en: 'Assessment', vi: 'Thành phần điểm' },
        options: {
          en: ['Coursework', 'Midterm', 'Final exam'],
          vi: ['Quá trình', 'Giữa kỳ', 'Cuối kỳ'],
        },
      },
      { key: 'reason', type: 'multiline', label: { en: 'Reason', vi: 'Lý do điều chỉnh' } },
      {
        key: 'evidence',
        type: 'file',
        label: { en: 'Marked paper or grade sheet', vi: 'Bài thi hoặc bảng điểm' },
        required: false,
      },
    ],
    steps: [commonSteps.head, commonSteps.academicAffairs],
  },
];
