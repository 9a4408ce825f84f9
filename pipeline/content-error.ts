export interface SourceLocation {
  filePath: string;
  lineNumber?: number;
}

/** An error in the pipeline's input. Commands print its message without a stack trace. */
export class ContentError extends Error {
  constructor(description: string, { filePath, lineNumber }: SourceLocation) {
    super(`${description} in ${filePath}${lineNumber === undefined ? '' : `:${lineNumber}`}`);
  }
}
