export type SafetyTopic = 'gas' | 'fire' | 'electricShock' | 'flooding';

/** The fire brigade also answers for flooded homes. */
export const EMERGENCY_NUMBERS: Record<SafetyTopic, string> = {
  gas: '194',
  fire: '125',
  electricShock: '115',
  flooding: '125',
};

/** Each pattern matches normalized text from the start of a word. A final space ends the word. */
function compilePatterns(...patterns: string[]): RegExp {
  return new RegExp(` (${patterns.join('|')})`);
}

/** Matches up to two words between two others. */
const GAP = '( \\S+){0,2} ';

/** Names of services that contain a hazard's words. */
const HARMLESS_PHRASES = compilePatterns(
  `(نصب|خرید|تعویض)${GAP}(من|مون)و? ?ا?کسید`,
  '(اعلام|اطفا|اطفای|هشدار|اژیر|ضد|سنسور|دتکتور|حسگر|بیمه|کپسول|بعد از|پس از) ?(حریق|دود|اتش ?سوزی|اتش ?نشانی|نشتی? گاز)',
  '(جلوگیری از|پیشگیری از|محافظ|ضد) (برق|اب) ?گرفتگی',
  '(smoke|fire) (alarm|detector|extinguisher|door|pit|place|escape)',
  '(install|fit|replace)( a| the)? carbon monoxide',
  'flood ?light',
);

/** In these appliances "gas" is the refrigerant. */
const COOLING_APPLIANCES = compilePatterns(
  'کولر|اسپی?لی?ت|یخچال|فریزر|چیلر',
  'ac |air con|fridge|refrigerator|freezer|split',
);

const GAS_LEAK = compilePatterns(
  'نشتی? ?گاز',
  'نشتی? (از )?(لوله|شیر|شی?لنگ|کنتور|کپسول|علمک) گاز',
  `گاز${GAP}(نشتی? (?!یاب)|ترکید|سوراخ|پاره)`,
  'گاز (پس )?می ?(ده|دهد) ',
  `gas${GAP}leak`,
  'leak(s|ing) gas|nashti? gaz',
);

const PATTERNS_BY_TOPIC: Record<SafetyTopic, RegExp> = {
  // Fire is first: with both fire and gas, leaving matters more than closing a valve.
  fire: compilePatterns(
    'اتی?ش ?(سوزی|گرفت|می ?گیر|افتاد)|حریق|شعله ور|منفجر|انفجار',
    '(?<=^ )(اتی?ش( ?نشانی)?|دود|fire|smoke) $',
    'دود (می ?(کن|اد|اید|ده|زن)|کرد|بلند|زد|اومد|غلیظ|سیاه|از |پیچید|همه|در ?می|در ?اومد)|پر (از )?دود |بوی دود ',
    `بوی${GAP}سوخت(ه|گی)`,
    '(on|caught|catching|catches|a|house|kitchen|electrical) fire |fire in |flames (from|coming)',
    'smoke |smoking |burning smell|smells? (of |like )?(something )?burn|at[ai]sh ?(gereft|s[ou]+zi)',
  ),
  gas: compilePatterns(
    'بوی? ?(\\S+ )?گاز |گاز بو |گاز ?گرفتگی|گاز (گرفت(ه|ش|تش)? |پیچید)|(خفگی|مسمومیت) (با )?گاز',
    '(من|مون)و? ?ا?کسید',
    `(smell\\S*|odou?r)${GAP}gas |gas (smell|odou?r|poisoning)|monoxide|co (alarm|poisoning)`,
    'b[ou]+y?e? gaz',
  ),
  electricShock: compilePatterns(
    'برق ?(\\S+ (رو |را )?)?گرفت|برقم گرفت|برق می ?گیر|شوک (الکتریکی|برق)',
    `(بدنه|شیر|دوش|دستگیره|لباسشویی|یخچال)${GAP}برق ?(دار|می ?ده)`,
    'electrocut|electric(al)? shock|(got|get|getting|gave me|gives|gives me) (a )?shock|shock(ed|s)? (me|by|from)',
    'bargh ?gereft',
  ),
  flooding: compilePatterns(
    '(?<!راه |لوله )اب ?گرفتگی|سیلاب|سیل (اومد|امد|زد|راه|گرفت|$)|غرق اب|زیر اب رفت',
    `اب${GAP}(برداشت|ورداشت)`,
    '(رو|را|خونه|خانه|خونمون|جا|جارو|زمین|زیرزمین|پارکینگ) اب گرفت',
    `اب${GAP}(رو|را|جارو) گرفت`,
    '(خون|خان|اشپزخ|زیر ?زمین|پارکینگ|اتاق|انباری|واحد)\\S* پر (از )?اب ',
    `(لوله|شی?لنگ|شوفاژ|رادیاتور|منبع)\\S*${GAP}ترکیده? `,
    `flood|burst (water )?pipe|pipes?${GAP}burst|water (everywhere|all over)|l[ou]+leh? tere?kid`,
  ),
};

/** Returns the hazard that normalized `words` report, or null if they report none. */
export function findSafetyTopic(words: string[]): SafetyTopic | null {
  const text = ` ${words.join(' ')} `.replace(new RegExp(HARMLESS_PHRASES, 'g'), ' _');
  const topics = Object.keys(PATTERNS_BY_TOPIC) as SafetyTopic[];
  const hasGasLeak = GAS_LEAK.test(text) && !COOLING_APPLIANCES.test(text);
  return (
    topics.find(topic => PATTERNS_BY_TOPIC[topic].test(text) || (topic === 'gas' && hasGasLeak)) ??
    null
  );
}
