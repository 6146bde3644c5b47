function listCells(costs) {
  return costs.flatMap((rowCosts, row) => rowCosts.map((cost, column) => ({ row, column, cost })));
}

/** Ships as much as possible through each of `cells` in order, and returns the total cost. */
function computeGreedyCost(cells, supply, demand) {
  const remainingSupply = [...supply];
  const remainingDemand = [...demand];
  let totalCost = 0;
  for (const { row, column, cost } of cells) {
    const quantity = Math.min(remainingSupply[row], remainingDemand[column]);
    remainingSupply[row] -= quantity;
    remainingDemand[column] -= quantity;
    totalCost += quantity * cost;
  }
  return totalCost;
}

/** The north-west corner rule is the greedy allocation in row-major order. */
export function computeNorthWestCornerCost(costs, supply, demand) {
  return computeGreedyCost(listCells(costs), supply, demand);
}

export function computeLeastCostMethodCost(costs, supply, demand) {
  const cells = listCells(costs).sort((first, second) => first.cost - second.cost);
  return computeGreedyCost(cells, supply, demand);
}
