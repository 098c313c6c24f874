import type { StaffRow } from '../../database/schema/staff.ts';
import { getOrInsert } from './collections.ts';
import { foldCode } from './spreadsheet/text.ts';

/** Finds stored staff by the code or e-mail address that a file gives. */
export class StaffIndex<Member extends Pick<StaffRow, 'staffCode' | 'email'>> {
  private readonly membersByEmail = new Map<string, Member>();
  private readonly membersByCode = new Map<string, Member[]>();

  constructor(members: Member[]) {
    for (const member of members) {
      this.membersByEmail.set(member.email, member);
      getOrInsert(this.membersByCode, foldCode(member.staffCode), () => []).push(member);
    }
  }

  findByEmail(email: string): Member | undefined {
    return this.membersByEmail.get(email.toLowerCase());
  }

  findByCode(code: string): Member | undefined {
    return this.membersByCode
      .get(foldCode(code))
      ?.find(({ staffCode }) => staffCode.toLowerCase() === code.toLowerCase());
  }

  /** Matches `123` to `00123`, unless several codes differ only in their leading zeros. */
  findByUnpaddedCode(code: string): Member | undefined {
    const members = this.membersByCode.get(foldCode(code));
    return members?.length === 1 ? members[0] : undefined;
  }
}
