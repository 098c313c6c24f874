import type { AppContext } from '../../src/core/context.ts';
import { addDays } from '../../src/core/dates.ts';
import type { Decision } from '../../src/core/decision.ts';
import { requireFound } from '../../src/core/errors.ts';
import type { FormAnswers } from '../../src/database/schema/process.ts';
import { startProcess } from '../../src/domains/process/start-service.ts';
import { addStarterTemplates } from '../../src/domains/process/starter-template-service.ts';
import { decideStep } from '../../src/domains/process/transition-service.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';
import { buildPdf, uploadSampleFile } from './sample-files.ts';

type StaffKey = keyof Demo['staff'];

interface ProcessSeed {
  templateName: string;
  starter: StaffKey;
  dayOffset: number;
  formData: FormAnswers;
  attachment?: { fieldKey: string; title: string; lines: string[] };
  /** One per step, each a day after the previous one. */
  decisions: [actor: StaffKey, decision: Decision['decision'], comment?: string][];
}

function listProcessSeeds({ today, staff }: Demo): ProcessSeed[] {
  return [
    {
      templateName: 'Employment confirmation',
      starter: 'lecturer',
      dayOffset: -34,
      formData: {
        recipient: 'Embassy of Japan',
        purpose: 'Visa',
        language: 'English',
        copyCount: 2,
        includesSalary: true,
      },
      decisions: [['hr2', 'approved', 'The signed copies are ready in room A105.']],
    },
    {
      templateName: 'Research project',
      starter: 'lecturer',
      dayOffset: -15,
      formData: {
        title: 'Graph colouring for exam timetables',
        budget: 180_000_000,
        level: 'University',
        objectives: 'Shorten the exam period by two days, with one journal paper and a solver.',
        startDate: addDays(today, 60),
        durationMonths: 12,
        needsEthicsReview: false,
      },
      attachment: {
        fieldKey: 'proposal',
        title: 'Research proposal',
        lines: ['1. Background', '2. Method', '3. Work plan', '4. Budget'],
      },
      decisions: [
        ['head', 'approved'],
        [
          'researchHead',
          'rejected',
          'University projects are capped at 120 million. Please revise the budget.',
        ],
      ],
    },
    {
      templateName: 'Equipment purchase',
      starter: 'lecturer',
      dayOffset: -5,
      formData: {
        item: 'Pen displays for recorded lectures',
        quantity: 2,
        cost: 23_800_000,
        justification: 'Proofs have to be written by hand in the online Calculus classes.',
        location: 'Room B204',
        neededBy: addDays(today, 30),
      },
      decisions: [
        ['head', 'approved', 'The whole faculty can share them.'],
        ['facilitiesHead', 'approved'],
      ],
    },
    {
      templateName: 'Conference trip',
      starter: 'physicsLecturer',
      dayOffset: -3,
      formData: {
        conference: 'Asia-Pacific Workshop on Photonics',
        departureDate: addDays(today, 41),
        returnDate: addDays(today, 45),
        funding: 18_500_000,
        destination: 'Daejeon, South Korea',
        role: 'Speaker',
      },
      decisions: [['physicsHead', 'approved']],
    },
    {
      templateName: 'Syllabus review',
      starter: 'colleague1',
      dayOffset: -2,
      formData: {
        course: 'Probability, MAT2101',
        revisionKind: 'Major revision',
        credits: 3,
        changes: 'Adds two weeks of simulation in Python and shortens the combinatorics.',
        effectiveDate: addDays(today, 120),
        reviewer: staff.lecturer.id,
      },
      attachment: {
        fieldKey: 'syllabus',
        title: 'Probability syllabus',
        lines: ['Weeks 1-4: Events', 'Weeks 5-13: Random variables', 'Weeks 14-15: Simulation'],
      },
      decisions: [['lecturer', 'approved', 'The outcomes match the programme.']],
    },
  ];
}

async function seedProcess(
  context: AppContext,
  demo: Demo,
  templateId: string,
  { starter, dayOffset, formData, attachment, decisions }: ProcessSeed,
): Promise<void> {
  const startContext = createPastContext(context, demo, dayOffset, '09:40');
  const actor = await createActor(context, demo.staff[starter]);
  const input = { templateId, formData: { ...formData } };
  if (attachment) {
    const { fieldKey, title, lines } = attachment;
    const file = await uploadSampleFile(
      startContext,
      actor,
      `${title}.pdf`,
      buildPdf(title, lines),
    );
    input.formData[fieldKey] = file.id;
  }
  const { id: instanceId } = await startProcess(startContext, actor, input);
  for (const [index, [decider, decision, comment]] of decisions.entries()) {
    const stepNumber = index + 1;
    await decideStep(
      createPastContext(context, demo, dayOffset + stepNumber, index === 0 ? '14:05' : '10:20'),
      await createActor(context, demo.staff[decider]),
      { instanceId, stepNumber },
      { decision, comment },
    );
  }
}

export async function seedProcesses(context: AppContext, demo: Demo): Promise<void> {
  const { academicAffairs, research, finance, facilities, rectorate } = demo.units;
  const templates = await addStarterTemplates(
    createPastContext(context, demo, -40, '08:30'),
    await createActor(context, demo.staff.hr),
    {
      language: 'en',
      officeUnitIds: {
        academicAffairs: academicAffairs.id,
        research: research.id,
        finance: finance.id,
        facilities: facilities.id,
        rectorate: rectorate.id,
      },
    },
  );
  for (const seed of listProcessSeeds(demo)) {
    const template = templates.find(({ name }) => name === seed.templateName);
    await seedProcess(context, demo, requireFound(template, seed.templateName).id, seed);
  }
}
