export function formatSet(items: (string | number)[]): string {
  return items.length === 0 ? '∅' : `{${items.join(', ')}}`;
}

export function formatSubset(names: string[], indices: number[]): string {
  return formatSet(indices.map((index) => names[index]));
}

export function formatNames(names: string[], indices: number[]): string {
  return indices.map((index) => names[index]).join(', ') || 'none';
}
