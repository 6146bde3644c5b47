import { formatFormula, formatSetExpression } from '@/math/logic/formatFormula';
import { parseProposition } from '@/math/logic/parseProposition';
import { parseSentence } from '@/math/logic/parseSentence';
import { parseSetExpression } from '@/math/logic/parseSetExpression';

function listCases(sourcesByReading) {
  return Object.entries(sourcesByReading).flatMap(([reading, sources]) =>
    sources.map((source) => [source, reading]),
  );
}

describe('parseProposition', () => {
  test.each(
    listCases({
      '¬p': ['~p', '!p', "p'", 'p’', '-p', 'NOT P', '\\neg p', '\\overline{p}'],
      'p ∧ q': ['p&q', 'p && q', 'p^q', 'p/\\q', 'p.q', 'pq', 'p and q', 'p\\land q'],
      'p ∨ q': ['p|q', 'p || q', 'p+q', 'p v q', 'p V q', 'p\\/q', 'p or q'],
      'p ⊕ q': ['p xor q', 'p != q', 'p\\oplus q'],
      'p → q': ['p->q', 'p => q', 'p ⇒ q', 'p implies q', '$\\left(p\\Rightarrow q\\right)$'],
      'p ↔ q': ['p<->q', 'p <=> q', 'p iff q', 'p ≡ q', 'p\\leftrightarrow q'],
      '¬(p ∧ q)': ['p nand q', "[pq]'"],
      't ∨ T': ['t or T', 't + 1', 't | true'],
      'v ∨ v': ['v v v'],
      '(¬p ∧ q) ∨ r': ['~p & q | r'],
      'p → (q → r)': ['p -> q -> r'],
      '((p ∨ q) → r) ↔ s': ['p | q -> r <-> s'],
      '(p → q) ∧ p': ['p -> q, p'],
    }),
  )('reads %s as %s', (source, expected) => {
    expect(formatFormula(parseProposition(source))).toBe(expected);
  });

  test.each([
    ['p ∧', 'Missing a value after "p ∧"'],
    ['(p ∨ q', 'Missing ")"'],
    ['p # q', 'Unknown symbol "#" at character 3'],
    ['if p then q', 'as p → q'],
  ])('refuses %s', (source, message) => {
    expect(() => parseProposition(source)).toThrow(message);
  });
});

describe('parseSetExpression', () => {
  test.each(
    listCases({
      'A ∪ B': ['A U B', 'aub', 'A|B', 'A+B', 'A or B', 'A union B', 'A\\cup B'],
      'A ∩ B': ['A n B', 'A&B', 'AB', 'A and B', 'A\\cap B'],
      'A − B': ['A-B', 'A\\B', 'A \\ B', 'A\\setminus B'],
      'A Δ B': ['A △ B', 'A xor B', 'A⊕B'],
      'A′': ["A'", 'A^c', 'Aᶜ', '~A', '!A', 'not A'],
      'U − (A ∪ U)': ['U - (A U U)'],
      'A ∪ ∅': ['A U {}'],
      'A ∪ (B ∩ C)': ['A ∪ B ∩ C'],
      '(A − B) − C': ['A - B - C'],
    }),
  )('reads %s as %s', (source, expected) => {
    expect(formatSetExpression(parseSetExpression(source))).toBe(expected);
  });

  test('refuses a fourth set', () => {
    expect(() => parseSetExpression('A ∪ D')).toThrow('named A, B and C');
  });
});

describe('parseSentence', () => {
  test.each(
    listCases({
      '∀x ∃y P(x,y)': [
        'forall x exists y P(x, y)',
        'Ax Ey p(x,y)',
        '\\forall x\\,\\exists y\\,P(x,y)',
      ],
      '∀x (Q(x) → R(x))': ['∀x. Q(x) -> R(x)', '∀x[Q(x) => R(x)]'],
      '∀x Q(x) → ∃x A(x)': ['∀xQ(x)→∃xA(x)'],
      '∃x ∃y (x ≠ y)': ['∃x∃y x != y'],
    }),
  )('reads %s as %s', (source, expected) => {
    expect(formatFormula(parseSentence(source))).toBe(expected);
  });

  test.each([
    ['∀x Q(x) → R(x)', 'No quantifier covers x'],
    ['∀x ∃x Q(x)', 'x is quantified twice'],
    ['∀ Q(x)', 'Follow each quantifier'],
  ])('refuses %s', (source, message) => {
    expect(() => parseSentence(source)).toThrow(message);
  });
});
