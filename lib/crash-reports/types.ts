export interface Reporter {
  record(error: Error): void;
  identify(userId: string): void;
}
