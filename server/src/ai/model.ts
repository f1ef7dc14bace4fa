export interface ModelTurn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  messages: ModelTurn[];
  maxTokens: number;
  /** The JSON Schema that the reply should fit. Servers may ignore it, so validate the reply. */
  format?: { name: string; schema: Record<string, unknown> };
  /** Asks the model that checks the writer's work, where settings name a separate one. */
  asSolver?: boolean;
  /** Aborting makes the call throw the signal's reason. */
  signal?: AbortSignal;
}

export interface TokenUsage {
  inputTokens: number;
  outputTokens: number;
}

export const NO_TOKENS: TokenUsage = { inputTokens: 0, outputTokens: 0 };

export interface Completion {
  /** Without the model's reasoning. */
  text: string;
  model: string;
  usage: TokenUsage;
}

/** A language model, whoever runs it. Anything but a whole answer throws a `ModelFailure`. */
export interface LanguageModel {
  complete(request: ModelRequest): Promise<Completion>;
  /** Yields the answer as it comes. It can still throw after some text, which is then not to be kept. */
  stream(request: ModelRequest): AsyncGenerator<string, Completion>;
}

type FailureKind =
  /** No connection, or the server is busy or broken. */
  | 'unreachable'
  /** The key, the address or the model's name is wrong. */
  | 'denied'
  | 'timed_out'
  /** The server or the model turned down this one request. */
  | 'refused'
  | 'cut_off'
  | 'unreadable';

/** Its message is for the operator, never for a learner. */
export class ModelFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** Whatever did arrive. */
    readonly partial?: Completion,
  ) {
    super(message);
  }

  /** True when any other request would have failed too. */
  get isOutage(): boolean {
    return this.kind === 'unreachable' || this.kind === 'denied' || this.kind === 'timed_out';
  }
}
