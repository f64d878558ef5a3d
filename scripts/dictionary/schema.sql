CREATE TABLE parts_of_speech (id INTEGER PRIMARY KEY, name TEXT NOT NULL);

-- Synonyms and inflections share a row.
CREATE TABLE senses (
  id INTEGER PRIMARY KEY,
  part_of_speech_id INTEGER NOT NULL,
  meaning TEXT NOT NULL
);

-- The base word is the linked word with its last suffix_length letters replaced by base_suffix,
-- so one row serves "ponies", "cities" and every plural like them.
CREATE TABLE links (
  id INTEGER PRIMARY KEY,
  relation TEXT NOT NULL,
  suffix_length INTEGER NOT NULL,
  base_suffix TEXT NOT NULL
);

-- The senses are columns because a junction table would store every word again for each sense.
CREATE TABLE words (
  word TEXT PRIMARY KEY,
  sense_id_1 INTEGER,
  link_id_1 INTEGER,
  sense_id_2 INTEGER,
  link_id_2 INTEGER,
  sense_id_3 INTEGER,
  link_id_3 INTEGER
) WITHOUT ROWID;

CREATE INDEX two_letter_words ON words (length(word), word) WHERE length(word) = 2;

CREATE TABLE vulgar_words (word TEXT PRIMARY KEY) WITHOUT ROWID;

-- One row for each sense of a word. A word without a sense has one row whose meaning is NULL.
CREATE VIEW word_senses AS
SELECT
  word,
  CASE senses.id WHEN sense_id_1 THEN 1 WHEN sense_id_2 THEN 2 ELSE 3 END AS sense_number,
  parts_of_speech.name AS part_of_speech,
  meaning,
  relation,
  substr(word, 1, length(word) - suffix_length) || base_suffix AS base_word
FROM words
LEFT JOIN senses ON senses.id IN (sense_id_1, sense_id_2, sense_id_3)
LEFT JOIN parts_of_speech ON parts_of_speech.id = part_of_speech_id
LEFT JOIN links ON links.id =
  CASE senses.id WHEN sense_id_1 THEN link_id_1 WHEN sense_id_2 THEN link_id_2 ELSE link_id_3 END;
