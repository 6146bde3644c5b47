import { InputError } from '../InputError';

const MAX_SOURCE_LENGTH = 200;

interface UnaryRole<Node> {
  precedence: number;
  build: (operand: Node) => Node;
}

export interface InfixRole<Node> {
  precedence: number;
  isRightAssociative?: boolean;
  build: (left: Node, right: Node) => Node;
}

interface GroupRole<Node> {
  closer: string;
  build?: (content: Node) => Node;
}

/** The roles that a token can take. A closing bracket has none; "-" has two. */
export interface TokenRoles<Node> {
  operand?: Node;
  prefix?: UnaryRole<Node>;
  postfix?: UnaryRole<Node>;
  infix?: InfixRole<Node>;
  group?: GroupRole<Node>;
}

export interface Token<Node> extends TokenRoles<Node> {
  text: string;
  /** Offset of the token in the source. */
  start: number;
}

interface Grammar<Node> {
  tokenize: (source: string) => Token<Node>[];
  /** The operator between two adjacent operands, as in "2x". */
  implied?: InfixRole<Node>;
}

const CONTEXT_LENGTH = 16;

export function startsOperand<Node>(token: Token<Node>): boolean {
  const isPrefixOnly = token.prefix !== undefined && token.infix === undefined;
  return token.operand !== undefined || token.group !== undefined || isPrefixOnly;
}

class PrecedenceParser<Node> {
  private index = 0;

  constructor(
    private readonly source: string,
    private readonly tokens: Token<Node>[],
    private readonly implied?: InfixRole<Node>,
  ) {}

  parseSource(): Node {
    const tree = this.parseOperators(0, null);
    const extraToken = this.peekToken();
    if (extraToken) {
      throw this.createError(`Unexpected "${extraToken.text}"`);
    }
    return tree;
  }

  private peekToken(): Token<Node> | undefined {
    return this.tokens[this.index];
  }

  private createError(cause: string): InputError {
    const parsedText = this.source.slice(0, this.peekToken()?.start).trim();
    if (parsedText === '') {
      return new InputError(`${cause} at the start`);
    }
    const ellipsis = parsedText.length > CONTEXT_LENGTH ? '…' : '';
    return new InputError(`${cause} after "${ellipsis}${parsedText.slice(-CONTEXT_LENGTH)}"`);
  }

  private parseOperators(minPrecedence: number, closer: string | null): Node {
    let left = this.parseOperand(closer);
    for (let token = this.peekToken(); token && token.text !== closer; token = this.peekToken()) {
      if (token.postfix && token.postfix.precedence >= minPrecedence) {
        this.index += 1;
        left = token.postfix.build(left);
        continue;
      }
      const operator = token.infix ?? this.getImpliedOperator(token);
      if (!operator || operator.precedence < minPrecedence) {
        break;
      }
      if (token.infix) {
        this.index += 1;
      }
      const rightPrecedence = operator.precedence + (operator.isRightAssociative ? 0 : 1);
      left = operator.build(left, this.parseOperators(rightPrecedence, closer));
    }
    return left;
  }

  private getImpliedOperator(token: Token<Node>): InfixRole<Node> | null {
    if (!startsOperand(token)) {
      return null;
    }
    if (!this.implied) {
      throw this.createError('Missing an operator');
    }
    return this.implied;
  }

  private parseOperand(closer: string | null): Node {
    const token = this.peekToken();
    if (token?.operand !== undefined) {
      this.index += 1;
      return token.operand;
    }
    if (token?.prefix) {
      this.index += 1;
      return token.prefix.build(this.parseOperators(token.prefix.precedence, closer));
    }
    if (token?.group) {
      this.index += 1;
      return this.parseGroup(token.group);
    }
    throw this.createError('Missing a value');
  }

  private parseGroup({ closer, build }: GroupRole<Node>): Node {
    const content = this.parseOperators(0, closer);
    if (this.peekToken()?.text !== closer) {
      throw this.createError(`Missing "${closer}"`);
    }
    this.index += 1;
    return build ? build(content) : content;
  }
}

/** Parses arithmetic, logic and set expressions. Throws an InputError for invalid `source`. */
export function parseByPrecedence<Node>(source: string, grammar: Grammar<Node>): Node {
  if (source.length > MAX_SOURCE_LENGTH) {
    throw new InputError(
      `Too long: ${source.length} characters, and the limit is ${MAX_SOURCE_LENGTH}`,
    );
  }
  if (source.trim() === '') {
    throw new InputError('Nothing entered yet');
  }
  return new PrecedenceParser(source, grammar.tokenize(source), grammar.implied).parseSource();
}
