import interfaceText from './interface.json';
import kanji from './kanji.json';
import learning from './learning.json';
import phrases from './phrases.json';
import tips from './tips.json';
import words from './words.json';

export const locale = { interface: interfaceText, phrases, kanji, words, learning, tips };
