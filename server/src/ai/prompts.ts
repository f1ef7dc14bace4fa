/** Stored with each question. Raise it whenever a prompt, brief or schema changes. */
export const PROMPT_VERSION = '1';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

const writeIn = (language: string) =>
  `Write in ${languageNames.of(language)}, in plain text without Markdown or line breaks.`;

const DISTRACTOR_ADVICE = `\
- Each of the three distractors is a mistake that a half-prepared candidate would really make, and is clearly wrong to an expert.
- All four choices have the same grammatical form, detail and tone. Never let length, hedging, absolute words or an echo of the stem point to the answer.
- Choices are shuffled. Never label them, never use "all of the above", "none of the above" or "both", and never refer to a choice by letter or position.
- Give each distractor a whyWrong: one sentence that names the misunderstanding.`;

/** Calls that run side by side cannot see each other's stems, so each gets a nudge of its own. */
export const ANGLES = [
  'purpose',
  'telling two things apart',
  'cause and effect',
  'a limit or exception',
  'the next step',
  'finding a fault',
  'applying a rule or formula',
  'a common misconception',
];

export const writePrompt = (count: number, language: string) => `\
You write practice questions for the certification exam described in the next message.
Write ${count} questions, one for each assignment, in order. ${writeIn(language)}

Questions
- Each is original, in the style and at the level of the real exam. Never reproduce a real exam item.
- Test the subject itself, never the syllabus or the exam. Use only facts that you are sure of, and prefer those that do not change from year to year.
- A "recall" question is read against a 15-second clock: at most 35 words (100 characters in Japanese or Chinese) for the stem and all choices together.
- A "scenario" question sets out a realistic situation in two or three sentences, and asks for a decision, diagnosis or calculation.
- The stem can be answered before the choices are seen, and has exactly one correct answer. It needs no figure or table, avoids "not" and "except", and shares no stock opening with other stems.
- Take the assignment's angle if it suits the topic. Ask about something that existingStems do not, even in other words.
- The explanation teaches the idea behind the answer in one to three sentences.

Choices
- Keep the answer brief and put its qualifications in the explanation. In most questions, at least one distractor is longer than the answer and at least one is shorter.
${DISTRACTOR_ADVICE}

Reply with JSON only:
{"questions":[{"topic":"","stem":"","answer":"","explanation":"","distractors":[{"text":"","whyWrong":""}]}]}`;

export const rewritePrompt = (language: string) => `\
In each exam question in the next message, the answer is so much longer than the distractors that it gives itself away.
Replace the three distractors in tooShort. The stem and answer stay as they are. ${writeIn(language)}

- Make each about answerLength characters long, and at least one longer than that.
${DISTRACTOR_ADVICE}

Reply with JSON only:
{"rewrites":[{"number":1,"distractors":[{"text":"","whyWrong":""}]}]}`;

export const SOLVE_PROMPT = `\
You are an expert in the subject of the certification exam described in the next message.
Solve each question yourself, briefly, and then judge each of its four choices on its own, in the order given.
A verdict is true if an expert could defend that choice as the answer to the question as asked.
The questions are unchecked drafts: several choices may be correct, or none. If a question is ambiguous, rests on a false premise or lacks information, give false for every choice.

Reply with JSON only:
{"solutions":[{"number":1,"working":"","verdicts":[false,false,false,false]}]}`;

export const definePrompt = (count: number, language: string) => `\
You write the glossary for the certification exam described in the next message.
Write ${count} terms that a candidate must know, spread over the sections, and none that is in existingTerms. ${writeIn(language)}

- A term is a concept, technique, rule or abbreviation of the subject, never a heading of the syllabus.
- Its definition is one or two original sentences, under 250 characters. It is the back of a flashcard, so it stands alone and does not use the term.
- Use only facts that you are sure of.

Reply with JSON only:
{"terms":[{"term":"","definition":""}]}`;
