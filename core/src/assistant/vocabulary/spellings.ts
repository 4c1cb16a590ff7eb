/** Words that differ from another word only by an accent, rewritten before accents are stripped. */
export const ACCENT_REWRITES: [RegExp, string][] = [
  [/\b(?:un|son|mon) avc\b(?! d[eu])/g, 'stroke'],
  [/maïs/g, 'maize'],
  [/(?<!\p{L})thés?(?!\p{L})/gu, 'tea'],
  [/(?<!\p{L})tô(?!\p{L})/gu, 'toh'],
  [/sucrée?s?(?!\p{L})/gu, 'sweet'],
  [/\b(can['’]?t|cannot)\b/g, 'can not'],
  [/\bwon['’]?t\b/g, 'will not'],
  [/n['’]t\b/g, ' not'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\b1\/2 ?(heure|hour|hr|h)\b/g, '30 min'],
  [/\b(\d)[.,]5 ?(heures?|hours?|hrs?|h)\b/g, '$1 h 30'],
  [/[&+]/g, ' and '],
];

/** SMS, Pidgin and regional spellings, by standard form. */
// biome-ignore format: a vocabulary reads better as a paragraph
export const ABBREVIATIONS: Record<string, string> = {
  quoi: 'koi kwa qoi koua', sans: 'ss sns san', pour: 'pr pou', avec: 'avc ac avk avek',
  pas: 'pa', que: 'ke', qui: 'ki', quel: 'kel kelle quelle quels quelles', quand: 'kan qd',
  'quelque chose': 'qqch qqc qqchose kelkechoz kelkchose kekchose qlqch quelquechose',
  quelque: 'qq qlq kelke kelk qlque', pourquoi: 'pk pq pkoi prkoi pourkoi prq',
  comment: 'cmt cmnt koman komen coment commen comen cment', combien: 'cb cmb cbn combi konbien',
  'c est': 'cest', 'j ai': 'jai', 'je veux': 'jveu jveux jve', 'je peux': 'jpeu jpeux',
  'je fais': 'jfai jfais jfe', 'je suis': 'jss chui jsui jsuis chuis', 'je sais pas': 'jsp chepa',
  'j aime': 'jaime', 'n aime': 'naime', 'qu est ce que': 'keske keskon kesk keski', 'qu est': 'quest',
  'est ce que': 'eske esk eskon', 'qu on': 'quon kon', 'y a': 'ya', 'd eau': 'deau', 'l eau': 'leau',
  'd ail': 'dail', 'l ail': 'lail', veux: 'veu vx', peux: 'px', fait: 'fe', trop: 'tro tp trp',
  beaucoup: 'bcp', temps: 'tps tmps', dans: 'ds', demain: '2m1 2main dmain dem1 dm1',
  'aujourd hui': 'ajd auj aujourdhui ojd ojourdui', 'ce soir': 'cesoir', soir: 'swar soire soiree',
  petit: 'petits pti ptit ptt', dejeuner: 'dej dejeune', diner: 'dine', manger: 'mange mangent mangeons mangez manges',
  aime: 'aiment aimons aimez aimes', pasta: 'pates', spices: 'epices', weekend: 'wkend wknd',
  min: 'mn mins minute minutes minit minits mnt', h: 'heure heures hour hours hr hrs',
  personnes: 'pers prsn', merci: 'mrc mci', bonjour: 'bjr', bonsoir: 'bsr', salut: 'slt cc',
  please: 'pls plz plss abeg biko stp svp pliz', thanks: 'thx tnx thanx tanx', riz: 'ri', jen: 'djen dien dieune', porc: 'por', vite: 'vit', thiep: 'thieb tieb tiep tchep tcheb', tajine: 'tagine tagines', 'petit dejeuner': 'ptidej ptitdej', 'tu as': 'tas', faim: 'fain', recette: 'recet rcette', repas: 'repa', plat: 'pla', leger: 'leje lejer', 'c etait': 'ct', liver: 'foie foies', your: 'ur',
  what: 'wat wetin wht wot', 'what is': 'whats wats watz wots', how: 'hw', with: 'wit wif wiv wth',
  without: 'witout wout widout withot wihout whitout', anything: 'owt anytin', nothing: 'nowt notin', waakye: 'waache wakye wache', koshari: 'koshery koshary kushari', chakchouka: 'shakshooka',
  'je mets': 'jmets jmet', 'je prends': 'jprends jprend', 'je prepare': 'jprepare', 'je cherche': 'jcherche', gras: 'gra',
  something: 'summat smth sth sumtin somtin sumthing smthg sumthin somethin',
  tonight: '2nite 2night tonite', tomorrow: '2moro 2morrow tmrw tmr tomoro 2mrw', today: '2day',
  breakfast: 'brekkie brekky bfast breaky', people: 'ppl pple', before: 'b4', the: 'di', that: 'dat', this: 'dis',
  'do not': 'dont', 'does not': 'doesnt', 'did not': 'didnt', 'is not': 'isnt aint', 'are not': 'arent',
  'have not': 'havent', 'should not': 'shouldnt', 'i am': 'im', 'i have': 'ive', want: 'wan wanna wants',
  another: 'anoda anodda anotha anuda', other: 'oda', autre: 'otre', 'd autre': 'dotre', plus: 'plu', congelateur: 'congelo congel',
  'give me': 'gimme', eat: 'eats eating', children: 'pikin pikins kids kid', vegetables: 'veg veggies vegs',
  fridge: 'frigo frigidaire refrigerateur refrigerator', because: 'cos coz cuz bcos', 'i do not know': 'idk dunno',
};

/** Rewrites that depend on neighbouring words. They run in order on normalised text. */
export const CONTEXT_REWRITES: [RegExp, string][] = [
  [/\b(de|du|le|au|sans|ni) mais\b/g, '$1 maize'],
  [/\b(du|un|le|au|mon|de|bon) the\b/g, '$1 tea'],
  [/\bthe (a la menthe|vert|noir)\b/g, 'tea $1'],
  [/\b(du|le|mon|un) to\b/g, '$1 toh'],
  [/\b(trop|truc|chose de|plat|dejeuner|gouter) sucree?\b/g, '$1 sweet'],
  [/\bpasta d (?=arachide)/g, 'pate d '],
  [/\b(c|ce|se) (?=quoi|trop|bon|pas|combien|comment|dangereux|grave)/g, 'c est '],
  [/(^|[a-z|] )g (?=d[eu]s?\b|pas|plus|trop|mis|faim|que|une?\b|envie|\d)/g, '$1j ai '],
  [/\b(what|it|that|there|how|where|who|he|she) s\b/g, '$1 is'],
  [/\bmo[iy]n? ?mo[iy]n?\b/g, 'moinmoin'],
  [/\b(du|le|de|sans|what is) yet\b/g, '$1 yeet'],
  [/\b(chest|back|stomach|belly|body|in|have|the|my) pains?\b/g, '$1 ache'],
  [/\b(can|do|are|r|thank|will|could) u\b/g, '$1 you'],
  [
    /\b(?:leave|keep|take|cut) ((?:\w+ ){1,5})(?:out|away)\b(?! (?:overnight|all|for|on|to|of the (?:fridge|freezer)))( of \w+)?/g,
    'without $1',
  ],
  [/\b(\d{3}) ?f\b/g, '$1 fahrenheit'],
  [/\bkeeps? (?!cooking|frying)(\w{3,}ing)\b/g, 'is always $1'],
  [/\bcomment (?:faire|on fait|je fais) pour\b/g, 'comment'],
  [
    /\b(kidney|liver|heart|stomach|sugar) (issue|problem|trouble|condition|patient)s?\b/g,
    '$1 disease',
  ],
  [/\bhow about\b/g, 'what about'],
  [
    /\b(salt|pepper|oil|water|sugar|maggi) (?:(?:don|dey|is|was|way|for|in|my|the|this|soup|stew) ){0,5}too (?:much|plenty)\b/g,
    'too much $1',
  ],
  [
    /\b(sel|piment|huile|eau|sucre|cube) (?:la )?(?:a|est) (?:trop (?:beaucoup|depasse|monte|rentre)|depasse|beaucoup)\b/g,
    'trop de $1',
  ],
  [
    /\b(nut|peanut|egg|dairy|milk|lactose|gluten|wheat|fish|pork|sugar|flour|onion|oil)(?:free|less)\b/g,
    '$1 free',
  ],
  [/(?<!my )\bgf\b/g, 'gluten free'],
  [/\bi m\b/g, 'i am'],
  [/\b(i|we) ve\b/g, '$1 have'],
  [/\bs il (te|vous) plait\b/g, 'please'],
  [
    /\b(2|to) (?=(spicy|salty|much|hot|thick|watery|oily|sour|sweet|bitter|soft|hard|heavy|long|peppery)\b)/g,
    'too ',
  ],
  [
    /\b4 (?=dinner|lunch|breakfast|supper|tonight|today|tomorrow|me\b|my\b|the\b|\w+day\b)/g,
    'for ',
  ],
  [/\b(go|fit|want|dey|no|we|make i) chop\b/g, '$1 eat'],
  [
    /\b((?:any|anything|everything|all|whatever)(?: \w+){0,3}) but\b(?! (?:with|i|we|make)\b)/g,
    '$1 except',
  ],
];

// biome-ignore format: a vocabulary reads better as a paragraph
export const NUMBER_WORDS: Record<string, number> = {
  un: 1, une: 1, deux: 2, trois: 3, quatre: 4, cinq: 5, six: 6, sept: 7, huit: 8, neuf: 9, dix: 10,
  onze: 11, douze: 12, treize: 13, quatorze: 14, quinze: 15, seize: 16, vingt: 20, trente: 30,
  quarante: 40, cinquante: 50, soixante: 60, cent: 100, dizaine: 10, douzaine: 12, quinzaine: 15,
  vingtaine: 20, trentaine: 30, quarantaine: 40, one: 1, two: 2, three: 3, four: 4, five: 5, seven: 7,
  eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15,
  sixteen: 16, seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40,
  fourty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100,
};
