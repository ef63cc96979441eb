import { splitWords } from '../../lib/words';

function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.flatMap(splitWords));
}

/** Typed shorthand and missing apostrophes. Real words ("were", "well", "ill") are left out. */
export const STANDARD_SPELLINGS: ReadonlyMap<string, string> = new Map([
  ...splitWords(`what's how's where's when's who's that's there's you're you've they're i'm i've
    don't doesn't didn't isn't aren't wasn't weren't haven't hasn't can't won't wouldn't couldn't
    shouldn't`).map((word) => [word.replace("'", ''), word] as const),
  ['u', 'you'],
  ['ur', 'your'],
  ["y'all", 'you'],
  ['ok', 'okay'],
]);

// Grammar

const MODAL_WORDS = `can can't could couldn't will won't would wouldn't shall should shouldn't may
  might`;
const ANY_PERSON_WORDS = `${MODAL_WORDS} did didn't`;
const FIRST_PERSON_WORDS = `${ANY_PERSON_WORDS} am aren't was wasn't do don't have haven't`;
const SINGULAR_WORDS = `${ANY_PERSON_WORDS} is isn't was wasn't does doesn't has hasn't`;
const PLURAL_WORDS = `${ANY_PERSON_WORDS} are aren't were weren't do don't have haven't`;
const AUXILIARY_WORDS = `${SINGULAR_WORDS} ${PLURAL_WORDS} am had hadn't must`;
const WH_WORD_LIST = 'what how why where when who whom whose which';
const DETERMINER_WORDS = 'the a an my your his her its our their this that these those some any';
const PREPOSITION_WORDS = `about after at before by for from in into of off on over round through
  to under with without`;
const SUBORDINATOR_WORDS = 'if because whether though although unless until while since as than';
const INDEFINITE_WORDS = `anyone anybody anything someone somebody something everyone everybody
  everything`;
const DEGREE_WORDS = `so such very really quite pretty rather too just totally absolutely completely
  extremely incredibly truly actually honestly always still bit little kind sort of bloody fucking`;

export const MODALS = createWordSet(MODAL_WORDS);
export const AUXILIARIES = createWordSet(AUXILIARY_WORDS);
export const WH_WORDS = createWordSet(WH_WORD_LIST);
export const DETERMINERS = createWordSet(DETERMINER_WORDS);
export const PREPOSITIONS = createWordSet(PREPOSITION_WORDS);
export const CONJUNCTIONS = createWordSet(SUBORDINATOR_WORDS, 'and but or so');
export const INDEFINITE_PRONOUNS = createWordSet(INDEFINITE_WORDS);
export const DEGREE_ADVERBS = createWordSet(DEGREE_WORDS);
/** Pronouns that are never an object. */
export const NOMINATIVE_PRONOUNS = createWordSet('i we he she they');

const SINGULAR_AUXILIARIES = createWordSet(SINGULAR_WORDS);
const PLURAL_AUXILIARIES = createWordSet(PLURAL_WORDS);

/** Each subject pronoun with the auxiliaries that agree with it. */
export const AUXILIARIES_BY_SUBJECT: ReadonlyMap<string, ReadonlySet<string>> = new Map([
  ['i', createWordSet(FIRST_PERSON_WORDS)],
  ...splitWords('you we they these those').map((word) => [word, PLURAL_AUXILIARIES] as const),
  ...splitWords('he she it this that').map((word) => [word, SINGULAR_AUXILIARIES] as const),
  ['there', AUXILIARIES],
]);

/** A wh-word after one of these is embedded, not asked: "I know what happened". */
export const EMBEDDING_WORDS = createWordSet(`know knows knew knowing wonder wondered wondering
  remember forget forgot understand realise realize imagine decide learn learned learnt explain ask
  asked asking tell telling told show shows seeing watch check care matter idea out is was be just exactly`);

/** Verbs that can take a whole clause as their object: "I think the food is good". */
export const REPORTING_VERBS = createWordSet(`think thought know knew guess suppose hope hear heard
  say says said told bet believe reckon mean find found feel expect wish see noticed sure glad afraid`);

/** Nouns whose "is" introduces a statement: "the thing is it never works". */
export const CLAUSE_TAKING_NOUNS = createWordSet(`thing problem point fact truth trouble reason
  idea feeling guess view opinion part news difference`);

/** Verb forms that tell the question "does it work" from the statement "Dad does it daily". */
export const COMMON_VERBS = createWordSet(`have do go come get make take mean work cost look sound
  feel seem help hurt matter happen need include start end run last fit suit say bother change rain
  ever been got gone changed happened stopped`);

// Conversation

const FILLER_WORDS = 'uh um er erm';
const INTERJECTION_WORDS = `oh ah ooh aw aww ha haha huh hm hmm mm mhm wow whoa gosh goodness gee
  geez jeez blimey god boy dear`;
const AGREEMENT_WORDS = `yes yeah yep yup no nope nah okay alright right sure course exactly
  absolutely certainly definitely indeed true correct agree agreed fair fine maybe probably perhaps
  thanks cheers`;
const EVALUATION_WORDS = `good great nice lovely wonderful brilliant fantastic amazing incredible
  excellent awesome marvellous marvelous super terrific perfect cool neat beautiful sweet cute fun
  funny hilarious interesting fascinating exciting impressive clever smart brave lucky bad awful
  terrible horrible dreadful sad tragic scary frightening annoying frustrating exhausting stressful
  tough rough hard difficult strange odd weird unusual wild crazy shame pity relief nightmare pretty
  thoughtful generous embarrassing`;

export const FILLERS = createWordSet(FILLER_WORDS);
export const EVALUATIONS = createWordSet(EVALUATION_WORDS);

/** Words that can precede a clause without being part of it. */
export const DISCOURSE_MARKERS = createWordSet(
  INTERJECTION_WORDS,
  AGREEMENT_WORDS,
  'and but or so well now then also anyway actually really sorry please hi hello hey',
);

const FUNCTION_WORDS = `${AUXILIARY_WORDS} ${WH_WORD_LIST} ${DETERMINER_WORDS} ${PREPOSITION_WORDS}
  ${SUBORDINATOR_WORDS} ${INDEFINITE_WORDS} ${DEGREE_WORDS} ${FILLER_WORDS} i me mine myself you
  yours yourself he him she hers it we us ours they them theirs there here be been being and but or
  not never ever now then also well all both each every either neither other another else more most
  much many only even again yet already anyway nothing nobody one up down out back`;
const ACKNOWLEDGEMENT_WORDS = `${FUNCTION_WORDS} ${INTERJECTION_WORDS} ${AGREEMENT_WORDS}
  ${EVALUATION_WORDS} see know think thought guess suppose imagine understand bet hope mean sounds
  makes sense same enough kidding doubt thank glad real`;

/** A short reply made of these words alone adds no content. */
export const ACKNOWLEDGEMENTS = createWordSet(ACKNOWLEDGEMENT_WORDS);

/** Words too general to count as a detail that the learner picked up or shared. */
export const STOP_WORDS = createWordSet(
  ACKNOWLEDGEMENT_WORDS,
  `get gets got getting go goes going went gone come comes came coming make made making take takes
  took taken taking give gave put keep kept let say says said tell told ask asked talk talking want
  wants wanted need like liked love look looks looking feel feels felt seem seems sound try trying
  doing done having seen saw knew hear heard find found meet mind thing things stuff time times way
  lot lots people day days today first last next new long few two best better own sorry please hi
  hello hey bye away around once usually often sometimes`,
);

// Put-downs

/** Words that insult whatever they describe. */
export const INSULTS = createWordSet(`stupid stupidest dumb dumbest idiotic boring dull tedious
  pathetic pointless useless worthless ugly hideous lame ignorant incompetent idiot idiots moron
  loser fool bore jerk creep freak twat prick wanker bitch bastard arsehole asshole dickhead git prat
  brat slob weirdo liar coward hag dullest ugliest disgusting revolting repulsive gross vile
  eyesore tacky tasteless childish pretentious obnoxious insufferable arrogant drivel garbage vomit
  stinks reeks smelly inedible talentless clueless amateurish`);

const SYMPATHY_WORD_LIST = `awful terrible horrible dreadful worst annoying irritating mess disaster
  weird`;

/** Criticisms that are sympathy unless they describe a person or an object: "that's awful". */
export const SYMPATHY_WORDS = createWordSet(SYMPATHY_WORD_LIST);

/** Words that insult the partner or their work, but can be fair comment on anything else. */
export const CRITICISMS = createWordSet(
  SYMPATHY_WORD_LIST,
  `rubbish crap shit ridiculous lazy selfish rude fat thick waste failure silly nonsense shambles
  junk trash depressing saddest miserable hopeless needy nosy creepy scruffy filthy nasty smug
  whining whinging moaning`,
);

/** Things that the partner made, chose or is: "your speech", "a silly idea". */
export const PERSONAL_NOUNS = createWordSet(`idea ideas question opinion story stories joke jokes
  hobby hobbies taste speech talk cooking cake painting art writing singing music name voice accent
  face hair haircut outfit clothes dress shirt coat hat shoes personality slippers jumper jacket tie beard
  teeth breath tattoo slides presentation website poem song conversation`);

/** Things that the partner might complain about, so that insulting them takes the partner's side. */
export const GRIEVANCE_NOUNS = createWordSet(`boss manager landlord landlady ex neighbour neighbours
  client clients builder commute journey train bus flight printer laptop computer phone boiler
  weather traffic queue wait lift`);
