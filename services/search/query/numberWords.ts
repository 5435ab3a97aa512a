import type { Language } from '../../localization/languages';

export const FIRST_NUMBER_WORD_VALUE = 2;

/**
 * The words for 2 to 10, with "|" between the forms of one number. The word for 1 is omitted
 * because many languages use it as an article. Chinese numerals are parsed instead.
 */
export const NUMBER_WORDS: Partial<Record<Language, string>> = {
  en: 'two three four five six seven eight nine ten',
  es: 'dos tres cuatro cinco seis siete ocho nueve diez',
  fr: 'deux trois quatre cinq six sept huit neuf dix',
  de: 'zwei drei vier fünf|fuenf|funf sechs sieben acht neun zehn',
  it: 'due tre quattro cinque sei sette otto nove dieci',
  pt: 'dois|duas três|tres quatro cinco seis sete oito nove dez',
  ru: 'два|две|двоих три|троих четыре|четверых пять|пятерых шесть|шестерых семь восемь девять десять',
  ko: '두|둘 세|셋 네|넷 다섯 여섯 일곱 여덟 아홉 열',
  th: 'สอง สาม สี่ ห้า หก เจ็ด แปด เก้า สิบ',
  vi: 'hai ba bốn|bon năm|nam sáu|sau bảy|bay tám|tam chín|chin mười|muoi',
  id: 'dua tiga empat lima enam tujuh delapan sembilan sepuluh',
  hi: 'दो तीन चार पाँच|पांच छह|छः सात आठ नौ दस',
};
