// Wording that shuffled, text-only choices cannot carry. An item is held to every language's
// patterns, since exams mix languages and one language's patterns do not match another's text.

/** A choice that stands for other choices. */
export const ALL_OR_NONE = [
  /\b(all|none|any|both|either|neither) (of (the )?|the )above\b/i,
  /^(all|none|any|both|either|neither) (of )?(these|them)\b/i,
  /^(all|none|both|neither) (of )?(the )?(other |listed |given )?(choices|options|answers)( (are|is) (correct|true))?\.?$/i,
  /^(both|neither|(all|both|none) are (correct|true))\.?$/i,
  /上記|[上前]述|以上の(すべて|全て|いずれ|どれ)/,
  /^(これらの?)?(すべて|全て|いずれ|どれ|どちら|両方)(も|とも|が|で[もは]|にも)?(正しい|正しくない|正解|誤り|誤っている|ない|該当しない|当てはまらない)?。?$/,
  /\b(todas|todos|ningun[ao]|nenhuma?) (de )?([dl]?[ao]s) anteriores\b/i,
  /\b(toutes|aucune) (les|des|de ces|ces) (réponses|propositions)\b/i,
  /\b(alle|keine[rs]?) (der )?(oben )?genannten\b/i,
  /以上(都|皆|均|全部)/,
];

/** A choice made of other choices' letters. */
export const LETTERS = [
  /^((both|either|neither) )?\(?[a-d][.)]?(, \(?[a-d]\)?)*,? (and|n?or) \(?[a-d][.)]?( only| above| are correct)?\.?$/i,
  /^[A-DＡ-Ｄアイウエ]([、と][A-DＡ-Ｄアイウエ])*(と|および|及び|または)[A-DＡ-Ｄアイウエ](の両方|のみ)?。?$/,
];

/** A letter that a writer put before a choice. */
export const LETTER_LABEL = /^\(?([a-dアイウエ])[.):．）] ?/i;

/** Text that points at a choice by its place. */
export const POSITION = [
  /\b([Oo]ption|[Cc]hoice|[Aa]nswer)s? \(?[A-D]\b/,
  /\b[Aa]nswer is \(?[A-D]\)?([.,]( |$)|$)/,
  /\b(first|second|third|fourth|last) (option|choice)\b/,
  /(選択肢|正解は) ?[A-DＡ-Ｄアイウエ](?![A-Za-zＡ-Ｚァ-ー])|選択肢 ?[1-4１-４]|(最初|最後|番目)の選択肢/,
];

/** A stem that leans on a picture or table. */
export const FIGURE = [
  /\b(figure|fig\.|diagram|exhibit|table) [A-Z]?-?\d/i,
  /\b(figure|diagram|graph|image|picture|chart) (above|below|shown)/i,
  /\b(shown in|refer to) the (figure|diagram|graph|exhibit)/i,
  /[次下上右左]の(図|表|グラフ)[にのはをでがか中、]|[下上右左]図|図に示|図 ?[0-9０-９]/,
];
