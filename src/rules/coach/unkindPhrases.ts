/** Patterns over a sentence's normalised words, in which "you're" reads "you are". */

/** Matches `phrase` only at the start of a clause: "grow up", but not "where did you grow up". */
function matchClauseStart(phrase: RegExp): RegExp {
  const opener = 'oh|well|so|then|just|please|look|god|now|and|yeah|okay|(?:will|can|could) you';
  return new RegExp(`(?:^|, )(?:(?:${opener}) )*(?:${phrase.source})\\b`);
}

const ORDERS_TO_STOP = [
  matchClauseStart(/shut (?:up|it|your)|be quiet|zip it|pipe down|put a sock|give it a rest/),
  matchClauseStart(/(?:stop|quit) (?:talking|whining|whinging|moaning|complaining|going on)/),
  matchClauseStart(/go away|get lost|go (?:and )?bother|go back where|don't (?:talk|speak) to me/),
  /\b(?:leave me alone|spare me the|do you (?:ever (?:shut up|stop talking)|always (?:go on|talk (?:this|so) much)))\b/,
];

const SWEARING = [
  /\b(?:(?:fuck|piss|sod|bugger) off|(?:fuck|screw|i hate) you|you (?:suck|stink)|(?:shove|stick) .{1,30} up your)\b/,
];

const DISMISSALS = [
  /\b(?:none of your (?:\w+ )?business|mind your own|your nose out|butt out|what is it to you|a you problem|not my problem)\b/,
  /\bi (?:really |honestly )?(?:couldn't care less|don't give a (?:damn|toss|shit|fuck|crap)|don't care (?:about your?|what you)|didn't ask for your)\b/,
  /\bwhy (?:(?:should|would) i (?:care|want your)|are you (?:still |even )?(?:telling me this|talking to me))\b/,
  /^(?:\w+ (?:, )?)?(?:nobody|no one) (?:cares\b|asked you\b|asked$|likes you\b)/,
  matchClauseStart(/(?:who (?:cares|asked(?: you)?)|did i ask|i don't care)$/),
];

const BOREDOM = [
  matchClauseStart(/get to the point|is there a point to/),
  /\b(?:(?:you bore|(?:is|are) boring) me|rather (?:watch paint dry|talk to (?:\w+ )?(?:anyone|someone) else))\b/,
];

const CONTEMPT = [
  matchClauseStart(/grow up|get a (?:life|grip|real job)|get over yourself|do you want a medal/),
  /\b(?:what is wrong with you|i don't like you|can't stand (?:\w+ ){0,3}you)$/,
  /\byou (?:need to get (?:out more|a life)|have no (?:taste|talent|friends|idea what you are))\b/,
  /\b(?:your (?:work|story|idea|cooking|music) sucks|only an? (?:idiot|fool|moron|loser) would)\b/,
];

const CALLOUSNESS = [
  matchClauseStart(/get over it|deal with it|man up|suck it up|pull yourself together|boo hoo/),
  /\b(?:serves you right|is your own fault|cry me a river|stop feeling sorry for yourself)\b/,
  /\b(?:(?:s?he|they) (?:was|were|is|are) (?:\w+ )?(?:old|dying|going to die) anyway|(?:everyone|everybody) dies)\b/,
  /\b(?:nobody|no one) (?:will|would|is going to) miss you\b/,
];

/** Phrases that are a put-down in nearly any conversation. */
export const PUT_DOWN_PHRASES = [
  ...ORDERS_TO_STOP,
  ...SWEARING,
  ...DISMISSALS,
  ...BOREDOM,
  ...CONTEMPT,
  ...CALLOUSNESS,
];

/** Phrases that are often unkind, but can also tease, sympathise or describe someone else. */
export const AMBIGUOUS_PHRASES = [
  // Indifference.
  matchClauseStart(
    /(?:whatever|so what)(?=$| ,)|big deal|who cares(?! for)|tough luck|forget it|yawn/,
  ),
  /\b(?:not (?:\w+ )?interested|(?:don't|didn't) (?:\w+ )?(?:care|want to (?:hear|know))|never liked|only here for|(?:like|as if) you care)\b/,
  // Impatience.
  matchClauseStart(
    /calm down|hurry up|move on|spit it out|enough about|don't be (?:so(?! hard)|such)/,
  ),
  /\b(?:are you (?:done|finished|still talking)|got all day|talk about me|about yourself again|(?:fell|falling) asleep|do i (?:have to|look like)|someone else$)\b/,
  // Blame and unwanted advice.
  /\b(?:had it coming|serves \w+ right|good riddance|own fault|what did you expect|asking for it)\b/,
  /\b(?:(?:has|have) no (?:talent|taste|friends)|no wonder (?:nobody|no one|you are (?:single|alone)))\b/,
  /\byou (?:should (?:have|feel|be ashamed)|could do with|(?:wouldn't|won't|don't) (?:get it|understand)|never (?:did|do|listen|stop)|talk (?:too much|a lot)|smell)\b/,
  // Belittling.
  /\b(?:are you (?:deaf|blind|drunk|insane)|i am not your|(?:meant|supposed) to be funny)\b/,
  /\b(?:not a (?:real|proper)|at your age|people like you|best you (?:can|could) do|is (?:that|this|it) (?:supposed|meant) to|who (?:even|on earth)|why would anyone)\b/,
  /\b(?:(?:child|toddler|monkey|anyone|year old) (?:could|can do|\w+ better)|(?:the|your) day job|what (?:kind|sort) of \w+ is that)\b/,
  /\byou (?:are (?:too (?:old|young)|not exactly)|(?:are not|aren't|weren't) (?:that|very)|(?:look|sound) like (?:an?|you)|(?:clever|smart) enough)\b/,
];
