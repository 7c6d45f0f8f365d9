/** Leading apostrophes count too, so that removeFormulaGuard restores a cell that starts with one. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that an export puts before a formula, and a spreadsheet's `="007"` wrapper. */
export function removeFormulaGuard(cell: string): string {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) {
    return cell.slice(1);
  }
  return cell.startsWith('="') && cell.endsWith('"') ? cell.slice(2, -1) : cell;
}
