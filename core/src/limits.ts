/** Every size limit, shared by the forms and the server. docs/api.md lists them for users. */
export const LIMITS = {
    nameLength: 100,
    textLength: 2000,
    passwordMinLength: 8,
    /** bcrypt ignores whatever follows the 72nd byte. */
    passwordBytes: 72,
    keyLength: 60,
    fields: 200,
    options: 500,
    steps: 50,
    branches: 50,
    peoplePerList: 1000,
    faultsPerList: 100,
    formulaLength: 1000,
    formulaNesting: 20,
    wholeDigits: 18,
    decimalDigits: 8,
    formulaWholeDigits: 36,
    defaultFiles: 5,
    files: 20,
    fileBytes: 20 * 1024 * 1024,
    fileNameLength: 255,
    signatureBytes: 1024 * 1024,
    signaturePixels: 4_000_000,
    bodyBytes: 2 * 1024 * 1024,
    pageSize: 20,
    maxPageSize: 100,
    /** Counting stops here, so that Home costs the same however much is stored. */
    count: 1000,
    seats: 10_000,
} as const;

export const DAY_MS = 24 * 60 * 60 * 1000;
