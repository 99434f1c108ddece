-- Folds width, and hiragana into katakana.
create or replace function as_katakana(p_text text) returns text language sql immutable as $$
  select translate(
    normalize(p_text, nfkc),
    'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねの'
      'はばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖゝゞ',
    'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノ'
      'ハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶヽヾ'
  )
$$;

create or replace function single_spaced(p_text text) returns text language sql immutable as $$
  select trim(regexp_replace(p_text, '[\s\u3000]+', ' ', 'g'))
$$;
