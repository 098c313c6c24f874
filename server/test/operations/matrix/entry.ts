export const OWNER = ['owner'];
export const HEAD = ['head'];
export const HR = ['hr'];
export const SUPERVISORS = ['head', 'hr'];
export const OWNER_AND_HEAD = ['owner', 'head'];
export const OWNER_AND_HR = ['owner', 'hr'];
export const OWNER_AND_SUPERVISORS = ['owner', 'head', 'hr'];
export const UNIT_MEMBERS = ['owner', 'colleague', 'head'];
export const ACTIVE_STAFF = [...UNIT_MEMBERS, 'otherHead', 'hr'];
export const ALL_BUT_DEACTIVATED = [...ACTIVE_STAFF, 'signedOut'];
export const ALL_ROLES = [...ALL_BUT_DEACTIVATED, 'deactivated'];

export const APPROVAL = { decision: 'approved' };
export const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/**
 * A valid call that succeeds for `roles` and is refused for every other role. A call may also have
 * a multipart `file`, and `errorCodes` for the roles that a rule other than access refuses.
 */
export function allowRoles(roles: string[], parameters = {}, body?: object) {
  return { roles, parameters, body };
}
