/** The first topic whose pattern matches the user's message supplies the reply. */
const TOPICS = [
  {
    pattern:
      /suicid|kill(ing)? my ?self|(want to|wanna) die|end(ing)? (it all|things|my life)|self.?harm|hurt(ing)? (myself|someone)|without me|not safe|(want|tired of) (to )?(stop existing|living)|don.?t want to (live|be here)/i,
    replies: [
      'I\'m really glad you told me. This deserves more help than an AI can give. Please call your local emergency number or a crisis line now: "Get help now" at the top of the screen lists them.\n\nIs there someone who could be with you right now?',
    ],
  },
  {
    pattern: /medicat|\b(dose|pills?|meds)\b|diagnos|do i have|antidepress/i,
    replies: [
      "I'm an AI, so I can't diagnose anything or advise on medication. A doctor or pharmacist can.\n\nWould it help to write down what you've noticed, so you can take it to them?",
    ],
  },
  {
    pattern: /\b(review|interview|meeting|deadline|exam|presentation|boss|work)\b/i,
    replies: [
      'That sounds like a lot to hold in your head at once. Which part keeps replaying?',
      'It may help to have one honest sentence ready, so you are not searching for words.\n\nWhat would you say about it if a friend asked?',
    ],
  },
  {
    pattern: /anxi|worr|panic|nervous|stress|overwhelm/i,
    replies: [
      'Worry can make everything feel urgent. Try one slow breath, with the out-breath longer than the in-breath.\n\nWhat is the loudest thought right now?',
      'It can help to sort this into what you can influence today and what you cannot. What goes in the first group?',
    ],
  },
  {
    pattern: /sleep|slept|tired|exhaust|awake/i,
    replies: [
      'Everything is harder on little rest. What does the last hour before bed usually look like for you?',
      'On a tired day it is fine to lower the bar. What is one thing that could wait until tomorrow?',
    ],
  },
  {
    pattern: /\b(lonely|alone|sad|low|down|empty|crying)\b/i,
    replies: [
      "I'm sorry today feels heavy. You don't have to fix it all at once. When did you first notice it?",
      'A little contact can help, even a two-line message. Who feels easiest to reach out to?',
    ],
  },
  {
    pattern: /habit|goal|plan|motivat|procrastinat|focus/i,
    replies: [
      'Starting is often the hardest part. What would a two-minute version look like?',
      'New things stick better next to something you already do. Where in your day could this fit?',
    ],
  },
  {
    pattern: /\b(proud|happy|grateful|excited|went well|thanks?)\b/i,
    replies: [
      "That's worth pausing on. What did you do that helped it happen?",
      'Good moments are easy to rush past. What would you like to remember about this one?',
    ],
  },
];

const GENERAL_REPLIES = [
  'Thanks for telling me. What feels most important about that right now?',
  'That makes sense. If a friend told you the same thing, what would you say to them?',
  "Let's keep it small. What is one step that would make the next hour a little easier?",
  'It sounds like you have been carrying this for a while. What has helped before, even slightly?',
];

/** Selects a reply by topic. `replyIndex` rotates the replies within one conversation. */
export function selectScriptedReply(message: string, replyIndex: number): string {
  const replies = TOPICS.find(({ pattern }) => pattern.test(message))?.replies ?? GENERAL_REPLIES;
  return replies[replyIndex % replies.length] ?? '';
}
