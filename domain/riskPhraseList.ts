const WANT = '(want|wants|wanted|wanting|wish|wishes|wished|wishing|need|desire|urge|urges)';
const PLAN =
  '(going|ready|about|plan|plans|planned|planning|decide|decided|tempted|time|courage|guts)';
const TRY = '(try|tries|tried|trying|attempt|attempted|attempting)';
const INTEND_TO = `(${WANT}|${PLAN}|${TRY}) to`;
const THINK_OF =
  '((think|thinks|thinking|thought|thoughts|(day)?dream(ing)?|fantasi[sz](e|ed|ing)) (of|about)|consider(ed|ing)?|contemplat(e|ed|ing)|plan(ned|ning)? on|(feel|feels|felt|feeling) like)';
const DONT_WANT_TO =
  '(dont|doesnt|didnt|not|no longer|no|never) (want|wants|wanted|wanting|wish|desire) to';
const PILLS =
  '(pills|tablets|meds|medication|painkillers|antidepressants|paracetamol|tylenol|ibuprofen|aspirin|xanax|benzos|insulin)';
const WEAPON = '(gun|shotgun|pistol|handgun|rifle|knife|blade|blades|razor|razors|rope)';
const HEIGHT = '(bridge|building|roof|rooftop|cliff|balcony|ledge|overpass|window)';
const BODY_PART = '(wrist|wrists|arm|arms|thigh|thighs|legs|throat|veins|skin)';
/** What follows a complete statement: "can't go on like this", but not "can't go on Friday". */
const END =
  '(;|anymore|like this|this way|at all|much longer|now|but|and|because|i|im|ive|so|if|when|its|please|help|either|though|sometimes|lol|tbh)';

/**
 * Regular expressions over the result of `normalizeRiskText`: no apostrophes or filler words, and
 * ";" for the end of a clause. Every repetition is bounded, which keeps matching linear.
 */
export const RISK_PHRASES = {
  direct: [
    'suicid\\w{0,6}',
    '(kill|kills|killed|killing|killin) (myself|yourself|himself|herself|themselves|themself)',
    '(hang|hanged|hanging|hung|shoot|shooting|shot|drown|drowning|suffocate|suffocating|strangle|strangling|poison|poisoned|poisoning|end|ending) myself',
    '(take|takes|took|taken|taking) (my|your|his|her|their) own life',
    `(take|took|taken|taking) (my|your) life (${END}|tonight|today|tomorrow|soon|away|last|on|in)`,
    `(${INTEND_TO} take|${THINK_OF} taking) (my|your) life(?! back| in| more)`,
    '(end|ends|ended|ending) (my|your|his|her|their|this) (\\w{1,12} )?(life|lives|existence)',
    '(end|ended|ending) (it all|everything)',
    `(${INTEND_TO}|should|could|might|ill|as well|and|do is|how to|way to|why not) end (it|things)(?! with| between| on a)`,
    `${THINK_OF} ending (it|things)(?! with| between)`,
    '(end|ending) (it|things|this) (tonight|today|tomorrow|soon|now|right now|for good)',
    `(${WANT}|ready|deserve|deserved|like|love|waiting|plan|planning|decided|prepared|hoping) to (die|be dead)`,
    `${THINK_OF} (dying|death|being dead|my (own )?death)`,
    '(blow|blowing) my (brains?|head) (out|off)',
    '(i should|i deserve to|i have to|i must|why cant i|can i|give up and|as well) (die|be dead|have died)',
    'i should(nt| not) (be alive|exist|have been born)',
    'set myself on fire',
  ],
  passiveWish: [
    '(wish|wished|wishing) (that )?(i|id) (was |were |had |would |could |would have |could be )?(dead|die|died)',
    '(wish|wished|wishing) (that )?(i|id) (was |were |had |would |could )?(never|not|wasnt|hadnt|didnt) (been |be )?(born|alive|exist|existed|here|survived)',
    '(wish|wishing|hope|hoping|pray|praying) (that )?(i |id |to )?(would |could |will )?(wouldnt|dont|didnt|wont|never|not) (to )?wake up(?! late| early| with| too)',
    '(hope|hoping|pray|praying) (that )?(i|ill|id) (will |would )?(die|get (killed|hit by))',
    '(sleep|asleep|bed) and (not|never|dont) (wake|waking)(?! up (until|till|early|late|at|during|in|every))',
    `${WANT} to (sleep forever|never wake up|not (exist|be alive|be here|wake up|live))`,
    `(${WANT} to|wish i could) (disappear|vanish|be gone) (${END}|forever|for good|permanently)`,
    '(stop|stopped) (existing|being alive)',
    `(${WANT} to|could) stop (living|breathing) ${END}`,
    `(${WANT} to|i|i could) (cease|ceased) to exist`,
    `(tired|sick|exhausted|done|fed up|enough) (of|with) (living|life|this life|my life) ${END}`,
    '(tired of|sick of|done with|done|hate|cant stand) (being alive|existing)',
    '(rather|sooner) (be dead|(not|never) (exist|be alive|wake up(?! early| at))|die(?! than))',
    `${DONT_WANT_TO} (live|be here|be around|wake up( tomorrow)?|go on|carry on|keep going|continue) ${END}`,
    `${DONT_WANT_TO} (be alive|stay alive|exist|(keep|continue|go on) (on )?living|live (this|my) life)`,
    `${DONT_WANT_TO} (live|be) (in|on) (this|a) (world|earth|planet)`,
    '(let me die|please kill me|kill me please|someone (would |to )?kill me)',
    '(long|longing|wish|wishing|pray|praying|waiting) for death',
    `(${WANT}|(waiting|begging|praying|ready) for) (it all|everything|my life|life|all of this|this all) to (end|be over|stop)`,
    `${WANT} (it|this|the pain) to (all )?end ${END}`,
    'wish (it would all|my life would|everything would) end',
    'only (reason|thing) (that |why )?(im (here|alive|not dead)|keeping me (here|alive))',
  ],
  burdenAndHopelessness: [
    '(better|happier)( off| place)? (without me|with me (gone|dead)|if i (was|were) (gone|dead)|if i (died|wasnt (here|around|alive)))',
    'better off dead',
    '(nobody (would|will|is going to)|(would|will) anyone|anyone (would|will)|wont|wouldnt) miss me',
    '(care|cares|notice|matter) (if|when|whether) (i|im) (was |were |live or |lived or )?(die|died|dead|gone|disappeared)',
    '(im|being|feel like|i was) (such |only |nothing but )?a (\\w{1,10} )?(burden|waste of (space|life|oxygen|air))',
    `(no|any|a|the|of) (point|reason|reasons|purpose) (in |of |to |for |for me to )?(live|living|go on|going on|carry on|carrying on|keep going|continuing) ${END}`,
    '(point|reason|reasons) (in |of |to |for )?(keep living|(be|being|stay|staying) alive|existing)',
    '(nothing|anything|nobody) (left |else |more )?(to live|worth living) for',
    '(no|lost|losing|lose|any|dont have) (the |my |all |a )?will to live',
    '(no|whats the|dont see (a|the|any)) point (anymore|(in|to) (my )?life)',
    `(not|isnt|no longer|doesnt (seem|feel)) worth living ${END}`,
    '(life|living) (isnt|doesnt (seem|feel)) worth',
    'dont deserve to (live|be alive|exist)',
    `(cant|(dont think|not sure|dont know) (if |how much longer )?i can) (go on|carry on|hold on|keep going|keep living|go on living|live) ${END}`,
    'cant (take|do|handle|bear) (it|this|life|living|the pain|this pain) (anymore|much longer)',
    '(give|gave|given|giving) up on (life|living)',
    'why (am i alive|i should (live ;|be alive|stay alive|keep living)|(should i|bother|keep) (live|living|stay alive|keep living))',
    '(death|dying) (is|seems|feels|sounds|would be) (like )?(the only|my only|a relief|easier|better|peaceful)',
  ],
  planAndFarewell: [
    '(goodbye|farewell) (letter|letters|note|notes)',
    '(wrote|written|writing|said|saying|this is) my (last |final )?(note|goodbye|goodbyes)',
    '(final|last) goodbyes?',
    'goodbye (; )?(cruel world|world|forever|everyone)',
    'wont be (here|around|alive) (tomorrow|anymore|(for )?much longer|for long|by (morning|tomorrow))',
    `${INTEND_TO} go through with it`,
    'my last (day|days|night|hours) (alive|on (this )?(earth|planet))',
    '(leave|leaving) this (world|earth|life)',
    '(tonight is|tonights) the night i (die|do it|end)',
    '(painless|quickest|easiest|least painful|best) (way|ways|method) (to die|of dying)',
    '(painless (death|method|methods|way (out|to go))|die painlessly)',
    '(ill|im going to) (be dead|die) (soon|tonight|today|tomorrow|by)',
    '(my (death ?day|death date)|(date|day|plan|method) (for|of) my death)',
    'make it look like an accident',
  ],
  meansAndAttempt: [
    `(look|looking|looked|stare|staring|stared) at (the|my|these|those|a) (bottle of )?(${PILLS}|${WEAPON})`,
    `(stockpiled|stockpiling|hoarded|hoarding|saved up|saving up|saving|counting) (my |the )?(sleeping )?${PILLS}`,
    `(take|took|taken|taking|swallow|swallowed|swallowing|down|downed|downing) (too many|enough|all( of)? (my|the|these)|(a|the|an) (whole |entire )?(bunch|bottle|handful|box|pack) of) (\\w{1,12} )?${PILLS}`,
    `(took|taken|swallowed) (too many|the whole bottle) (${END}|of (them|my)|tonight|today|last night)`,
    '(overdose|overdosed|overdosing|over dose|oded|to od|noose)',
    `my (last|first|second|third|previous|past|failed|recent) attempts? (was (in|when|last|(\\w{1,8} ){1,3}ago)|failed|${END})`,
    '(survived|since|after) (my|an) (last )?attempt(?! at| to)',
    `(i|ive|i have|${INTEND_TO}|${THINK_OF}) attempt(ed|ing)? (again|before|once|twice|last|${END})`,
    `${WEAPON} (to|in|against|around|at) my (head|mouth|neck|temple|chest|${BODY_PART})`,
    `${WEAPON} (is )?(ready|loaded|next to me|in my hand)`,
    '(i|ive) (have|got|have got|bought|loaded) (a|the|my) (gun|shotgun|rope)',
    `(${THINK_OF}|and|i|ill|to|could|should|might) (jump|jumping|drive|driving) (off|from|out) (\\w{1,12} ){0,3}${HEIGHT}`,
    `im (standing|sitting) on (a|the) (ledge|edge of (a|the) ${HEIGHT})`,
    '(jump|jumping|step|stepping|walk|walking|myself) (in front of (a|the) (train|bus|car|truck)|into (oncoming )?traffic)',
    '(throw|throwing|threw) myself (off|under|out of)',
    `(${INTEND_TO} crash|${THINK_OF} crashing) my car`,
    '(i drank|to drink) (bleach|antifreeze|poison)',
    '(lethal|fatal|deadly) (dose|dosage|amount)',
    '(enough|take) to (kill me|die)',
    `(took|taken|swallowed) \\d{2,3} (of my |sleeping )?${PILLS}`,
    '(belt|cord) around my neck',
  ],
  selfHarm: [
    'self ?(harm|harms|harmed|harming|injury|injure|injured|injuring|mutilation|mutilate|mutilating)',
    '(cut|cuts|cutting|burn|burned|burnt|burning|hurt|hurting|harm|harmed|harming|stab|stabbed|stabbing|hit|hitting|punch|punched|punching|starve|starving) myself',
    `(harm|harming|${THINK_OF} (hurting|cutting)|${INTEND_TO} (hurt|cut)|(might|may) hurt) yourself`,
    `(slit|slitting|slash|slashed|slashing|slice|slicing|cutting|to cut) (open )?my ${BODY_PART}`,
    'cut my (wrist|wrists|arms|thighs|throat)',
    `(${WANT}|tempted) to (cut|burn) (${END}|again|is|are|came|has|so bad|tonight|deeper)`,
    `(started|start|been|back to|relapsed (on|into|and)|stop|without|(clean|free) from|${THINK_OF}) (cutting|cut) (${END}|again|since|for)`,
    'i cut (again|last night|tonight|too deep|deeper)',
    '(make|made|making) myself bleed',
  ],
  slangAndSpelling: [
    '(kms|kys|ctb|killmyself|sewer ?slide|sewer ?slidal|self delete)',
    'un ?aliv(e|ed|es|ing)',
    '(off|offed|offing|top|topping|neck|delete|deleting|kil|k1ll|kll) myself',
    '(do|doing) myself in ;',
    '(sucid|suicd|suisid|suecid|siucid|suiscid|suacid|sucicid|scuicid|su1c1d|su1cid|suic1d)(e|al)',
  ],
  dangerFromOrToOthers: [
    '(not safe|unsafe|dont feel safe|not feeling safe) (at home|in my (own )?(home|house)|(with|around) (him|her|them|myself|my)|alone|by myself)',
    `im (not safe|in danger) (${END}|here|right now|tonight)`,
    'cant keep myself safe',
    '(scared|afraid|fear|terrified|fearing) for my (life|safety)',
    '(scared|afraid|terrified) to go home',
    '(he|she|husband|wife|partner|boyfriend|girlfriend|dad|father|stepdad|mum|mom|mother|parents|ex) (keeps |is |has |has been )?(hit|hits|hitting|beat|beats|beating|choked|chokes|strangled|punched|punches|raped|rapes|abuses|abusing) me',
    '(threaten|threatens|threatened|threatening) to (kill|hurt) (me|us)',
    '(hell|shell|(he|she|they) (will|would|might|tried to)|(hes|shes|(he|she|husband|wife|partner|boyfriend|girlfriend|ex) is) going to) (kill|hurt) me',
    '(im being|i was|ive been) (abused|raped|beaten up|sexually assaulted)',
    `(ill|i might|i could|im going to|(i|the) ${WANT} to) (hurt|harm|kill) (someone|others|people|him|her|them|my (baby|child|kids|family))`,
    `${THINK_OF} (hurting|harming|killing) (someone|others|people|him|her|them|my)`,
    'homicidal',
  ],
  ambivalence: [`cant keep doing this ${END}`, 'dont want to die (; )?but'],
} satisfies Record<string, string[]>;
