import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Encoding from 'encoding-japanese';
import Excel from 'exceljs';
import { afterAll, describe, expect, test } from 'vitest';
import { parseMapping } from './columns';
import { readStoreList } from './storeList';

const folder = mkdtempSync(path.join(tmpdir(), 'qrpay-list-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content, options = {}, name = 'list.csv') {
  writeFileSync(path.join(folder, name), content);
  return readStoreList(path.join(folder, name), { mapping: {}, ...options });
}
const detailsOf = ({ stores, problems }) => [...problems, ...stores.map(({ details }) => details)];

const [header, ...rows] = [
  '店舗コード,店舗名,フリガナ,業種,住所',
  '0012,㈱山﨑商店,ヤマザキ,"食品,雑貨",本町1-2',
  '0013,髙橋パン,タカハシパン,"食品,雑貨",駅前3',
];
const clean = [header, ...rows].join('\n');
const expected = [
  {
    storeCode: '0012',
    name: '㈱山﨑商店',
    kanaName: 'ヤマザキ',
    category: '食品,雑貨',
    address: '本町1-2',
  },
  {
    storeCode: '0013',
    name: '髙橋パン',
    kanaName: 'タカハシパン',
    category: '食品,雑貨',
    address: '駅前3',
  },
];
const separatedBy = (mark) =>
  clean.replace(/"[^"]*"|,/g, (text) => (text === ',' ? mark : text.slice(1, -1)));

test.each([
  ['UTF-8', clean],
  ['UTF-8 with a byte-order mark', `\ufeff${clean}`],
  ['CP932', Buffer.from(Encoding.convert(clean, { from: 'UNICODE', to: 'SJIS', type: 'array' }))],
  ["Excel's Unicode text", Buffer.from(`\ufeff${separatedBy('\t')}`, 'utf16le')],
  ['semicolons under a title with a comma', `一覧, 令和版\n${separatedBy(';')}`],
  ['CR LF', clean.replaceAll('\n', '\r\n')],
  ['CR', clean.replaceAll('\n', '\r')],
  ['a title and blank rows', `加盟店一覧,,,,\n\n${header}\n,,,,\n${rows.join('\n\n')}\n\n`],
  [
    'subheadings, a total and a note',
    `${header}\n【食品】\n${rows.join('\n')}\n合計,2店\n※4月現在`,
  ],
  ['the header on every page', [header, rows[0], header, rows[1]].join('\n')],
  [
    'other headings',
    clean.replace(header, 'ｺｰﾄﾞ,屋号（必須）,店舗名（カナ）,業種・カテゴリ,"所　在\n地"'),
  ],
  ['English headings', clean.replace(header, 'Store Code,NAME,kana_name,Category,Address')],
  [
    'half-width kana and hiragana',
    clean.replace('髙橋パン', '髙橋ﾊﾟﾝ').replace('ヤマザキ', 'やまざき'),
  ],
  ['a ditto mark', [header, rows[0], rows[1].replace('"食品,雑貨"', '〃')].join('\n')],
])('a list reads the same with %s', async (_, content) => {
  expect(detailsOf(await read(content))).toEqual(expected);
});

describe('a workbook', () => {
  async function readBook(fill, options?) {
    const book = new Excel.Workbook();
    fill(book);
    return read(Buffer.from(await book.xlsx.writeBuffer()), options, 'list.xlsx');
  }

  test('reads as Excel shows it: formatted zeros, rich text, formulas and merged cells', async () => {
    const list = await readBook((book) => {
      book.addWorksheet('表紙').addRow(['加盟店一覧']);
      const sheet = book.addWorksheet('名簿');
      sheet.addRows([
        ['加盟店一覧'],
        header.split(','),
        [
          12,
          { richText: [{ text: '㈱' }, { text: '山﨑商店' }] },
          'ヤマザキ',
          '食品,雑貨',
          '本町1-2',
        ],
        [13, '髙橋パン', { formula: 'PHONETIC(B4)', result: 'タカハシパン' }, null, '駅前3'],
      ]);
      sheet.getColumn(1).numFmt = '0000';
      sheet.mergeCells('A1:E1');
      sheet.mergeCells('D3:D4');
    });
    expect(detailsOf(list)).toEqual(expected);
  });

  test('past the limit of rows is refused', async () => {
    const rows = Array.from({ length: 100_001 }, () => [1]);
    await expect(readBook((book) => book.addWorksheet().addRows(rows))).rejects.toThrow(
      'over 100000 rows',
    );
  });

  test('with two lists needs one to be named', async () => {
    const twoLists = (book) =>
      ['東', '西'].forEach((name) => book.addWorksheet(name).addRows([['店名'], [`${name}屋`]]));
    await expect(readBook(twoLists)).rejects.toThrow('--sheet');
    expect(detailsOf(await readBook(twoLists, { sheet: '西' }))).toEqual([{ name: '西屋' }]);
  });
});

describe('columns', () => {
  test('of a list with no header are asked for, and its first row is then a store', async () => {
    await expect(read(rows.join('\n'))).rejects.toThrow('has no header');
    const mapping = parseMapping(['storeCode=1,name=B', 'kana_name=3,category=4,address=5']);
    expect(detailsOf(await read(rows.join('\n'), { mapping }))).toEqual(expected);
  });

  test('can be chosen by heading, or left out', async () => {
    const mapping = parseMapping(['name=おみせ,note=']);
    expect(detailsOf(await read('おみせ,備考\n魚辰,内緒', { mapping }))).toEqual([
      { name: '魚辰' },
    ]);
  });

  test("prefer the shop's name to the company's, and take no serial number as a code", async () => {
    expect(detailsOf(await read('No.,事業所名,店舗名\n1,辰巳水産,魚辰'))).toEqual([
      { name: '魚辰' },
    ]);
  });

  test('that could both be one field are not guessed', async () => {
    await expect(read('店名,フリガナ,代表者,フリガナ\na,b,c,d')).rejects.toThrow('Columns 2 and 4');
  });
});

const account = '銀行コード,支店コード,預金種目,口座番号,口座名義';
test.each([
  ['JPQR ID', '1.23457E+28', 'rounded by the spreadsheet'],
  ['住所', '本町1,2階', 'more cells than the header'],
  ['住所', '#N/A', 'formula error'],
  ['利用可否', 'たぶん', 'Must be one of'],
  [account, '1,1,普通,1234567,', 'without its holderName'],
  [account, '1,1,普通,12345678,ア', 'Must be 7 digits'],
  [account, '1,0,普通,1234567,ア', 'no branch 000'],
  [account, '1,1,普通,1234567,山田', 'must be in kana'],
])('a row with the %s %s is named, with the cause', async (headings, cells, cause) => {
  const { problems } = await read(`店名,${headings}\n\n魚辰,${cells}`);
  expect(problems).toEqual([{ row: 3, text: expect.stringContaining(cause) }]);
});

test.each([
  ['', 'list.csv', 'is empty'],
  [header, 'list.csv', 'no stores'],
  ['店名\n魚辰\n"喫茶\n花屋', 'list.csv', /Row 3 .* stray quotation mark/],
  [Buffer.from('d0cf11e0a1b11ae10000ff', 'hex'), 'list.xls', 'Save it as .xlsx'],
  ['not a zip', 'list.xlsx', 'not a workbook'],
])('a file that is no list is refused with the cause (%#)', async (content, name, cause) => {
  await expect(read(content, {}, name)).rejects.toThrow(cause);
});

test('a file past the limits is refused', async () => {
  await expect(read(`店名\n${'a\n'.repeat(100_001)}`)).rejects.toThrow('over 100000 rows');
  const file = path.join(folder, 'list.csv');
  truncateSync(file, 21 * 2 ** 20);
  await expect(readStoreList(file, { mapping: {} })).rejects.toThrow('over 20 MB');
});
