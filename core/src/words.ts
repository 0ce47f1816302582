/** "1 class", "2 classes". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function countClasses(count: number): string {
  return countOf(count, 'class', 'classes');
}

export function initialsOf(name: string): string {
  const words = name
    .trim()
    .replace(/^the\s+(?=\S+\s)/i, '')
    .split(/\s+/)
    .slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}
