import { fullWidthKatakana } from '#contract/typing';
import type { Row } from '../../formats/sheets';

/** The headings that mean each field. Where a list has two of them, the earlier one wins. */
// prettier-ignore
const headings = {
  storeCode: ['店舗コード', '加盟店コード', '取扱店コード', '店舗番号', '加盟店番号', '店舗ID', '加盟店ID', '店コード', 'コード', 'store code', 'shop code', 'store id', 'code'],
  name: ['店舗名', '店名', '店舗名称', '加盟店名', '取扱店名', '取扱店舗名', '参加店舗名', 'お店の名前', '屋号', '施設名', '名称', '商号', '事業所名', '事業者名', '名前', 'store name', 'shop name', 'name', 'store', 'shop'],
  kanaName: ['店舗名フリガナ', '店舗名カナ', '店名フリガナ', '店名カナ', '名称カナ', 'フリガナ', 'ヨミガナ', 'ヨミ', '読み', '読み仮名', 'カナ', 'kana name', 'kana', 'reading'],
  category: ['業種', 'カテゴリ', 'カテゴリー', 'ジャンル', '業種名', '業種分類', '分類', '業態', 'category', 'genre'],
  area: ['地区', '地域', 'エリア', '地区名', '地域名', 'area', 'district', 'region'],
  address: ['店舗住所', '店舗所在地', '住所', '所在地', 'address'],
  note: ['備考', '注意事項', '特記事項', 'note', 'notes', 'remarks'],
  acceptance: ['取扱区分', '決済方式', 'ステッカー', 'acceptance'],
  active: ['利用可否', '取扱状況', '有効', 'active'],
  jpqrId: ['JPQR ID', 'JPQR店舗ID', '統一店舗識別コード', 'JPQR'],
  bankCode: ['金融機関コード', '銀行コード', '金融機関番号', '銀行番号', 'bank code'],
  branchCode: ['支店コード', '支店番号', 'branch code'],
  accountType: ['預金種目', '預金種別', '口座種別', '口座種類', '科目', 'account type'],
  accountNumber: ['口座番号', 'account number'],
  holderName: ['口座名義カナ', '口座名義フリガナ', '口座名義人カナ', '口座名義', '口座名義人', '受取人名', 'holder name', 'account holder'],
};

export type Field = keyof typeof headings;
export const fields = Object.keys(headings) as Field[];

/** The operator's choices: a heading, a column's number or letter, or '' to leave a field out. */
export type Mapping = Partial<Record<Field, string>>;

/** Each field's column, counted from 0. */
export type Columns = Map<Field, number>;

const meanings = new Map(
  fields.flatMap((field) => headings[field].map((text, rank) => [bare(text), { field, rank }])),
);
const bracketedNote = /[([【〔][^)\]】〕]*[)\]】〕]|※.*/gs;

/** Reads `name=2,category=業種`. */
export function parseMapping(options: string[]): Mapping {
  const entries = options.flatMap((option) => option.split(/,(?=\s*\w+=)/));
  return Object.fromEntries(
    entries.map((entry) => {
      const [, name = '', column = ''] = /^\s*(\w+)=(.*)$/s.exec(entry) ?? [];
      const field = fields.find((known) => bare(known) === bare(name));
      if (!field) {
        throw new Error(`--map ${entry}: write FIELD=COLUMN. The fields are ${fields.join(', ')}.`);
      }
      return [field, column.trim()];
    }),
  );
}

/** How many fields a row names, which tells the header from titles and stores. */
export function countHeadings({ cells }: Row, mapping: Mapping): number {
  const chosen = Object.values(mapping).filter((column) => !isPosition(column));
  const known = new Set(cells.map((cell) => meaningOf(cell)?.field).filter(Boolean));
  return known.size + chosen.filter((heading) => indexOfHeading(cells, heading) >= 0).length;
}

export function mapColumns(header: string[], mapping: Mapping): Columns {
  const chosen: Columns = new Map();
  for (const field of fields) {
    if (mapping[field]) chosen.set(field, locate(header, field, mapping[field]));
  }
  const taken = new Set(chosen.values());
  const candidates = header
    .map((heading, index) => ({ index, ...meaningOf(heading) }))
    .filter(({ index }) => !taken.has(index))
    .sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0));

  const columns: Columns = new Map();
  for (const field of fields) {
    const [best, next] = field in mapping ? [] : candidates.filter((one) => one.field === field);
    if (best && next && best.rank === next.rank) {
      throw new Error(
        `Columns ${best.index + 1} and ${next.index + 1} could both be the ${field}. ` +
          `Choose one with --map ${field}=${best.index + 1}.`,
      );
    }
    const index = chosen.get(field) ?? best?.index;
    if (index !== undefined) columns.set(field, index);
  }
  return columns;
}

function locate(header: string[], field: Field, column: string): number {
  const byHeading = indexOfHeading(header, column);
  if (byHeading >= 0) return byHeading;
  if (!isPosition(column)) throw new Error(`--map ${field}=${column}: no column has that heading.`);
  return Number(column) ? Number(column) - 1 : column.toUpperCase().charCodeAt(0) - 65;
}

function isPosition(column: string): boolean {
  return /^([1-9]\d*|[a-z]|)$/i.test(column);
}

function indexOfHeading(cells: string[], heading: string): number {
  return cells.findIndex((cell) => bare(cell) === bare(heading));
}

/** Tries the whole heading, then without its bracketed note, then each part of a joined one. */
function meaningOf(heading: string): { field: Field; rank: number } | undefined {
  const withoutNote = heading.normalize('NFKC').replace(bracketedNote, '');
  const tries = [heading, withoutNote, ...withoutNote.split(/[・/、,&]|又は|または/)];
  const meaning = tries.map((text) => meanings.get(bare(text))).find(Boolean);
  const isReading = /フリガナ|カナ|ヨミ/.test(bare(heading));
  return meaning?.field === 'name' && isReading ? { ...meaning, field: 'kanaName' } : meaning;
}

function bare(heading: string): string {
  return fullWidthKatakana(heading)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
