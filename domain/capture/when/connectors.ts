import { justBefore } from '../text/spans';
import { type Mention, namesDay, type Tie } from './mention';

const DUE = '(?:(?:is|are) )?due(?: date)?:?';
const DEADLINE = '(?:on or )?before|by|no later than';

const connector = (words: string) =>
  new RegExp(String.raw`(?:(?<![\w'-])(?:${DUE} ?)?(?:(?:${words}) )?(?:[@~] ?)?|@ ?)$`);

const BEFORE_DAY = connector(`${DEADLINE}|(?:starting |is )?on|until|till?|for|starting|at|over|during`);
const BEFORE_CLOCK = connector(
  `(?:${DEADLINE}|(?:starting |is )?at|until|till?|after|for)(?: around| about| approx)?|around`,
);
const DEADLINE_WORD = /\b(?:due|by|before|than)\b/;

// "Turn the heating on tomorrow": no one says "on tomorrow", so the word is the verb's.
const TAKES_NO_ON = /^(?:to|tm|2[dmn]|later|(?:with)?in |this (?:mor|aft|eve)|next (?:week|month)\b)/;
const TAKES_AT = /^(?:the |this |next )?(?:weekend|end |start |eo)/;
const VERB_WITH_BY = /\b(?:drop|stop|swing|come|pop|pass|go) $/;
// "Raise the font size by 2" gives an amount.
const CHANGES_AMOUNT =
  /\b(?:increase|decrease|reduce|raise|lower|cut|multiply|divide|extend|shorten|bump|shift|scale)\b/;

function connectorOf(text: string, mention: Mention): string {
  const before = justBefore(text, mention.start);
  const words = text.slice(mention.start, mention.end);
  const found = (namesDay(mention) ? BEFORE_DAY : BEFORE_CLOCK).exec(before)?.[0] ?? '';
  if (found === 'on ' && TAKES_NO_ON.test(words)) return '';
  if (namesDay(mention) && /(?:at|over|during) $/.test(found) && !TAKES_AT.test(words)) return '';
  if (found === 'by ' && VERB_WITH_BY.test(before.slice(0, -found.length))) return '';
  if (mention.instant && !found.includes('due')) return '';
  if (mention.isFigure && /^(?:~|for|due:? $)/.test(found)) return '';
  const mayBeAmount = mention.isFigure ? found === 'by ' : mention.mayBeLabel && mention.needs === 'support';
  return mayBeAmount && CHANGES_AMOUNT.test(text.slice(0, mention.start)) ? '' : found;
}

function tieOf(words: string): Tie {
  if (DEADLINE_WORD.test(words)) return 'deadline';
  return words.startsWith('for') ? 'loose' : 'firm';
}

/** Extends a mention over the words that tie it to the task, so that none is left dangling. */
export function withConnector(text: string, mention: Mention): Mention {
  if (mention.tie || (mention.period && !mention.day)) return mention;
  const words = connectorOf(text, mention);
  return words === '' ? mention : { ...mention, start: mention.start - words.length, tie: tieOf(words) };
}
