export interface CrashReportService {
  reportError(error: unknown): void;
}
