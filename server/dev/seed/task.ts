import type { Actor } from '../../src/core/actor.ts';
import type { AppContext } from '../../src/core/context.ts';
import { addDays } from '../../src/core/dates.ts';
import type { TaskPriority } from '../../src/database/schema/task.ts';
import { addAttachment } from '../../src/domains/task/attachment-service.ts';
import { createComment } from '../../src/domains/task/comment-service.ts';
import { createTask, updateTask } from '../../src/domains/task/write-service.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';
import { buildPdf, uploadSampleFile } from './sample-files.ts';

type StaffKey = keyof Demo['staff'];
type GetActor = (key: StaffKey) => Promise<Actor>;

/** Offsets count days from today. */
interface TaskSeed {
  title: string;
  description?: string;
  /** Default: `head`. */
  creator?: StaffKey;
  /** The assignee, unless `unit` is given. They make the updates in either case. */
  staff: StaffKey;
  unit?: keyof Demo['units'];
  dueOffset: number;
  createdOffset?: number;
  doneOffset?: number;
  priority?: TaskPriority;
  progress?: number;
  isCancelled?: boolean;
  attachment?: { title: string; lines: string[] };
  comments?: [author: StaffKey, dayOffset: number, clockTime: string, body: string][];
}

// prettier-ignore
const TASK_SEEDS: TaskSeed[] = [
  {
    title: 'Draft the Calculus II exam', staff: 'lecturer', dueOffset: 2, priority: 'high', progress: 60,
    description: 'Two versions of 90 minutes each, with a marking scheme. Cover chapters 1 to 5 and follow the faculty template.',
    attachment: { title: 'Exam template', lines: ['Part A: five short questions, 4 marks', 'Part B: three problems, 6 marks'] },
    comments: [
      ['lecturer', -3, '15:20', 'Version A is ready. Should series convergence be included?'],
      ['head', -1, '09:05', 'Yes, one question. Keep it to the ratio and root tests.'],
    ],
  },
  { title: 'Enter midterm marks', staff: 'lecturer', dueOffset: -2, progress: 80, description: 'Academic Affairs needs the marks of both sections in the portal.' },
  { title: 'Confirm thesis committee dates', staff: 'lecturer', dueOffset: 0, description: 'Agree two possible dates with the external examiner.' },
  { title: 'Review scholarship applications', staff: 'lecturer', dueOffset: 5, createdOffset: -1, description: 'Rank the 12 applications, with a sentence on each.' },
  { title: 'Revise the journal paper', creator: 'lecturer', staff: 'lecturer', dueOffset: 9, progress: 30 },
  { title: 'Update the reading list', creator: 'lecturer', staff: 'lecturer', dueOffset: 12, priority: 'low' },
  { title: 'Submit the course syllabus', staff: 'lecturer', dueOffset: -20, doneOffset: -22 },
  { title: 'Write the academic advising report', staff: 'lecturer', dueOffset: -14, doneOffset: -12 },
  { title: 'Prepare the seminar talk', creator: 'lecturer', staff: 'lecturer', dueOffset: -8, doneOffset: -9 },
  { title: 'Select the olympiad team', staff: 'lecturer', dueOffset: -3, doneOffset: -4 },
  { title: 'Host the visiting professor', staff: 'lecturer', dueOffset: -6, isCancelled: true },
  { title: 'Submit the course syllabus', staff: 'colleague1', dueOffset: -20, doneOffset: -21 },
  { title: 'Submit the course syllabus', staff: 'colleague2', dueOffset: -20, doneOffset: -16 },
  { title: 'Submit the course syllabus', staff: 'colleague4', dueOffset: -20, doneOffset: -20 },
  { title: 'Moderate the Statistics exam', staff: 'colleague1', dueOffset: 1, doneOffset: -1 },
  { title: 'Plan the student research day', staff: 'colleague1', dueOffset: 6, progress: 45 },
  { title: 'List the lab software licences', staff: 'colleague2', dueOffset: -4, progress: 20 },
  { title: 'Schedule the tutorial groups', staff: 'colleague3', dueOffset: 2, progress: 70 },
  { title: 'Write the grant progress report', staff: 'colleague4', dueOffset: 9, priority: 'high' },
  { title: 'Approve the teaching allocation', staff: 'head', dueOffset: 1, priority: 'high', progress: 50 },
  { title: 'Prepare the faculty meeting agenda', staff: 'head', dueOffset: -5, doneOffset: -6 },
  {
    title: 'Collect accreditation evidence', creator: 'academicAffairsHead', staff: 'colleague1', unit: 'mathematics', dueOffset: 11, priority: 'high', progress: 35,
    description: 'Criteria 3 to 5: syllabuses, sample exams and graduate surveys from the last three years.',
    comments: [['colleague1', -2, '10:40', 'Criterion 3 is complete. The graduate surveys are still missing.']],
  },
  { title: 'Repair the seminar room projector', staff: 'facilitiesHead', unit: 'facilities', dueOffset: 3 },
  { title: 'Prepare the contract renewals', creator: 'hr', staff: 'hr', dueOffset: 4, progress: 40 },
];

async function seedTask(
  context: AppContext,
  demo: Demo,
  getActor: GetActor,
  { title, description, priority, progress, dueOffset, ...seed }: TaskSeed,
): Promise<void> {
  const getContext = (dayOffset: number, clockTime: string): AppContext =>
    createPastContext(context, demo, dayOffset, clockTime);
  const creator = await getActor(seed.creator ?? 'head');
  const assignee = await getActor(seed.staff);
  const createdOffset = seed.createdOffset ?? Math.min(dueOffset, 0) - 7;

  const creationContext = getContext(createdOffset, '08:40');
  const { id } = await createTask(creationContext, creator, {
    title,
    description,
    priority,
    assigneeStaffId: seed.unit ? null : assignee.staffId,
    assigneeUnitId: seed.unit && demo.units[seed.unit].id,
    deadline: { date: addDays(demo.today, dueOffset), time: '17:00' },
  });
  if (seed.attachment) {
    const content = buildPdf(seed.attachment.title, seed.attachment.lines);
    const fileName = `${seed.attachment.title}.pdf`;
    const file = await uploadSampleFile(creationContext, creator, fileName, content);
    await addAttachment(creationContext, creator, id, file.id);
  }
  const updateContext = getContext(createdOffset + 3, '14:15');
  if (progress) await updateTask(updateContext, assignee, id, { progress });
  if (seed.isCancelled) await updateTask(updateContext, creator, id, { status: 'cancelled' });
  for (const [author, dayOffset, clockTime, body] of seed.comments ?? []) {
    await createComment(getContext(dayOffset, clockTime), await getActor(author), id, { body });
  }
  if (seed.doneOffset !== undefined) {
    await updateTask(getContext(seed.doneOffset, '15:30'), assignee, id, { status: 'done' });
  }
}

export async function seedTasks(context: AppContext, demo: Demo): Promise<void> {
  const actors = new Map<StaffKey, Actor>();
  const getActor: GetActor = async (key) => {
    const actor = actors.get(key) ?? (await createActor(context, demo.staff[key]));
    actors.set(key, actor);
    return actor;
  };
  for (const seed of TASK_SEEDS) await seedTask(context, demo, getActor, seed);
}
