import fc from 'fast-check';
import { solveAssignment } from './assignment';

const costsArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 0, max: 2 }))
  .chain(([rowCount, extraColumnCount]) => {
    const columnCount = rowCount + extraColumnCount;
    const row = fc.array(fc.nat(20), { minLength: columnCount, maxLength: columnCount });
    return fc.array(row, { minLength: rowCount, maxLength: rowCount });
  });

function findMinCostExhaustively(costs: number[][], usedColumns: number[] = []): number {
  const row = costs[usedColumns.length];
  if (!row) {
    return 0;
  }
  const totals = row.map((cost, column) =>
    usedColumns.includes(column)
      ? Infinity
      : cost + findMinCostExhaustively(costs, [...usedColumns, column]),
  );
  return Math.min(...totals);
}

test('gives a row its second choice when that lowers the total cost', () => {
  expect(
    solveAssignment([
      [1, 2],
      [2, 9],
    ]),
  ).toEqual([1, 0]);
});

test('reaches the total cost of an exhaustive search', () => {
  fc.assert(
    fc.property(costsArbitrary, costs => {
      const total = solveAssignment(costs).reduce(
        (sum, column, row) => sum + costs[row][column],
        0,
      );

      expect(total).toBe(findMinCostExhaustively(costs));
    }),
  );
});

test('assigns no column twice', () => {
  fc.assert(
    fc.property(costsArbitrary, costs => {
      expect(new Set(solveAssignment(costs)).size).toBe(costs.length);
    }),
  );
});

test('returns no columns for no rows', () => {
  expect(solveAssignment([])).toEqual([]);
});

test('rejects more rows than columns', () => {
  expect(() => solveAssignment([[1], [2]])).toThrow('rowCount 2 exceeds columnCount 1');
});
