/**
 * Turns of phrase whose words would mislead the parser, with their plain meaning. They run in order
 * on the tokens of a message, and never on names.
 */
export const IDIOM_REWRITES: [RegExp, string][] = [
  // Dictation has no punctuation, so connectives mark its clauses.
  [
    /(?<=\w) (?=(?:so (?!much|many|that)|because|donc|alors|parce qu|fait que ca)|(?:and|et|pis) (?:i|we|now|je|j|on|maintenant) )(?=\w+ \w+ \w)/g,
    ' | ',
  ],
  // Fear of waste and boredom with one method do not refuse the food.
  [
    /\b(?:do not want|veux pas|voudrais pas) (?:it|them|qu \w+|que ca)(?: \w+){0,3} (?:waste|spoil|rot|bad|off|gate\w*|pourri\w*|abime\w*|perde\w*)\b/g,
    'before it spoil',
  ],
  [
    /\b(?:tired of|bored of|marre de) (?:just |always |only |les |le |la |toujours )*(?:boiling|frying|faire bouillir|frire)\b/g,
    '',
  ],
  // "Anything with okra?" asks for okra; "anything with okra makes me ill" refuses it.
  [
    /(^|\bgot |\bhave |\bthere )anything with\b(?!.*\b(?:is|makes|will|gives)\b)/g,
    '$1something with',
  ],
  // A sleeping baby is not a question about feeding one.
  [
    /\b(?:le |mon |the |my )?(?:bebe|baby) (?:\w+ ){0,4}(?:dort|endormi\w*|sieste|asleep|sleeping|napping|sleep)\b|\bbaby is with\b/g,
    '',
  ],
  // "Four" alone is read as the English number.
  [/\bsans (?:le )?four\b/g, 'sans oven'],
  // "On the light side" and "my mum's side" name no side dish.
  [/\bon the (\w+) side\b/g, '$1'],
  [/\b((?:in|from) (?!a )\w+|s|our|his|her|their) side\b(?! dish)/g, '$1'],
  [
    /\bfreeze (?:\w+ ){1,2}(?:back|again)\b|\bback in(?:to)? the freezer\b|\bremettre au congelateur\b/g,
    'refreeze',
  ],
  [/\bkeep going\b/g, 'another'],
  // As a place name, Babi would share its stem with "baby".
  [/\bbabi\b/g, 'abidjan'],
  [/\bkell?[ey] well?[ey]\b/g, 'kelewele'],
  // "Soggy instead of crispy" replaces no food.
  [
    /\b(?:instead of|au lieu d[e]?) (?:buying|being|rising|crisp\w*|soft|fluffy|acheter|etre|gonfler)\b/g,
    '',
  ],
  // An adverb must not split a negative phrase: "je sais vraiment pas", "I don't really like".
  [
    /\b(?:vraiment|absolument|franchement|meme|toujours|surtout) (?=pas\b)|(?<=\bnot )(?:really|even|actually|particularly) /g,
    '',
  ],
  // Paraphrases of forms that the vocabularies already hold.
  [/\b(truc|chose de|plat|gouter|dejeuner|encas|cas) sale\b/g, '$1 savoury'],
  [/\bhow (?:spicy|peppery) (is|are) ([\w ]+)/g, '$1 $2 spicy '],
  [
    /\bwhat (?:kind|type|sort) of \w+ (is|are)\b(?! (?:best|good|used|in|needed|better)\b)/g,
    'what $1',
  ],
  [
    /\b(?:on boit|quoi boire|boire quoi|on boit quoi) avec [\w ]+|\bwhat (?:drink goes|to drink|\w+ (?:we|i) drink) with [\w ]+/g,
    'suggest a drink ',
  ],
  [/\bget ((?:\w+ ){1,4})out of\b/g, 'remove $1 from'],
  [/\bhad (?:a|her|my|our) baby\b/g, 'gave birth'],
  [/\bma chere\b/g, ''],
  // A quoted recipe is not a request for one.
  [
    /\brecipes? (?:\w+ ){0,3}?(?:says?|said|calls? for|asks? for|needs?|mentions?|want|requires?|lists)\b/g,
    'it needs',
  ],
  [
    /\b(?:la|ma|une|cette|les) recettes? (?:me )?(?:demande|dit|indique|parle|prevoit|exige|mentionne|veut|reclame)(?:nt)?\b/g,
    'il faut',
  ],
  [/\b(dans|in) (?:la|une|ma|cette|les|the|a|my|this) (?:recette|recipe)s?\b/g, '$1'],
  // Hunger and the weather are not an allergy, a way of storing food or a fault in a dish.
  [/\b(?:faim|hunger) (?:\w+ ){0,3}(?:tuer?|kill(?:ing)?|finish)\b/g, 'faim'],
  [
    /\b(?:it is|its|i am|so) (?:\w+ )?(?:freezing|boiling)(?! over)(?: outside)?\b|\b(?:ca|on|il) (?:caille|gele)\b/g,
    '',
  ],
  [
    /\b(?:cold|this heat|sun|weather|harmattan|rain) (?:is |dey )?(?:too much|too hot|so hot)\b/g,
    '',
  ],
  [
    /\b(?:hot|cold|rainy|chilly|this) weather\b|\bil fait (?:\w+ )?(?:chaud|froid)(?: dehors)?\b/g,
    '',
  ],
  // A surplus is a food to use, not one to refuse.
  [
    /\b(gave me|gave us|given me|bought|brought|harvested|have|got|sent me) (?:way |far )?too (?:much|many)\b(?! (?:salt|oil|water|pepper|chill?i|sugar|maggi|spices?|heat))/g,
    'i have',
  ],
  [
    /\b(?:donne|achete|ramene|recolte|offert|paye|pris|apporte) (?:beaucoup )?trop (de|d)\b(?! (?:sel|huile|eau|sucre|cube|poids))/g,
    'j ai $1',
  ],
  // Where a food is kept matters only if the message goes on to ask about its keeping.
  [
    /\b((?:j ai|on a|reste|y a|i have|we have|i get|got|there is|plenty)(?: \w+){0,8}) (?:au|du|from the|out of the|dans le|dans mon|in the|in my|for my|for) (?:congelateur|freezer|store)\b(?!.*\b(?:depuis|since|ago|days?|jours?|semaines?|weeks?|mois|months?|still|encore|how|comment|combien|safe)\b)/g,
    '$1',
  ],
  [/\b(?:mon|ma|my) (fridge|placard|cuisine|kitchen|cupboard|garden|jardin|studio|room)\b/g, '$1'],
  [
    /\b(?:vue? |saw |seen )?(?:sur|on|from) (?:tiktok|youtube|instagram|insta|facebook|whatsapp)\b/g,
    '',
  ],
  [
    /\b(?:devenue?s?|fini en|turned (?:in)?to|became) (?:de la |une |comme )?(?:bouillie|puree|porridge|paste|pap)\b/g,
    'mushy',
  ],
  // In northern England, tea is the evening meal.
  [/\bfor (?:us|our|me|my) tea\b|\bfor tea(?= tonight)/g, 'for dinner'],
  // Inexperience is not a refusal, and a repeated refusal must not attach to another food.
  [
    /\b(?:jamais|never) (?!manger|de |d |du |eat|touch|use |want|give|serve|put |have |take )(?=.*\b(?:comment|how)\b)/g,
    '',
  ],
  [
    /(\b(?:without|finished|finish|out of|cost)\b.*) (?:does not|do not|no) (?:need|use) (?:it|am|them|any)\b/g,
    '$1',
  ],
  // The time of a purchase is not the meal asked for.
  [
    /\b((?:achete|apporte|donne|pris|paye|ramene|trouve|recu|peche|bought|got|caught|brought)(?: \w+){0,7}) (?:ce matin|this morning)\b/g,
    '$1',
  ],
  [
    /\b(?:ce matin|this morning) ((?:\w+ ){1,3}(?:achete|pris|paye|ramene|bought|got|brought))\b/g,
    '$1',
  ],
  // A food that has become dear is one to do without.
  [
    /\b(\w+) (?:don cost|too cost|dey cost|(?:is|are) (?:too|so) (?:expensive|dear|costly)|(?:est|sont|coute|coutent) (?:devenue?s? )?trop chere?s?)\b/g,
    'without $1',
  ],
  // A baby's ceremony and a job in health care are not medical questions.
  [
    /\b(?:(?:my|a|our|the) )?(?:new )?babys? (?:s )?(?:outdooring|naming|christening|shower|dedication|baptism)\b/g,
    'ceremony',
  ],
  [/\b(?:bapteme|naissance|sortie) (?:de|du) (?:\w+ )?bebe\b/g, 'ceremonie'],
  [/\b(?:shift|work|working|travaille|garde|bosse) (?:\w+ ){0,3}(?:hospital|hopital)\b/g, 'work'],
  [/\b(?:make|get|need|want) (?!a |some )((?:\w+ ){1,4})(?:to )?ripe\b/g, 'ripen $1'],
  [
    /\b(nepa|phcn|ecg|kplc|eskom|eneo|senelec|cie|snel|sbee|sonabel|edm|they|dem) (?:\w+ ){0,2}(?:(?:took|take|taken) (?:the )?light|coupe)\b/g,
    'outage',
  ],
  [/\blast (?=december|january|week|month|year|summer|christmas|time|\w+day\b)/g, ''],
  [/\b(?:at last|au secours|a l aide|what did i do wrong|what am i doing wrong)\b/g, 'help'],
  [
    /(?<!\b(?:la|les|des|aux|ma|mes|ses|sa|de|en|une|deux|vos|the) )\bmains?\b(?! (?:course|dish|meal))/g,
    'main course',
  ],
  [/\bpoulet (?:dege|d g|deje)\b/g, 'poulet dg'],
  [/\b(\d+)(g|gr|kg|ml|cl|oz|lbs?)\b/g, '$1 $2'],
];
