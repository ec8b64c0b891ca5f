import type {Category} from '../library/schemas.ts';

export interface StarterCategory extends Pick<Category, 'name' | 'icon'> {
  /** Each script's messages by version name, by script title. */
  scripts: Record<string, Record<string, string>>;
}

/** These name no product, need no editing before they are sent, and promise no income or health. */
export const starterCategories: StarterCategory[] = [
  {
    name: 'Just curious',
    icon: 'sparkles',
    scripts: {
      'First hello': {
        Friendly:
          "Hi {first_name}, thanks for asking about what I do! I'd rather not bury you in details, so tell me: what caught your eye?",
        Short: 'Hi {first_name}, glad you asked. What would you like to know first?',
      },
      'They liked a post': {
        Warm: "Hi {first_name}, thanks for the love on my post! If you'd like to hear more, I'm happy to share. And if you were just cheering me on, I appreciate that too.",
        Direct: 'Hi {first_name}, thanks for reacting to my post. Would you like the details?',
      },
      'A friend introduced us': {
        Friendly:
          'Hi {first_name}, I heard you might have some questions about what I offer. Is it OK if I send a short overview? No is a perfectly good answer.',
      },
    },
  },
  {
    name: 'Skeptical',
    icon: 'question',
    scripts: {
      'Does it really work?': {
        Honest:
          "That's the right question, {first_name}. It isn't for everyone, and I can't promise how you'll like it. Tell me what you're hoping for and I'll say plainly whether I think it fits.",
        Short: 'Fair question, {first_name}. What would you need to see to decide for yourself?',
      },
      'I had a bad experience before': {
        Listening:
          "I'm sorry that happened, {first_name}. I'd be careful too. Would you tell me what went wrong? If this would be more of the same, I'll say so.",
      },
      'I want to do my own research': {
        Supportive:
          "Please do, {first_name}. Read the reviews, the critical ones too, and check the terms. Send me anything that gives you pause and I'll answer it or find someone who can.",
      },
    },
  },
  {
    name: 'Asking about price',
    icon: 'tag',
    scripts: {
      'How much is it?': {
        Helpful:
          "Happy to go through it, {first_name}. Tell me what you're interested in and I'll send the full price, including any shipping or recurring charges, so there are no surprises.",
        Short: "Sure, {first_name}. Which option are you looking at? I'll send the exact total.",
      },
      'It costs too much': {
        Understanding:
          "Thanks for being straight with me, {first_name}. I don't want you to spend more than feels comfortable. If you have a budget in mind, I'll tell you honestly whether anything fits it.",
        Curious:
          "I hear you, {first_name}. Is it more than you planned to spend, or are you unsure it's worth it? Either is fine, it just helps me know what's useful.",
      },
      'I found something cheaper': {
        Open: "It's smart to compare, {first_name}. Send me what you found and we can put the two side by side. If the other one suits you better, go for it.",
      },
    },
  },
  {
    name: 'Needs time',
    icon: 'clock',
    scripts: {
      'Let me think about it': {
        Relaxed:
          'Of course, {first_name}, take your time. Would you like me to check in next week, or would you rather reach out yourself?',
        Curious:
          "Absolutely, {first_name}. Is there one thing you're still unsure about? I may be able to save you some digging.",
      },
      'Checking in': {
        Gentle:
          'Hi {first_name}, just checking in on what I sent. Did it raise any questions? No rush at all.',
        Short: 'Hi {first_name}, any thoughts since we last talked?',
      },
      'One last note': {
        Gracious:
          "Hi {first_name}, it sounds like now isn't the time, so I'll leave it here. If that ever changes, you know where to find me. Thanks for hearing me out!",
      },
    },
  },
  {
    name: 'Ready to start',
    icon: 'rocket',
    scripts: {
      'Next steps': {
        Guided:
          "Wonderful, {first_name}! I can walk you through ordering, so you know exactly what you're getting and what it costs. Is today or tomorrow better for a quick call?",
        Short:
          'Great, {first_name}! Would you like to order on your own, or go through it together?',
      },
      'Thank you': {
        Warm: "Thank you, {first_name}. Your trust means a lot. If anything is unclear or not what you expected, message me and I'll help sort it out.",
      },
      'How is it going?': {
        Caring:
          "Hi {first_name}, how are you finding everything so far? I'd love your honest take, including anything you don't like.",
      },
    },
  },
];
