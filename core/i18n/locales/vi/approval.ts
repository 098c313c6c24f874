import { actingHead } from './actingHead';
import { batchApproval } from './batchApproval';

export const approval = {
  actingHead,
  sentOn: 'Gửi {{date}}',
  batch: batchApproval,
  title: 'Phê duyệt',
  tabs: { pending: 'Đang chờ', history: 'Đã xử lý' },
  queueTitle: 'Cần bạn duyệt',
  emptyTitle: 'Không có gì chờ bạn duyệt',
  emptyMessage: 'Đơn và bước quy trình cần bạn duyệt sẽ hiện ở đây.',
  emptyHistoryTitle: 'Chưa xử lý đơn nào',
  emptyHistoryMessage: 'Những gì bạn duyệt hoặc từ chối được lưu ở đây.',
  colleaguesAway: 'Cùng vắng trong đơn vị',
  nobodyAway: 'Không ai khác trong đơn vị vắng mặt',
  moreAbsences: 'và {{absenceCount}} lượt khác',
  results: { approved: 'Đã duyệt đơn của {{name}}', rejected: 'Đã từ chối đơn của {{name}}' },
};
