/**
 * The schema history of records.db. A released script never changes; append a new one.
 * Columns have the names of the record fields, so rows need no renaming. Booleans are stored as 0
 * or 1, and arrays as JSON text.
 */
export const recordsMigrations: readonly string[] = [
  `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE history (
    id TEXT PRIMARY KEY,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    openedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE journal (
    id TEXT PRIMARY KEY,
    day INTEGER NOT NULL,
    date TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    favourite INTEGER NOT NULL,
    completedAt TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX journal_by_day ON journal (day);
  CREATE INDEX journal_by_time ON journal (updatedAt);

  CREATE TABLE highlights (
    id TEXT PRIMARY KEY,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verseStart INTEGER NOT NULL,
    verseEnd INTEGER NOT NULL,
    color TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX highlights_by_range ON highlights (book, chapter, verseStart, verseEnd);
  CREATE INDEX highlights_by_time ON highlights (updatedAt);

  CREATE TABLE favorites (
    id TEXT PRIMARY KEY,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verseStart INTEGER NOT NULL,
    verseEnd INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    memory INTEGER NOT NULL,
    memoryBox INTEGER NOT NULL,
    nextReview TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX favorites_by_range ON favorites (book, chapter, verseStart, verseEnd);
  CREATE INDEX favorites_by_time ON favorites (createdAt);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verseStart INTEGER NOT NULL,
    verseEnd INTEGER NOT NULL,
    text TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX notes_by_range ON notes (book, chapter, verseStart, verseEnd);
  CREATE INDEX notes_by_time ON notes (updatedAt);

  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    templateId TEXT,
    segments TEXT NOT NULL,
    startDate TEXT NOT NULL,
    days INTEGER NOT NULL,
    reminderTime TEXT,
    status TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE planDays (
    planId TEXT NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    scheduledDate TEXT NOT NULL,
    passages TEXT NOT NULL,
    readFlags TEXT NOT NULL,
    completedAt TEXT,
    PRIMARY KEY (planId, "index")
  ) STRICT;

  CREATE TABLE prayers (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    detail TEXT NOT NULL,
    status TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    answeredAt TEXT
  ) STRICT;

  CREATE TABLE downloads (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    book INTEGER,
    chapter INTEGER,
    state TEXT NOT NULL,
    progress REAL NOT NULL,
    localPath TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    error TEXT
  ) STRICT;
  `,
];
