export type SentenceKey = string;
