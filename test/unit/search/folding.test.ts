import type { Notation } from '@/services/search/folding/notations';
import { foldText } from '@/services/search/folding/foldText';
import { convertKanaToRomaji } from '@/services/search/folding/romaji';
import { getSearchKey } from '@/services/search/query/term';

type TextPair = [notation: Notation, first: string, second: string];

function foldKey(text: string, notation: Notation): string {
  return getSearchKey(foldText(text), notation);
}

test.each<TextPair>([
  ['en', 'ＷＩ－ＦＩ', 'wifi'],
  ['en', 'don’t', 'dont'],
  ['es', '¿Baño?', 'bano'],
  ['fr', 'œuf', 'oeuf'],
  ['fr', 'ho\u0302pital', 'hôpital'],
  ['de', 'Größe', 'groesse'],
  ['de', 'Größe', 'grosse'],
  ['ru', 'Ещё', 'еще'],
  ['vi', 'Đường', 'duong'],
  ['hi', 'कहाँ', 'कहां'],
  ['hi', 'ज़रूरत', 'जरूरत'],
  ['hi', 'हिन्दी', 'हिंदी'],
  ['th', 'น\u0e4d\u0e49\u0e32', 'น้ำ'],
  ['th', '\u0e40\u0e40พ้', 'แพ้'],
  ['ja', 'ﾋﾞｰﾙ', 'びーる'],
  ['romaji', 'Tōkyō', 'toukyou'],
  ['romaji', 'Tōkyō', 'tohkyoh'],
  ['romaji', 'Tôkyô', 'tookyoo'],
  ['romaji', 'kōhii', 'ko-hi-'],
  ['romaji', 'kirei', 'kirē'],
  ['romaji', 'chikatetsu', 'tikatetu'],
  ['romaji', 'shashin', 'syasin'],
  ['romaji', 'jūsho', 'zyuusyo'],
  ['romaji', 'jūsho', 'jyuusho'],
  ['romaji', 'fukuro', 'hukuro'],
  ['romaji', 'matcha', 'maccha'],
  ['romaji', 'tsuzuku', 'tuduku'],
  ['romaji', 'kanpai', 'kampai'],
  ['romaji', "kin'en", 'kinnenn'],
  ['romaji', 'kore o onegai', 'korewoonegai'],
])('%s: %s equals %s', (notation, first, second) => {
  expect(foldKey(first, notation)).toBe(foldKey(second, notation));
});

test.each<TextPair>([
  ['ja', 'ビール', 'ヒール'],
  ['ja', 'ビール', 'ピール'],
  ['ja', 'ビール', 'ビル'],
  ['th', 'ข้าว', 'ขาว'],
  ['th', 'ดี', 'ดู'],
  ['hi', 'दिन', 'दान'],
  ['hi', 'कुल', 'कल'],
  ['ru', 'мой', 'мои'],
  ['en', 'good', 'god'],
])('%s: %s differs from %s', (notation, first, second) => {
  expect(foldKey(first, notation)).not.toBe(foldKey(second, notation));
});

test.each(['ㅎ', '호', '화', '홪', '화자', '화장', '화장ㅅ', '화장시'])(
  'the composition state %s is a prefix of 화장실',
  (state) => {
    expect(foldKey('화장실', 'ko').startsWith(foldKey(state, 'ko'))).toBe(true);
  },
);

test.each([
  ['きっぷ', 'kippu'],
  ['きょう', 'kyou'],
  ['フォーク', 'foku'],
  ['駅は', '駅ha'],
])('convertKanaToRomaji converts %s to %s', (kana, expected) => {
  expect(convertKanaToRomaji(kana)).toBe(expected);
});
