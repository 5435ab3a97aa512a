import { memoize } from 'es-toolkit';

/**
 * Model-written groups of kanji whose meanings are too close to appear in one question, in any
 * language. Groups are separated by whitespace. They include senses that KANJIDIC lists but the
 * app does not teach, such as "house" for 屋.
 */
const SYNONYM_GROUPS_BY_SECTION = {
  n5: `半中 中間 先前 言話語 学校 上高 少小 大長 大多 出外 出行 天空気 人男`,
  n4: `乗力 屋家館 屋室 堂館院室 代料 意心思考 用業事 仕働業 不悪 市町村都 京都 県区 場所地 運進
    運動 運持送 医薬 夜夕 明光 度考 林森 海洋 近早 低短 家族 族民 民者 力強 質事物 事理 作建工産
    急早 暗黒 試験 研究習勉 問題 自私 田野 写映 図画 使用 集合 正真 発去 発始 声音`,
  n3: `予昨 伝報告申 側反対 全完皆 公官政 共両全 内宅 列位 位格段等程 制法規 加増 参負 負敗失
    受取捕得収頂 号呼 号番数 完末済果 定決判 実種 宿宅 察判 席際 式制 役戦争 役務任職勤責 念想
    念感情 念欲望願求頼 才歳 折曲 指遊 数法 末閉 束治 様途 機際 治規政 演遊 王規 王君 畑庭園
    畑原 相共互 礼式 福富 福幸喜 給与供配 能才術 能可 術資 観状景 状情 状形容 調備 退辞 過越渡経
    部局科 際側横 際危 飛散 与因 因由原 似適 余他 余残 倒落降 危恐怖 危険 収給 収払 否断非無未
    吹煙 呼招 招迎 増得 得利 寄収 居存在 師戦 御治 抜除消 押付 断警 断絶 暮晩 歳際 程法 緒末 緒初
    罪責犯 許賛認可 資財富 遅背 違差 非誤違失 頼信任 努労勤 化変 談議論 路途 返戻 達到 種類 面表
    示表現 打当突 係関連 妻婦 寝眠 席座 偉優良 困難苦 苦痛 守警 支助 刻期 老歳 参訪 識存覚 必確 必要`,
  n2: `丸巻 丸玉輪環 兵軍武 卒兵 印封 司則 司営管 営築 囲保 囲周包 希祈 希志 希珍 帯域領州
    府蔵庫 府庁署省 技芸 接触 改捜 改検 改革修 星印 板皿 案悩 標印符 標封 毛羽 氷凍 油脂 照比較
    皮革膚肌 祭祝 祭拝祈 管筒 節条 細狭 細薄 総般普 練磨 練修訓 荷担 荷肩 荷貨 課章節 軍勢 辺境 辺周
    量測算 量額 介貝 介紹仲 傾沈 境域 宇軒 宇宙 将般 将令 層床階 巻結 結絡 干燥乾枯 敬尊拝 暴勢 棒線
    棒柱 検査捜 殿寺 濃厚 片枚 率令 築造製設 群団党 肌粒 膚粒 著刊 刊版刷 複倍双 評批 販貿 貿換替
    児童幼 健康 史歴 固硬 柔軟 温暖 永久 焼燃 伸延張拡 律則令 拾採 清純 基底根 委預依 保防 各諸
    再復 札券符 募雇 溶液 混乱 導訓授 講課 栄豊 賃価額 肯承 逆裏 輸移 灯照 菓甘 損減 級階 順第`,
  n1: `閣宮 護衛援 策企提 裁審 監視審 揚挙 江津 阪岡 免避 遺跡 携搭`,
};

const SYNONYM_GROUPS = Object.values(SYNONYM_GROUPS_BY_SECTION).join(' ').split(/\s+/);

const getSynonyms = memoize((character: string): string =>
  SYNONYM_GROUPS.filter((group) => group.includes(character)).join(''),
);

export function areSynonyms(firstCharacter: string, secondCharacter: string): boolean {
  return getSynonyms(firstCharacter).includes(secondCharacter);
}
