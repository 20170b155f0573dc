import { readFileSync } from 'node:fs';
import path from 'node:path';

type Messages = { [key: string]: string | Messages };

const LOCALES_DIRECTORY = path.join(__dirname, '../../../src/i18n/locales');

function flattenMessages(messages: Messages, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function toPatternSource(text: string): string {
  return text
    .split(/{{.*?}}/)
    .map((part) => part.replace(/[.*+?^$()[\]{}|\\]/g, '\\$&'))
    .join('.+');
}

/** Matches the message `namespace:key` in any plural form, with any values, and with the detail that a label adds. */
export function getMessagePattern(language: string, qualifiedKey: string): RegExp {
  const [namespace, key] = qualifiedKey.split(':');
  const messages = JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, `${namespace}.json`), 'utf8'));
  const forms = flattenMessages(messages).filter(([name]) => name === key || name.startsWith(`${key}_`));
  if (forms.length === 0) {
    throw new Error(`language=${language} has no message ${qualifiedKey}.`);
  }
  return new RegExp(`^(${forms.map(([, text]) => toPatternSource(text)).join('|')})([,،] .+)?$`);
}
