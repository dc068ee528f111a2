// Long text is the last column of its table, so that reading the other columns touches no overflow page.
export const INITIAL_SCHEMA_STATEMENTS: readonly string[] = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    appearance TEXT NOT NULL DEFAULT 'system',
    autoLockSec INTEGER NOT NULL DEFAULT 60,
    disclaimerAccepted INTEGER NOT NULL DEFAULT 0,
    currencyCode TEXT NOT NULL,
    calendarSync INTEGER NOT NULL DEFAULT 0,
    calendarId TEXT,
    calendarTitleStyle TEXT NOT NULL DEFAULT 'name',
    aiProvider TEXT,
    aiBaseUrl TEXT NOT NULL DEFAULT '',
    aiModel TEXT NOT NULL DEFAULT '',
    practitionerName TEXT NOT NULL DEFAULT '',
    practitionerTitle TEXT NOT NULL DEFAULT '',
    practitionerRegistration TEXT NOT NULL DEFAULT '',
    practitionerAddress TEXT NOT NULL DEFAULT '',
    practitionerContact TEXT NOT NULL DEFAULT '',
    lastBackupAt INTEGER,
    firstChangeSinceBackupAt INTEGER,
    backupReminderDismissedAt INTEGER
  )`,

  `CREATE TABLE patients (
    id TEXT PRIMARY KEY NOT NULL,
    fullName TEXT NOT NULL,
    preferredName TEXT,
    birthDate TEXT,
    phone TEXT,
    email TEXT,
    emergencyContact TEXT,
    feeCents INTEGER CHECK (feeCents >= 0),
    startDate TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    notes TEXT NOT NULL
  )`,

  `CREATE TABLE session_series (
    id TEXT PRIMARY KEY NOT NULL,
    patientId TEXT NOT NULL REFERENCES patients ON DELETE CASCADE,
    intervalWeeks INTEGER NOT NULL CHECK (intervalWeeks IN (1, 2, 4))
  )`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    patientId TEXT NOT NULL REFERENCES patients ON DELETE CASCADE,
    seriesId TEXT REFERENCES session_series ON DELETE SET NULL,
    startsAt INTEGER NOT NULL,
    durationMin INTEGER NOT NULL CHECK (durationMin BETWEEN 10 AND 240),
    status TEXT NOT NULL CHECK (status IN ('scheduled', 'done', 'missed', 'cancelled')),
    feeCents INTEGER CHECK (feeCents >= 0),
    isPaid INTEGER NOT NULL,
    isCalendarEnabled INTEGER NOT NULL,
    calendarEventId TEXT,
    calendarEventState TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    tags TEXT NOT NULL,
    notes TEXT NOT NULL
  )`,
  `CREATE INDEX sessions_by_start ON sessions (startsAt)`,
  `CREATE INDEX sessions_by_patient ON sessions (patientId, startsAt)`,
  `CREATE INDEX sessions_by_patient_status ON sessions (patientId, status, startsAt)`,
  `CREATE INDEX sessions_by_series ON sessions (seriesId, startsAt) WHERE seriesId IS NOT NULL`,
  `CREATE INDEX sessions_scheduled ON sessions (startsAt) WHERE status = 'scheduled'`,
  `CREATE INDEX sessions_without_notes ON sessions (patientId, id) WHERE status = 'done' AND notes = ''`,
  `CREATE INDEX sessions_unpaid ON sessions (patientId, startsAt, status, feeCents, isPaid) WHERE feeCents > 0 AND isPaid = 0`,
  `CREATE INDEX sessions_with_event ON sessions (startsAt) WHERE calendarEventId IS NOT NULL`,
  `CREATE INDEX sessions_by_event ON sessions (calendarEventId) WHERE calendarEventId IS NOT NULL`,
  // Lets calendar sync find an edited session of any date without reading the whole history.
  `CREATE INDEX sessions_with_stale_event ON sessions (startsAt) WHERE calendarEventState IS NOT NULL AND (
    calendarEventId IS NULL OR status = 'cancelled' OR isCalendarEnabled = 0
    OR patientId != json_extract(calendarEventState, '$.patientId')
    OR startsAt != json_extract(calendarEventState, '$.startsAt')
    OR durationMin != json_extract(calendarEventState, '$.durationMin')
  )`,

  `CREATE TABLE orphaned_calendar_events (calendarEventId TEXT PRIMARY KEY NOT NULL)`,

  `CREATE TABLE clinical_records (
    id TEXT PRIMARY KEY NOT NULL,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    template TEXT NOT NULL CHECK (template IN ('SOAP', 'DAP', 'BIRP', 'FREE')),
    model TEXT,
    generatedAt INTEGER NOT NULL,
    editedAt INTEGER,
    sections TEXT NOT NULL,
    sourceText TEXT NOT NULL
  )`,
  `CREATE INDEX clinical_records_by_session ON clinical_records (sessionId, generatedAt)`,

  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    patientId TEXT REFERENCES patients ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    pageCount INTEGER NOT NULL,
    byteCount INTEGER NOT NULL,
    contentHash TEXT NOT NULL,
    documentDate TEXT NOT NULL,
    importedAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    previewText TEXT NOT NULL
  )`,
  `CREATE INDEX documents_by_patient ON documents (patientId, documentDate)`,
  `CREATE INDEX documents_by_date ON documents (documentDate, importedAt)`,
  `CREATE INDEX documents_by_hash ON documents (contentHash)`,
  `CREATE TABLE document_pages (
    documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (documentId, pageIndex)
  )`,
  `CREATE TABLE document_files (
    documentId TEXT PRIMARY KEY NOT NULL REFERENCES documents ON DELETE CASCADE,
    bytes BLOB NOT NULL
  )`,

  `CREATE TABLE export_logs (
    id TEXT PRIMARY KEY NOT NULL,
    patientId TEXT NOT NULL REFERENCES patients ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('record', 'progress', 'statement')),
    rangeStart TEXT NOT NULL,
    rangeEnd TEXT NOT NULL,
    purpose TEXT NOT NULL,
    recipient TEXT NOT NULL,
    fileName TEXT NOT NULL,
    pageCount INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE INDEX export_logs_by_patient ON export_logs (patientId, createdAt)`,
  `CREATE TABLE export_files (
    exportLogId TEXT PRIMARY KEY NOT NULL REFERENCES export_logs ON DELETE CASCADE,
    bytes BLOB NOT NULL
  )`,

  `CREATE TABLE scores (
    id TEXT PRIMARY KEY NOT NULL,
    patientId TEXT NOT NULL REFERENCES patients ON DELETE CASCADE,
    scale TEXT NOT NULL CHECK (scale IN ('PHQ-9', 'GAD-7')),
    total INTEGER NOT NULL CHECK (total >= 0),
    scoreDate TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE INDEX scores_by_patient ON scores (patientId, scale, scoreDate)`,

  `CREATE TABLE drafts (
    subjectId TEXT NOT NULL,
    formName TEXT NOT NULL,
    patientId TEXT REFERENCES patients ON DELETE CASCADE,
    updatedAt INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (subjectId, formName)
  )`,

  `CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    patientId TEXT REFERENCES patients ON DELETE CASCADE,
    sourceType TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    pageIndex INTEGER,
    signature BLOB NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE INDEX search_entries_by_patient ON search_entries (patientId, signature)`,
  `CREATE INDEX search_entries_by_source ON search_entries (sourceId, pageIndex)`,

  // Drafts and search entries point at rows of several tables, which a foreign key cannot express.
  ...['patients', 'sessions', 'clinical_records', 'documents'].map(
    (tableName) => `CREATE TRIGGER ${tableName}_after_delete AFTER DELETE ON ${tableName} BEGIN
      DELETE FROM drafts WHERE subjectId = old.id;
      DELETE FROM search_entries WHERE sourceId = old.id;
    END`,
  ),
  ...['sessions', 'documents'].map(
    (tableName) => `CREATE TRIGGER ${tableName}_after_move AFTER UPDATE OF patientId ON ${tableName}
    WHEN new.patientId IS NOT old.patientId BEGIN
      UPDATE drafts SET patientId = new.patientId WHERE subjectId = new.id;
      UPDATE search_entries SET patientId = new.patientId WHERE sourceId = new.id;
    END`,
  ),
  `CREATE TRIGGER sessions_after_move_records AFTER UPDATE OF patientId ON sessions
  WHEN new.patientId IS NOT old.patientId BEGIN
    UPDATE drafts SET patientId = new.patientId
      WHERE subjectId IN (SELECT id FROM clinical_records WHERE sessionId = new.id);
    UPDATE search_entries SET patientId = new.patientId
      WHERE sourceId IN (SELECT id FROM clinical_records WHERE sessionId = new.id);
  END`,
  // Keeps the event id until the calendar confirms the removal, also for a cascade from patients.
  `CREATE TRIGGER sessions_after_delete_event AFTER DELETE ON sessions
  WHEN old.calendarEventId IS NOT NULL BEGIN
    INSERT OR IGNORE INTO orphaned_calendar_events VALUES (old.calendarEventId);
  END`,
];
