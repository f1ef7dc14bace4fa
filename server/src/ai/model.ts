export interface ModelTurn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  messages: ModelTurn[];
  maxTokens: number;
  signal?: AbortSignal;
}

/** A language model, whoever runs it. */
export interface LanguageModel {
  complete(request: ModelRequest): Promise<string>;
}
