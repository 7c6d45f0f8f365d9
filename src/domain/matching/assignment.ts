const UNASSIGNED = -1;

/**
 * Returns a distinct column for each row of `costs`, such that the total cost is minimal.
 * Costs must be finite, and there must be at least as many columns as rows.
 *
 * This is the Hungarian algorithm with potentials, in O(rowCount² × columnCount).
 */
export function solveAssignment(costs: readonly (readonly number[])[]): number[] {
  const rowCount = costs.length;
  const columnCount = costs[0]?.length ?? 0;
  if (rowCount > columnCount) {
    throw new RangeError(`rowCount ${rowCount} exceeds columnCount ${columnCount}`);
  }
  // Each augmenting path starts at this extra column, which holds the row being added.
  const rootColumn = columnCount;
  const rowPotentials = new Array<number>(rowCount).fill(0);
  const columnPotentials = new Array<number>(columnCount + 1).fill(0);
  const rowByColumn = new Array<number>(columnCount + 1).fill(UNASSIGNED);

  for (let addedRow = 0; addedRow < rowCount; addedRow++) {
    const slacks = new Array<number>(columnCount + 1).fill(Infinity);
    const previousColumns = new Array<number>(columnCount).fill(rootColumn);
    const isVisited = new Array<boolean>(columnCount + 1).fill(false);
    let currentColumn = rootColumn;
    rowByColumn[rootColumn] = addedRow;

    // Extend the cheapest alternating path until it reaches an unassigned column.
    while (rowByColumn[currentColumn] !== UNASSIGNED) {
      const row = rowByColumn[currentColumn];
      let minSlack = Infinity;
      let nextColumn = UNASSIGNED;
      isVisited[currentColumn] = true;
      for (let column = 0; column < columnCount; column++) {
        if (isVisited[column]) {
          continue;
        }
        const reducedCost = costs[row][column] - rowPotentials[row] - columnPotentials[column];
        if (reducedCost < slacks[column]) {
          slacks[column] = reducedCost;
          previousColumns[column] = currentColumn;
        }
        if (slacks[column] < minSlack) {
          minSlack = slacks[column];
          nextColumn = column;
        }
      }
      if (nextColumn === UNASSIGNED) {
        throw new RangeError(`Row ${addedRow} has no available column with a finite cost`);
      }
      for (let column = 0; column <= columnCount; column++) {
        if (isVisited[column]) {
          rowPotentials[rowByColumn[column]] += minSlack;
          columnPotentials[column] -= minSlack;
        } else {
          slacks[column] -= minSlack;
        }
      }
      currentColumn = nextColumn;
    }

    // Move every row on the path to the next column of the path.
    while (currentColumn !== rootColumn) {
      rowByColumn[currentColumn] = rowByColumn[previousColumns[currentColumn]];
      currentColumn = previousColumns[currentColumn];
    }
  }
  return costs.map((_, row) => rowByColumn.indexOf(row));
}
