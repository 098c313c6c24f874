import { randomUUID } from 'node:crypto';

import type { UnitRow } from '../../../database/schema/staff.ts';
import { CellError, createIssue, type IssueLog } from '../issue-log.ts';
import type { Cell } from '../spreadsheet/cell.ts';
import { foldText } from '../spreadsheet/text.ts';

export type NamedUnit = Pick<UnitRow, 'id' | 'name' | 'archived'>;

/** Matches the unit names of a file to units, ignoring case and accents, and collects new ones. */
export class UnitResolver {
  readonly newUnits: NamedUnit[] = [];
  private readonly unitsByName: Map<string, NamedUnit>;
  private readonly unitsByFoldedName: Map<string, NamedUnit>;

  constructor(
    units: NamedUnit[],
    private readonly canCreateUnits: boolean,
    private readonly log: IssueLog,
  ) {
    this.unitsByName = new Map(units.map((unit) => [unit.name.toLowerCase(), unit]));
    this.unitsByFoldedName = new Map(units.map((unit) => [foldText(unit.name), unit]));
  }

  /** A person may stay in an archived unit, `currentUnitId`, but nobody can join one. */
  resolveUnit(cell: Cell, currentUnitId: string | undefined): NamedUnit {
    const unit =
      this.unitsByName.get(cell.value.toLowerCase()) ??
      this.unitsByFoldedName.get(foldText(cell.value)) ??
      this.addUnit(cell);
    if (unit.archived && unit.id !== currentUnitId) throw new CellError('archived_unit', cell);
    return unit;
  }

  private addUnit(cell: Cell): NamedUnit {
    const unit = { id: randomUUID(), name: cell.value, archived: false };
    this.newUnits.push(unit);
    this.unitsByFoldedName.set(foldText(unit.name), unit);
    if (!this.canCreateUnits) this.log.errors.addIssue(createIssue('unknown_unit', cell));
    return unit;
  }
}
