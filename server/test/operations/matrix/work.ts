import {
  ACTIVE_STAFF,
  allowRoles,
  APPROVAL,
  HEAD,
  MARCH,
  OWNER,
  OWNER_AND_HEAD,
  OWNER_AND_SUPERVISORS,
  UNIT_MEMBERS,
} from './entry.ts';

export function buildWorkEntries(ids, caller) {
  const task = { title: 'Exam paper', deadline: { date: '2027-03-05', time: '17:00' } };
  const taskFile = { id: ids.task, fileId: ids.taskFile };
  const { fileId } = caller;
  const formData = { title: 'Grant', file: fileId, number: 1, date: '2027-03-08', staff: null };
  return {
    listTasks: [allowRoles(ACTIVE_STAFF), allowRoles(ACTIVE_STAFF, { scope: 'unit', ...MARCH })],
    createTask: [
      allowRoles(ACTIVE_STAFF, {}, { ...task, assigneeStaffId: caller.id }),
      allowRoles(OWNER_AND_HEAD, {}, { ...task, assigneeStaffId: ids.owner }),
      allowRoles(['head', 'otherHead'], {}, { ...task, assigneeUnitId: ids.unit }),
    ],
    getTaskWorkload: allowRoles(ACTIVE_STAFF),
    getTaskStatistics: allowRoles(ACTIVE_STAFF, MARCH),
    getTask: allowRoles(UNIT_MEMBERS, { id: ids.task }),
    updateTask: [
      allowRoles(HEAD, { id: ids.task }, { title: 'Exam paper' }),
      allowRoles(OWNER_AND_HEAD, { id: ids.task }, { progress: 50 }),
    ],
    deleteTask: allowRoles(HEAD, { id: ids.task }),
    reopenTask: allowRoles(HEAD, { id: ids.doneTask }, { comment: 'Add week 15' }),
    listTaskComments: allowRoles(UNIT_MEMBERS, { id: ids.task }),
    createTaskComment: allowRoles(OWNER_AND_HEAD, { id: ids.task }, { body: 'Started' }),
    addTaskAttachment: allowRoles(OWNER_AND_HEAD, { id: ids.task }, { fileId }),
    downloadTaskAttachment: allowRoles(UNIT_MEMBERS, taskFile),
    removeTaskAttachment: allowRoles(OWNER_AND_HEAD, taskFile),

    listProcesses: allowRoles(ACTIVE_STAFF),
    startProcess: allowRoles(ACTIVE_STAFF, {}, { templateId: ids.template, formData }),
    getProcess: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.process }),
    decideProcessStep: allowRoles(HEAD, { id: ids.process, n: 1 }, APPROVAL),
    cancelProcess: allowRoles(OWNER, { id: ids.process }),
    downloadProcessFile: allowRoles(OWNER_AND_SUPERVISORS, {
      id: ids.process,
      fileId: ids.privateFile,
    }),

    listDocuments: allowRoles(ACTIVE_STAFF),
    listDocumentCourses: allowRoles(ACTIVE_STAFF),
    createDocument: allowRoles(ACTIVE_STAFF, {}, { fileId }),
    updateDocument: allowRoles(OWNER, { id: ids.document }, { name: 'Notes.pdf' }),
    deleteDocument: allowRoles(OWNER, { id: ids.document }),
    downloadDocument: allowRoles(OWNER, { id: ids.document }),
  };
}
