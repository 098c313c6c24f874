import writeExcelFile from 'write-excel-file/node';

import type { AppContext } from '../../src/core/context.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { createDocument } from '../../src/domains/document/service.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';
import { buildDocx, buildPdf, buildPng, uploadSampleFile } from './sample-files.ts';

interface DocumentSeed {
  course: string | null;
  name: string;
  content: Uint8Array;
}

/** Plots the normal density on a grid, with one standard deviation shaded. */
function getNormalPlotColor(x: number, y: number): number {
  const deviation = (x - 0.5) * 7;
  const curveHeight = 0.65 * Math.exp(-(deviation ** 2) / 2);
  const height = 0.8 - y;
  const slope = 7 * deviation * curveHeight;
  if (Math.abs(height - curveHeight) < 0.004 * Math.hypot(1, slope)) return 0x1d61e7;
  if (Math.abs(height) < 0.002) return 0x111827;
  if (height > 0 && height < curveHeight) return Math.abs(deviation) < 1 ? 0x9dbcf5 : 0xdfe9fc;
  return x % 0.1 < 0.002 || y % 0.1 < 0.002 ? 0xe5e7eb : 0xffffff;
}

async function buildLecturerDocuments(): Promise<DocumentSeed[]> {
  return [
    {
      course: 'Calculus I',
      name: 'Đề cương Giải tích.pdf',
      content: buildPdf('Calculus I: syllabus', [
        'Weeks 1-3: limits and continuity',
        'Weeks 4-8: derivatives and their applications',
        'Weeks 9-15: integrals, sequences and series',
        'Assessment: homework 20%, midterm 30%, final exam 50%',
      ]),
    },
    {
      course: null,
      name: 'Research plan.docx',
      content: buildDocx('Research plan', [
        'Topic: stability of numerical schemes for delay differential equations.',
        'Outputs: one journal article and one talk at the faculty seminar.',
      ]),
    },
    {
      course: 'Linear Algebra',
      name: 'Eigenvalues notes.pdf',
      content: buildPdf('Eigenvalues and eigenvectors', [
        'A non-zero vector v is an eigenvector of A when Av = kv for a scalar k.',
        'The eigenvalues are the roots of det(A - kI) = 0.',
        'A matrix of order n with n distinct eigenvalues is diagonalizable.',
      ]),
    },
    {
      course: 'Linear Algebra',
      name: 'Problem set 3.docx',
      content: buildDocx('Linear Algebra: problem set 3', [
        '1. Find a basis of the plane x + 2y − z = 0.',
        '2. Show that similar matrices have the same trace.',
      ]),
    },
    {
      course: 'Calculus I',
      name: 'Midterm revision.pdf',
      content: buildPdf('Calculus I: midterm revision', [
        '1. Find the limit of sin(3x) / x as x tends to 0.',
        '2. Differentiate f(x) = x ln(x) and find its minimum.',
      ]),
    },
    {
      course: 'Probability and Statistics',
      name: 'Normal distribution.png',
      content: buildPng(800, getNormalPlotColor),
    },
    {
      course: 'Calculus I',
      name: 'Homework marks.xlsx',
      content: await writeExcelFile([
        ['Student', 'Homework 1', 'Homework 2'],
        ['Lê Minh Anh', 8.5, 9],
        ['Phạm Quốc Bảo', 7, 7.5],
        ['Vũ Thùy Dung', 9.5, 9],
      ]).toBuffer(),
    },
  ];
}

/** Spreads the upload dates so that the last seed was uploaded yesterday. */
async function uploadDocuments(
  context: AppContext,
  demo: Demo,
  owner: StaffRow,
  seeds: DocumentSeed[],
): Promise<void> {
  const actor = await createActor(context, owner);
  for (const [index, { course, name, content }] of seeds.entries()) {
    const dayOffset = -1 - 4 * (seeds.length - 1 - index);
    const pastContext = createPastContext(context, demo, dayOffset, '15:40');
    const file = await uploadSampleFile(pastContext, actor, name, content);
    await createDocument(pastContext, actor, { fileId: file.id, course });
  }
}

export async function seedDocuments(context: AppContext, demo: Demo): Promise<void> {
  await uploadDocuments(context, demo, demo.staff.lecturer, await buildLecturerDocuments());
  await uploadDocuments(context, demo, demo.staff.head, [
    {
      course: null,
      name: 'Faculty meeting agenda.docx',
      content: buildDocx('Faculty meeting', ['1. Exam timetable', '2. Accreditation report']),
    },
  ]);
}
