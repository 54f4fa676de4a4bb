import type { Finding } from '../believe';
import { isComplete, type Surroundings } from '../text/surroundings';
import { DETERMINERS, NUMBERED_THINGS, TASK_VERBS, TOPIC_WORDS, UNITS } from '../text/vocabulary';
import { type Mention, namesDay } from './mention';

/** Mentions that stand side by side, and are believed or doubted together: "Friday evening at 7". */
export interface Phrase extends Finding {
  mentions: Mention[];
}

const ADJOINING = /^(?:\.?,? ?| ?[-—] )$/;
const ALTERNATIVE = /^ (?:or|and|to|-|through|thru) $/;
// What follows "work on" is the work, even when it starts with a day: "work on Friday slides".
const TAKES_ON = /^(?:work|working|focus|comment|comments|feedback|report|notes|based|decide|check)$/;
const STRANDED = /^(?:at|with|by|like)$/;

const isPeriodOnly = (mention: Mention) => mention.period !== undefined && !mention.day;
const isTied = ({ tie }: Mention) => tie === 'firm' || tie === 'deadline';

function joins(text: string, group: readonly Mention[], mention: Mention): boolean {
  const last = group[group.length - 1];
  if (!last || last.instant || mention.instant) return false;
  const gap = text.slice(last.end, mention.start);
  if (!ADJOINING.test(gap)) return false;
  if (isPeriodOnly(mention)) {
    // "at 7 in the morning" and "Friday morning", but not "7 night".
    const follows = namesDay(last) ? gap === ' ' : mention.tie !== undefined;
    return follows && !group.some(({ period }) => period);
  }
  return !group.some(namesDay(mention) ? namesDay : ({ clock }) => clock);
}

/** Whether a mention can only continue a phrase, as the 7 of "tomorrow 7" or the "night" of "Friday night". */
const cannotBegin = (mention: Mention) =>
  !mention.tie &&
  (mention.isFigure === true ||
    isPeriodOnly(mention) ||
    (mention.isUnusable === true && mention.mayDescribe === true));

function groupAdjoining(text: string, mentions: readonly Mention[]): Mention[][] {
  const groups: Mention[][] = [];
  for (const mention of mentions) {
    const group = groups[groups.length - 1];
    if (group && joins(text, group, mention)) group.push(mention);
    else if (!cannotBegin(mention)) groups.push([mention]);
  }
  return groups;
}

function hasWhatItNeeds(mentions: readonly Mention[]): boolean {
  const hasDay = mentions.some(namesDay);
  const hasClock = mentions.some(({ clock }) => clock);
  const hasSureMention = mentions.some((mention) => !mention.needs || isTied(mention));
  return mentions.every((mention) => {
    if (mention.isUnusable) return false;
    if (isPeriodOnly(mention)) return hasDay || hasClock;
    if (mention.needs === 'day') return hasDay;
    return !mention.needs || hasSureMention;
  });
}

function fits(
  text: string,
  mentions: readonly Mention[],
  first: Mention,
  last: Mention,
  around: Surroundings,
): boolean {
  const { previous, next, endsPhrase } = around;
  const isPlain = mentions.some(({ holds }) => holds === 'anywhere');
  if (/\d/.test(text.charAt(last.end - 1)) && (UNITS.has(next) || next === 'of')) return false;
  if (last.mayDescribe && !isComplete(around)) return false;
  if (last.isFigure && !last.tie && !endsPhrase) return false;
  if (first.tie === 'loose') return endsPhrase;
  if (first.tie) return endsPhrase || !(text.startsWith('on ', first.start) && TAKES_ON.test(previous));
  if (DETERMINERS.has(previous) && !(isPlain && endsPhrase)) return false;
  if (TOPIC_WORDS.has(previous) || (STRANDED.test(previous) && !isPlain && previous !== 'by')) return false;
  if (first.mayBeLabel && NUMBERED_THINGS.has(previous)) return false;
  if (isPlain || around.atStart || endsPhrase) return true;
  // Between a verb and its object it describes the object: "Book 6am flight".
  if (around.isSecondWord && TASK_VERBS.has(previous)) return false;
  const hasDayAndClock = mentions.some(namesDay) && mentions.some(({ clock }) => clock);
  return (
    hasDayAndClock || (mentions.some(({ holds }) => holds) && (isComplete(around) || around.isSecondWord))
  );
}

function toPhrase(text: string, mentions: Mention[]): Phrase[] {
  const first = mentions[0];
  const last = mentions[mentions.length - 1];
  if (!first || !last || !hasWhatItNeeds(mentions)) return [];
  return [
    {
      start: first.start,
      end: last.end,
      mentions,
      fits: (around) => fits(text, mentions, first, last, around),
    },
  ];
}

/** "today or tomorrow" and "Jan 20 to Jan 22" name no one day. */
function offersChoice(text: string, left: Mention | undefined, right: Mention | undefined): boolean {
  if (!left || !right || namesDay(left) !== namesDay(right) || right.needs) return false;
  return ALTERNATIVE.test(text.slice(left.end, right.start));
}

export function findPhrases(text: string, mentions: readonly Mention[]): Phrase[] {
  const groups = groupAdjoining(text, mentions);
  const choiceAfter = (index: number) =>
    offersChoice(text, groups[index]?.slice(-1)[0], groups[index + 1]?.[0]);
  return groups.flatMap((group, index) => {
    if (choiceAfter(index) || choiceAfter(index - 1)) return [];
    // In "tomorrow at 3 shops" the day still holds without its doubtful tail.
    const hasDoubtfulTail = group[group.length - 1]?.mayDescribe;
    return [...toPhrase(text, group), ...(hasDoubtfulTail ? toPhrase(text, group.slice(0, -1)) : [])];
  });
}
