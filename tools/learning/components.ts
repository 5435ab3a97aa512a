import assert from 'node:assert/strict';

import { groupBy, median, orderBy, union, uniqBy } from 'es-toolkit';
import { openSync, type Font } from 'fontkit';

import { NOTO_SANS_JP_REGULAR } from '../fonts/sourceFonts';
import { readKanjivgTree, type KanjivgElement } from './dictionaries/kanjivg';

export interface Component {
  char: string;
  strokeCount: number;
}

/** The picker lists a component when at least this many kanji contain it. */
const MIN_PICKER_KANJI_COUNT = 3;

/** Single strokes and fragments that a reader does not perceive as a shape of their own. */
const EXCLUDED_ELEMENTS = new Set('一丿丶丨亅乙弋卜乂廿䒑マ屮从戍三吉𠂉𠂊𡗗𠔉𠦝');

/** Elements perceived as one shape, so their child elements (冖 in 宀, 八 in 貝) are omitted. */
const ATOMIC_ELEMENTS = new Set(
  '宀广疒立衣衤戈千干止方文王牛貝頁白自耂父攵夂夕矢欠戸斤羊巾弓田由甲申天夫' +
    '生氏毋母皮豕艮用冊聿鹿鳥馬糸幺玄才寸手毛予井丼午年半平来東束未末両再曲西酉亡万丸久及' +
    '彳隹禾虫舌辛开',
);

/** Stroke counts of the enclosures that KanjiVG splits because they are closed last. */
const ENCLOSURE_STROKE_COUNTS: Record<string, number> = { 囗: 3, 匚: 2, 戈: 4, 行: 6 };

/** Maps elements to the character that represents the same printed shape. */
const CANONICAL_FORMS: Record<string, string> = {
  '⻖': '阝',
  '⻏': '阝',
  '⺨': '犭',
  匸: '匚',
  覀: '西',
};

/** Visible components that KanjiVG omits or splits because their strokes are interleaved. */
const ADDITIONAL_COMPONENTS: Record<string, string> = {
  東: '木日',
  来: '木米',
  束: '木口',
  食: '人良',
  肉: '内冂人',
  半: '十',
  平: '干',
  必: '心',
  末: '木',
  丸: '九',
  再: '冂土',
  州: '川',
  角: '用',
  氷: '水',
  卵: '卩',
  丼: '井',
  鹿: '广比',
  餅: '飠',
  面: '目',
  両: '冂山',
  裏: '衣',
  画: '田',
};

function openFont(fontPath: string): Font {
  const font = openSync(fontPath);
  assert(font.type === 'TTF', `${fontPath} is not a TrueType font`);
  return font;
}

const supportedChars = new Set(
  openFont(NOTO_SANS_JP_REGULAR.fontPath).characterSet.map((code) => String.fromCodePoint(code)),
);

/** Returns `parents` and their descendants, breadth first. */
function flattenElements(parents: KanjivgElement[]): KanjivgElement[] {
  const children = parents
    .filter((parent) => parent.isSplit || !ATOMIC_ELEMENTS.has(parent.char))
    .flatMap((parent) => parent.children);
  return children.length === 0 ? parents : [...parents, ...flattenElements(children)];
}

/** Returns null when `element` is not a visible shape that the bundled font can display. */
function convertToComponent(element: KanjivgElement): Component | null {
  const char = CANONICAL_FORMS[element.char] ?? element.char;
  const strokeCount = element.isSplit ? ENCLOSURE_STROKE_COUNTS[char] : element.strokeCount;
  const isVisible = strokeCount !== undefined && strokeCount > 1 && !EXCLUDED_ELEMENTS.has(char);
  return isVisible && supportedChars.has(char) ? { char, strokeCount } : null;
}

/** Returns the visible components of the kanji `char`, outermost first. */
function readComponents(char: string): Component[] {
  const components = flattenElements(readKanjivgTree(char).children)
    .map(convertToComponent)
    .filter((component) => component !== null)
    .filter((component) => component.char !== char);
  return uniqBy(components, (component) => component.char);
}

/** Returns the picker's components, ordered by stroke count and then by descending use. */
export function buildPickerComponents(kanjiChars: string[]): Component[] {
  const usesByChar = groupBy(kanjiChars.flatMap(readComponents), (component) => component.char);
  const components = Object.entries(usesByChar)
    .filter(([, uses]) => uses.length >= MIN_PICKER_KANJI_COUNT)
    .map(([char, uses]) => ({
      char,
      // The median ignores variant forms that add or drop a stroke.
      strokeCount: Math.ceil(median(uses.map((use) => use.strokeCount))),
      useCount: uses.length,
    }));
  return orderBy(components, ['strokeCount', 'useCount', 'char'], ['asc', 'desc', 'asc']).map(
    ({ char, strokeCount }) => ({ char, strokeCount }),
  );
}

/** Returns the components of `char` that a learner can recognize: those in `familiarChars`. */
export function listFamiliarComponents(char: string, familiarChars: Set<string>): string[] {
  const componentChars = readComponents(char).map((component) => component.char);
  return union(componentChars, [...(ADDITIONAL_COMPONENTS[char] ?? '')]).filter((componentChar) =>
    familiarChars.has(componentChar),
  );
}
