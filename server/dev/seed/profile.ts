import type { AppContext } from '../../src/core/context.ts';
import type { ProfileValues } from '../../src/database/schema/profile.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { setAvatar } from '../../src/domains/staff/avatar-service.ts';
import {
  decideProfileChange,
  submitProfileChange,
} from '../../src/domains/staff/profile-service.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';
import { buildPng, uploadSampleFile } from './sample-files.ts';

const AVATAR_SIZE_PX = 320;
const HAIR_COLOR = 0x2b2430;
const SKIN_COLOR = 0xf3c9a5;
const NECK_COLOR = 0xe2b18b;
const MOUTH_COLOR = 0xb4533c;

interface Portrait {
  backgroundColor: number;
  shirtColor: number;
  hasLongHair: boolean;
}

function getPortraitColor(portrait: Portrait, x: number, y: number): number {
  // Ellipses are mirrored about the vertical centre line.
  const isInEllipse = (centerY: number, radiusX: number, radiusY: number, offsetX = 0): boolean =>
    ((Math.abs(x - 0.5) - offsetX) / radiusX) ** 2 + ((y - centerY) / radiusY) ** 2 < 1;

  if (isInEllipse(0.46, 0.014, 0.019, 0.07) || isInEllipse(0.28, 0.17, 0.09)) return HAIR_COLOR;
  if (y > 0.55 && isInEllipse(0.55, 0.05, 0.032)) return MOUTH_COLOR;
  if (isInEllipse(0.45, 0.17, 0.21)) return SKIN_COLOR;
  if (isInEllipse(0.68, 0.075, 0.11)) return NECK_COLOR;
  if (isInEllipse(1.02, 0.38, 0.31)) return portrait.shirtColor;
  if (isInEllipse(0.36, 0.2, 0.19)) return HAIR_COLOR;
  return portrait.hasLongHair && isInEllipse(0.54, 0.24, 0.34)
    ? HAIR_COLOR
    : portrait.backgroundColor;
}

async function seedAvatars(context: AppContext, { staff }: Demo): Promise<void> {
  const portraits: [StaffRow, Portrait][] = [
    [staff.lecturer, { backgroundColor: 0xdbeafe, shirtColor: 0x1d61e7, hasLongHair: true }],
    [staff.head, { backgroundColor: 0xfef3c7, shirtColor: 0x334155, hasLongHair: false }],
    [staff.hr, { backgroundColor: 0xd1fae5, shirtColor: 0x0f766e, hasLongHair: true }],
    [staff.colleague2, { backgroundColor: 0xede9fe, shirtColor: 0x7c3aed, hasLongHair: false }],
  ];
  for (const [member, portrait] of portraits) {
    const actor = await createActor(context, member);
    const image = buildPng(AVATAR_SIZE_PX, (x, y) => getPortraitColor(portrait, x, y));
    const file = await uploadSampleFile(context, actor, 'photo.png', image);
    await setAvatar(context, actor, file.id);
  }
}

async function seedProfileChanges(context: AppContext, demo: Demo): Promise<void> {
  const { lecturer, head, hr, colleague2, physicsLecturer } = demo.staff;
  const verifier = await createActor(context, hr);

  async function submitChange(
    member: StaffRow,
    dayOffset: number,
    fields: Partial<ProfileValues>,
  ): Promise<string> {
    const pastContext = createPastContext(context, demo, dayOffset, '09:25');
    const actor = await createActor(context, member);
    return (await submitProfileChange(pastContext, actor, { fields })).id;
  }

  const verifiedId = await submitChange(lecturer, -21, { address: '18 Tạ Quang Bửu, Hà Nội' });
  await decideProfileChange(createPastContext(context, demo, -20, '10:05'), verifier, verifiedId, {
    decision: 'approved',
  });
  const rejectedId = await submitChange(head, -4, { title: 'Dean, associate professor' });
  await decideProfileChange(createPastContext(context, demo, -3, '14:10'), verifier, rejectedId, {
    decision: 'rejected',
    comment: 'Please bring a copy of the appointment decision to room A2-105 first.',
  });
  await submitChange(colleague2, -2, { degree: 'PhD', title: 'Senior lecturer' });
  await submitChange(physicsLecturer, -1, { phone: '0900000245', address: '52 Chùa Láng, Hà Nội' });
}

export async function seedProfiles(context: AppContext, demo: Demo): Promise<void> {
  await seedAvatars(context, demo);
  await seedProfileChanges(context, demo);
}
