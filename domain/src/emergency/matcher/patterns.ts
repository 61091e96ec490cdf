import {listIndexes, type Concept, type Span} from './concept';
import {BODY_PART} from './data/body';
import {COMPLAINT} from './data/qualifiers';
import type {ParsedText} from './parseText';

/** A concept, which matches wherever it is not denied, or a combination of patterns. */
export type Pattern = Concept | ((text: ParsedText) => Span[]);

const NEAR_TOKEN_COUNT = 7;

/** A negator inside a phrase ("no reason to live") is part of its meaning and does not deny it. */
function isNegated(text: ParsedText, span: Span): boolean {
  return listIndexes(span).some(index => {
    const negator = text.negations.get(index);
    return (
      negator !== undefined &&
      (negator === index || negator < span.start || negator > span.end)
    );
  });
}

/** Returns the number of tokens between two spans; it is negative if they overlap. */
function getGap(first: Span, second: Span): number {
  return (
    Math.max(first.start, second.start) - Math.min(first.end, second.end) - 1
  );
}

function isNear(
  text: ParsedText,
  first: Span,
  second: Span,
  maxGap = NEAR_TOKEN_COUNT,
): boolean {
  return (
    text.clauseIndexes[first.start] === text.clauseIndexes[second.start] &&
    getGap(first, second) <= maxGap
  );
}

function mergeSpans(first: Span, second: Span): Span {
  return {
    start: Math.min(first.start, second.start),
    end: Math.max(first.end, second.end),
  };
}

export function findMatches(pattern: Pattern, text: ParsedText): Span[] {
  return typeof pattern === 'function'
    ? pattern(text)
    : text.findSpans(pattern).filter(span => !isNegated(text, span));
}

export function matchAny(...patterns: Pattern[]): Pattern {
  return text => patterns.flatMap(pattern => findMatches(pattern, text));
}

function isDeniedComplaint(text: ParsedText, span: Span): boolean {
  const hasLeadingNegator =
    (text.negations.get(span.start) ?? Infinity) < span.start;
  return (
    (hasLeadingNegator &&
      text.findSpans(COMPLAINT).some(noun => noun.start === span.end + 1)) ||
    text
      .findSpans(COMPLAINT)
      .some(noun => getGap(noun, span) <= 2 && isNegated(text, noun))
  );
}

/** Matches where the negation is the danger: "not breathing", but not "no breathing problem". */
export function matchNegated(concept: Concept): Pattern {
  return text =>
    text
      .findSpans(concept)
      .filter(span => isNegated(text, span) && !isDeniedComplaint(text, span));
}

/** Matches two patterns in one clause, in either order, at most `maxGap` tokens apart. */
export function matchNear(
  first: Pattern,
  second: Pattern,
  maxGap?: number,
): Pattern {
  return text => {
    const firstSpans = findMatches(first, text);
    const secondSpans = firstSpans.length > 0 ? findMatches(second, text) : [];
    return firstSpans.flatMap(firstSpan =>
      secondSpans
        .filter(secondSpan => isNear(text, firstSpan, secondSpan, maxGap))
        .map(secondSpan => mergeSpans(firstSpan, secondSpan)),
    );
  };
}

/**
 * Like `matchNear`, but a symptom belongs to the closest body part and to those listed with it:
 * "chest and back pain" is in the chest, and "mole on the chest and also some knee pain" is not.
 */
export function matchInBodyPart(part: Pattern, symptom: Pattern): Pattern {
  return text => {
    const symptomSpans = findMatches(symptom, text);
    return findMatches(part, text).flatMap(partSpan =>
      symptomSpans
        .filter(symptomSpan => isNear(text, partSpan, symptomSpan))
        .filter(symptomSpan => {
          const maxGap = getGap(partSpan, symptomSpan) - 1;
          return !text
            .findSpans(BODY_PART)
            .some(
              other =>
                isNear(text, other, symptomSpan, maxGap) &&
                getGap(other, partSpan) > 2,
            );
        })
        .map(symptomSpan => mergeSpans(partSpan, symptomSpan)),
    );
  };
}

function filterByContext(
  pattern: Pattern,
  context: Pattern,
  predicate: (span: Span, contextSpans: Span[], text: ParsedText) => boolean,
): Pattern {
  return text => {
    const spans = findMatches(pattern, text);
    const contextSpans = spans.length > 0 ? findMatches(context, text) : [];
    return spans.filter(span => predicate(span, contextSpans, text));
  };
}

/** Matches `pattern` if `context` occurs anywhere in the text. */
export function requireContext(context: Pattern, pattern: Pattern): Pattern {
  return filterByContext(pattern, context, (_span, spans) => spans.length > 0);
}

/** Matches `pattern` if `context` occurs nowhere in the text. */
export function excludeContext(context: Pattern, pattern: Pattern): Pattern {
  return filterByContext(
    pattern,
    context,
    (_span, spans) => spans.length === 0,
  );
}

/** Matches `pattern` where `context` is not within `maxGap` tokens in the same clause. */
export function excludeNear(
  context: Pattern,
  pattern: Pattern,
  maxGap?: number,
): Pattern {
  return filterByContext(
    pattern,
    context,
    (span, spans, text) =>
      !spans.some(other => isNear(text, span, other, maxGap)),
  );
}
