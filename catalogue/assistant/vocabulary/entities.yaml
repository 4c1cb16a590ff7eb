# Phrases by entity type and value. Plurals match, and `word*` is a prefix.
# Foods, dishes and the countries' own names come from the catalogue.

meal:
  breakfast: petit dejeuner, pdj, breakfast, brunch, ndekki, matin, matinee, morning
  lunch: dejeuner, lunch, lunchtime, midi, noon, midday, afternoon
  dinner: diner, souper, dinner, supper, dinnertime, soir, evening, night, for tea
weekday:
  "0": lundi, lun, monday, on mon
  "1": mardi, tuesday, next tue, tue night, tue lunch, tue dinner, tue evening
  "2": mercredi, merc, wednesday, wed, weds
  "3": jeudi, thursday, thurs, thur, thu
  "4": vendredi, vend, friday, fri
  "5": samedi, saturday, sat
  "6": dimanche, sunday, dim, sun, dominical
relative_day:
  "0": aujourd hui, today
  "1": demain, tomorrow
  "2": apres demain, day after tomorrow, next tomorrow
day_shift:
  "1": au lendemain, 1 jour, un jour, a day, one day, the next day, the day after, the following day
  "2": de deux jours, de 2 jours, by two days, by 2 days
period:
  this_week: jusqu a dimanche, d ici dimanche, until sunday, till sunday, cette semaine, la semaine, ma semaine, this week, the week, my week
  next_week: semaine pro, semaine prochaine, la semaine prochaine, la semaine pro, la semaine d apres, la semaine
    suivante, la semaine qui vient, next week, the week after, coming week, et la prochaine, et la
    suivante, celle d apres, and the one after, following week
  weekend: weekend, week end
ordinal:
  "0": le premier, la premiere, du premier, au premier, 1er, 1ere, le 1, numero 1, the first, first
    one, 1st, number 1, number one, top one, that first, celui du haut
  "1": deuxieme, le second, la seconde, 2e, 2eme, le 2, numero 2, the second, second one, 2nd, number
    2, number two, du second, middle one, celui du milieu, that second
  "2": troisieme, 3e, 3eme, le 3, numero 3, third, 3rd, number 3, number three, le dernier, la
    derniere, du dernier, the last, last one, bottom one, that last
number:
  "0.5": demi, demie, half
  "2": deux, two
  "3": trois, three
  "4": quatre, four
  "5": cinq, five
  "6": six
  "7": sept, seven
  "8": huit, eight
  "9": neuf, nine
  "10": dix, dizaine, ten
  "11": onze, eleven
  "12": douze, douzaine, twelve
  "13": treize, thirteen
  "14": quatorze, fourteen
  "15": quinze, quinzaine, fifteen
  "16": seize, sixteen
  "17": seventeen
  "18": eighteen
  "19": nineteen
  "20": vingt, vingtaine, twenty
  "30": trente, trentaine, thirty
  "40": quarante, quarantaine, forty, fourty
  "50": cinquante, fifty
  "60": soixante, sixty
  "70": seventy
  "80": eighty
  "90": ninety
  "100": cent, hundred
servings:
  "1": pour moi seul, pour moi seule, pour moi tout seul, pour moi toute seule, pour une personne,
    just for me, for one person, pour une seule personne, for just me, rien que pour moi
minutes:
  "15": quart d h, quart dheure, quarter of an h
  "30": demi h, demie h, half an h, half h, 0.5 h
  "45": trois quarts d h, 3 quarts d h, three quarters of an h
  "60": une h, one h, an h
  "90": une h et demie, 1 h et demie, an h and a half, h and a half
measure:
  g: g, gr, gramme, gram
  kg: kg, kilo, kilogramme, kilogram
  oz: oz, ounce
  lb: lb, lbs, pounds of, pound of
  ml: ml, millilitre, milliliter
  cl: cl, centilitre
  l: litre, liter
  tsp: cuillere a cafe, cuilleree a cafe, petite cuillere, c a c, c a cafe, cac, teaspoon, tea spoon,
    tsp
  tbsp: cuillere a soupe, cuillere, cuilleree, c a s, c a soupe, tablespoon, spoon, tbsp
  cup: tasse, cup
  glass: verre, glass, glasses
  celsius: celsius, centigrade, degres c, degrees c
  fahrenheit: fahrenheit, farenheit, degres f, degrees f
  gas_mark: thermostat, gas mark
currency:
  XOF XAF GNF CDF RWF BIF DJF KMF CHF: franc, f, fr, frs, fcfa, cfa, f cfa, francs cfa, balles
  EUR: euro, eur
  GBP: quid, gbp, pounds, livres sterling
  USD CAD: dollar, usd, bucks
  NGN: naira, ngn
  MAD: dirham, dh, dhs
  GHS: cedi, ghs, ghc
  KES TZS UGX: shilling, ksh, kes, bob
  DZD TND LYD: dinar
  ZAR: rand
  ETB: birr
dish_type:
  starter: entree, hors d oeuvre, starter, appetizer, appetiser, first course
  main: plat principal, plat de resistance, plat complet, main course, main dish, main meal, a main,
    un plat principal, un plat de resistance, un plat complet, plats principaux
  side: accompagnement, garniture, side, side dish, accompaniment, a side, sides for, side for, side
    to, what side, which side
  soup: soupe, potage, veloute, soup, broth
  snack: bouchee, pour un cocktail, cocktail party,
    gouter, en cas, encas, collation, grignot*, apero, aperitif, amuse gueule, amuse bouche,
    casse croute, snack, nibble, small chops, finger food, street food, munch, teatime, tea time,
    bitings, a picorer, canapes, elevenses, small chop
  dessert: dessert, douceur, sucrerie, patisserie, sweet, sweet tooth, pudding, gourmandise
  drink: boisson, boire, jus, cocktail, soif, rafraichissement, tisane, drink, juice, beverage,
    smoothie, thirsty, mocktail, sip
style:
  salad: salade, salad, crudites
  stew: ragout, mijote, mijotee, sauce, stew, stewed, casserole
  grill: grillade, grille, grillee, griller, braise, braisee, barbecue, bbq, braai, grill, grilled
  skewer: brochette, skewer, kebab
  fried: frit, frite, friture, frire, fried, fry, frying, deep fried
  baked: oven, roti, rotie, gratin, bake, baked, roast, roasted
  steamed: vapeur, steamed
  porridge: bouillie, porridge, de mou, plat mou, facile a macher, something soft, easy to chew
  fritter: beignet, fritter, doughnut, donut
  cake: gateau, cake
  biscuit: biscuit, sable, cookie
  pancake: crepe, galette, pancake
  sandwich: sandwich
  omelette: omelette, omelet
  meatball: boulette, meatball
  curry: curry, cari
  pie: tourte, tarte, chausson, pie, tart
  swallow: swallow
  one_pot: une seule marmite, une seule casserole, une seule poele, plat unique, tout en un, peu de
    vaisselle, one pot, one pan, single pot, single pan, one burner, un seul feu
  cooling: rafraichissant, rafraichissante, rafraichir, fraiche, bien frais, de frais, fait chaud,
    fait trop chaud, fait tres chaud, canicule, cette chaleur, plat froid, repas froid, refreshing,
    hot day, hot weather, hot afternoon, heatwave, this heat, chilled, something cold, cool me down,
    so hot outside
  warming: fait froid, temps froid, jour de pluie, temps de pluie, il pleut, hiver, reconfortant,
    reconfortante, qui rechauffe, se rechauffer, me rechauffer, nous rechauffer, cold day, cold
    weather, rainy, is raining, is cold, winter, warming, comfort food, comforting, cosy,
    cozy
  portable: school lunch, i pack, to pack, lunchbox, lunchboxes, lunch box, packed lunch, gamelle, for the road,
    emporter, pique nique, piquenique, pour la route, pour le voyage, potluck, pot luck,
    picnic, road trip, take to work, take to the office, bring and share, on the go, long journey
quality:
  quick: a la bourre, chrono, en deux temps, illico, deux deux, kia kia, now now, pronto, time is
    short, time is tight, temps presse, manque de temps, throw together, whip up, debordee, deborde,
    rien de temps, quelques min, few min, fastest, quickest, knackered, worn out, no energy, pas la
    force, tout de suite, right now, rapide, rapidement, rapido, vite, vite fait, express, presse,
    pressee, fissa, chap chap, sur le pouce, peu de temps, en vitesse, derniere min, quick, quickly,
    quickie, fast, speedy, hurry, rush, rushed, asap, sharp sharp, short on time, short of time,
    little time, pressed for time, in no time, last min, running late, en retard, jiffy, fatigue,
    fatiguee, creve, crevee, epuisee, flemme, exhausted, lazy, busy, haraka, vitesse, pas trainer,
    noki noki, mbangu, bzerba, fast fast, quick quick, shap shap, chap, shattered, naze, claquee,
    quicker, faster, plus court, moins de temps, least time, shortest
  slow: long, longue, longtemps, temps, time, forever, ages, des h, traine
  light: reste pas sur, pas sur le ventre, facile a digerer, easy to digest, on the tummy, weigh me
    down, waistline, guilt free, fitness, garder la forme, keep fit, kilos a perdre, trop manger,
    overate, overeaten, petite faim, not very hungry, not that hungry, pas tres faim, pas trop faim,
    a light, un regime, mon regime, my diet, cut calories, cutting calories, fewer calories, moins
    de calories, pese pas, sur l estomac, on the stomach, lightest, watching my figure, counting
    calories, detox, leger, legere, legerement, light, allege, dietetique, minceur, sain, saine,
    equilibre, digeste, peu calorique, peu gras, peu de calories, faible en calories, la ligne, ma
    ligne, au regime, healthy, lite, lean, low calorie, low cal, low fat, low in fat, low in
    calories, on a diet, dieting, watching my weight, maigrir, mincir, perdre du poids, perte de
    poids, lose weight, losing weight, weight loss, slimming, slim, lighter, healthier, fewest calories,
    least calories, lowest in calories, avec peu d huile,
    pas trop d huile, moins d huile, little oil, less oil, not much oil
  heavy: lourd, lourde, gras, grasse, calorique, copieux, copieuse, consistant, bourratif,
    nourrissant, cale, grossir, huileux, heavy, greasy, oily, fatty, fattening, rich, hearty,
    filling, tient au corps
  festive: banquet, buffet, gala, grand plat, plat d honneur, mettre le paquet, maouloud, mawlid,
    tamkharit, saint valentin, valentine, fete des meres, mother s day, jour de l an, detty
    december, coming over, entertain*, wow, showstopper, outdooring, engagement, dot, fiancailles,
    communion, retrouvailles, grand repas, les petits plats, en amoureux, romantique, romantic, date
    night, show off, gathering, get together, thanksgiving, graduation, fete, festif, festive,
    festin, feter, invite, invitee, recois, recevoir, recoit, recevons, reception, anniversaire,
    anniv, nouvel an, magal, occasion, grand jour, impressionner, epater, party, feast, celebrat*,
    guest, visitor, birthday, new year, impress, special, holiday, anniversary, hosting,
    housewarming, cremaillere, ruracio, lobola, enkutatash, timkat, meskel, yennayer, achoura,
    reunion de famille, family reunion, in laws, beaux parents, belle famille, fancier, fait
    honneur, faire honneur, mon patron, my boss
  easy: sais rien faire,
    facile, simple, debutant, debutante, inratable, easy, beginner, basic, effortless, easier,
    simpler, easiest, sans effort, debute, debuter, novice, sais pas cuisiner, jamais cuisine,
    apprends a cuisiner, nul en cuisine, nulle en cuisine, peu d ingredients, simplest, can not
    cook, new to cooking, learning to cook, never cooked, foolproof, few ingredients,
    straightforward
  complex: complique, compliquee, difficile, prise de tete, complicated, difficult, fuss, stress,
    wahala, effort, faff, hassle, chichi, casse tete
  cheap: depenser moins, faire baisser, reduire la note, reduire les depenses, reduire mes depenses,
    reduire nos depenses, reduire le budget, des
    economies, spend less, cut costs, cut the cost, bring the total down, economique, abordable, budget, fauche, fauchee, bon marche, fin du mois, fin de mois, moins
    cher, galere, cheap, cheaper, affordable, inexpensive, broke, sapa, cheapest, skint, moins
    couteux, little money, peu d argent, peu de moyens, petit prix, presque rien, economiser, save
    money, economical, shoestring, least expensive, costs least, costs less, coute le moins, money
    is tight
  costly: cher, chere, couteux, argent, moyens, expensive, costly, money, pricey, too cost
  children: enfant, gosse, gamin, children, toddler, les petit, little ones, child friendly, school
    party, picky eater, fussy eater, tout petit
  protein: proteine, proteinee, hyperproteine, musculation, muscu, apres le sport, prise de masse,
    riche en proteines, protein, high protein, protein rich, rich in protein, gym, workout, bulking
  signature: plat national, emblematique, incontournable, le plus connu, celebre, national dish,
    iconic, famous, best known
occasion:
  iftar: ramadan, ramadhan, iftar, ftour, ftor, futari, ndogou, couper le jeune, rompre le jeune,
    rupture du jeune, rupture, my fast, the fast, our fast
  suhoor: suhoor, suhur, sahur, shour, souhour, kheud, daku
  eid_fitr: korite, aid, eid, aid el fitr, eid al fitr, sallah
  eid_adha: tabaski, aid el kebir, aid al adha, aid el adha, eid al adha, ileya, big sallah
  christmas: noel, reveillon, christmas, xmas
  easter: paques, easter
  ceremony: mariage, bapteme, ceremonie, ngente, wedding, naming, naming ceremony, ceremony,
    christening, baptism, owambe
diet:
  vegetarian: sans viande ni poisson, ni viande ni poisson, no meat or fish, without meat or fish,
    vegetarien, vegetarienne, vege, vegetarian, veggie, que des legumes, only vegetables,
    meatless, meat free
  vegan: vegan, vegane, vegetalien, vegetalienne, plant based, produits animaux, animal products
  pescatarian: pescetarien, pescetarienne, pescatarian, pescetarian, careme, lent
  halal: halal, hallal, musulman, musulmane, muslim
  kosher: casher, kasher, kosher, adventiste, adventist
  teetotal: non alcoholic, alcohol free, non alcoolise, non alcoolisee
  coeliac: coeliaque, celiaque, coeliac, celiac
  mild: mild, milder, plus doux, peu epice, peu pimente
category:
  produce: primeur, rayon legumes, greengrocer, mama mboga
  meat_fish: boucher, boucherie, poissonnier, poissonnerie, butcher, fishmonger
  spices_condiments: spices, condiment
country:
  AO: angolais, angolan, luanda, benguela, huambo, cabinda, lobito, ovimbundu, kimbundu
  BF: burkina, faso, burkinabe, burkinabais, ouaga, ouagadougou, bobo dioulasso, bobo, koudougou,
    banfora, mossi, gourounsi, hommes integres, ouahigouya, ouagalais
  BI: burundais, burundian, bujumbura, buja, gitega, kirundi
  BJ: beninois, beninese, cotonou, porto novo, abomey, ouidah, parakou, dahomey, fon, goun, bariba,
    bohicon, natitingou
  BW: botswanais, botswanan, motswana, batswana, tswana, setswana, gaborone, francistown
  CD: congo, congolais, congolese, rdc, drc, congo kinshasa, republique democratique du congo,
    democratic republic of congo, democratic republic of the congo, zaire, zairois, kinshasa, kin,
    kinois, lubumbashi, goma, bukavu, kisangani, kivu, katanga, kasai, luba, lingala, bakongo,
    matadi, kananga, mbuji mayi, mbandaka
  CF: centrafricain, republique centrafricaine, rca, bangui, banguissois, sango, gbaya
  CG: congolais, congolese, congo brazzaville, congo brazza, republique du congo, republic of congo,
    republic of the congo, brazzaville, brazza, pointe noire, bakongo, dolisie
  CI: ivoirien, ivorian, ivory coast, cote divoire, ivoire, civ, abidjan, abidjanais, bouake,
    yamoussoukro, yakro, yopougon, cocody, treichville, korhogo, daloa, san pedro, bassam, baoule,
    agni, senoufo, ebrie, dioula, abobo, adjame, gagnoa, abengourou
  CM: camerounais, cameroonian, camer, kmer, mboa, douala, yaounde, bafoussam, bamenda, garoua,
    maroua, kribi, limbe, buea, bamileke, bamoun, bassa, beti, ewondo, sawa, dschang, ngaoundere,
    foumban, bertoua
  CV: capverdien, cap verdien, cape verdean, cabo verde, cabo verdean, praia, mindelo
  DJ: djiboutien, djiboutian, tadjourah
  DZ: algerien, algerian, dz, alger, algiers, algerois, oran, oranais, constantine, annaba, tlemcen,
    setif, bejaia, tizi ouzou, kabyle, kabylie, chaoui, blida, batna, biskra, ghardaia,
    constantinois
  EG: egyptien, egyptian, caire, cairo, alexandrie, alexandria, louxor, luxor, assouan, aswan, giza
  ER: erythreen, eritrean, asmara, massawa, tigrinya, habesha
  ET: ethiopien, ethiopian, addis, addis abeba, addis ababa, gondar, harar, amhara, oromo, tigray,
    gurage, habesha, bahir dar, mekelle, dire dawa, hawassa, lalibela
  GA: gabonais, gabonese, libreville, port gentil, franceville, fang, myene, punu, oyem, lambarene
  GH: ghaneen, ghanaian, ghanian, accra, kumasi, tamale, takoradi, cape coast, ashanti, asante, akan,
    fante, ewe, dagomba, tema, volta, koforidua, bolgatanga
  GM: gambia, gambien, gambian, banjul, serekunda, mandinka
  GN: guineen, guinean, guinee conakry, guinea conakry, conakry, kankan, labe, kindia, nzerekore,
    fouta djallon, fouta djalon, soussou, susu, malinke, peul, peulh
  GQ: equato guineen, equatoguineen, equatoguinean, equatorial guinean, malabo, bioko, bubi
  GW: bissau, bissau guineen, bissau guinean, bijagos, balante, manjak
  KE: kenyan, kenyen, nairobi, mombasa, kisumu, nakuru, lamu, kikuyu, luo, luhya, kalenjin, maasai,
    masai, swahili, eldoret, malindi, kamba, kisii, nyeri
  KM: comorien, comorian, comoran, moroni, anjouan, moheli
  LR: liberien, liberian, monrovia, kpelle
  LS: lesothan, basotho, mosotho, sotho, maseru
  LY: libyen, libyan, lybie, lybien, tripoli, benghazi, misrata
  MA: marocain, moroccan, casablanca, casa, rabat, marrakech, marrakesh, fes, fez, fassi, tanger,
    tangier, agadir, meknes, essaouira, oujda, tetouan, souss, rif, chefchaouen, ouarzazate, safi,
    marrakchi
  MG: malgache, malagasy, madagascan, mada, antananarivo, tananarive, tana, tamatave, toamasina,
    majunga, merina
  ML: malien, malian, bamako, bamakois, tombouctou, timbuktu, segou, mopti, kayes, sikasso, gao,
    djenne, bambara, dogon, soninke, songhai, peul, peulh
  MR: mauritanien, mauritanian, nouakchott, nouadhibou, maure
  MU: mauricien, mauritian, ile maurice, port louis, rodrigues
  MW: malawien, malawite, malawian, lilongwe, blantyre, chewa
  MZ: mozambicain, mozambican, maputo, beira, nampula, zambezia
  NA: namibien, namibian, windhoek, ovambo, herero, himba
  NE: nigerien, niamey, zinder, agadez, maradi, zarma, djerma
  NG: nigerian, naija, 9ja, lagos, abuja, ibadan, kano, kaduna, enugu, calabar, owerri, onitsha,
    warri, abeokuta, sokoto, jos, anambra, akwa ibom, port harcourt, benin city, niger delta,
    yoruba, igbo, ibo, hausa, haoussa, efik, ibibio, edo, ijaw, urhobo, tiv, fulani, ilorin, ondo,
    ekiti, ijebu, uyo, maiduguri, lekki, ikeja, abia, bayelsa
  RW: rwandais, rwandan, rwandese, kigali, butare
  SC: seychellois, mahe, praslin
  SD: soudanais, sudanese, khartoum, omdurman, darfour, darfur, nubien, nubian
  SL: sierra leonais, sierra leonean, salone, freetown, krio, temne
  SN: senegalais, senegalese, galsen, teranga, dakar, dakarois, saint louis, thies, touba, kaolack,
    mbour, ziguinchor, casamance, casamancais, wolof, serere, diola, lebou, toucouleur, ndar,
    rufisque, sine saloum, saloum, pikine, sunugal
  SO: somalien, somali, somalian, somaliland, mogadiscio, mogadishu, hargeisa
  SS: sud soudan, sud soudanais, south sudanese, juba, djouba, dinka, nuer
  ST: sao tome, santomeen, sao tomeen, santomean, sao tomean
  SZ: swaziland, swazi, swati, mbabane, manzini
  TD: tchadien, chadian, n djamena, ndjamena, moundou, abeche
  TG: togolais, togolese, lome, kpalime, sokode, kara, kabye, ewe, atakpame, aneho
  TN: tunisien, tunisian, tunis, sfax, sousse, djerba, nabeul, bizerte, kairouan, monastir, gabes,
    mahdia, hammamet, sfaxien
  TZ: tanzanien, tanzanian, dar es salaam, dar es salam, dodoma, arusha, mwanza, zanzibar, zanzibari,
    chagga, swahili, tanga, moshi, pemba
  UG: ougandais, ugandan, kampala, entebbe, jinja, baganda, buganda, acholi, mbarara, gulu, mbale
  ZA: sud africain, sudafricain, south african, mzansi, johannesburg, joburg, jozi, soweto, pretoria,
    durban, cape town, le cap, cape malay, zulu, zoulou, xhosa, afrikaner, afrikaans
  ZM: zambien, zambian, lusaka, kitwe, ndola, bemba, lozi
  ZW: zimbabween, zimbabwean, zim, harare, bulawayo, shona, ndebele
region:
  west_africa: afrique de l ouest, ouest africain, west africa, west african
  north_africa: afrique du nord, nord africain, north africa, north african
  maghreb: maghreb, maghrebin, maghrebine, maghrebi, amazigh, berber, plat berbere, cuisine berbere
  east_africa: afrique de l est, east africa, east african
  horn_of_africa: corne de l afrique, horn of africa
  central_africa: afrique centrale, central africa, central african
  southern_africa: afrique australe, southern africa, southern african
  indian_ocean: ocean indien, indian ocean
  sahel: sahel, sahelien, sahelian
  tuareg: touareg, tuareg
# The foods in these phrases are not foods.
idiom:
  illness: has sugar, get sugar, got sugar, blood sugar, sugar level, sugar problem, ai le sucre, a
    le sucre, taux de sucre, sucre dans le sang, mere a du sucre, pere a du sucre, mari a du sucre,
    maman a du sucre, papa a du sucre, elle a du sucre, il a du sucre, liver disease, liver problem,
    fatty liver, kidney disease, kidney problem, probleme de coeur, heart problem, heart trouble
  other: morning tantie, morning auntie, evening tantie, evening auntie, night shift, de ce matin, la derniere fois, la premiere fois, the last time, the first time, for this side, good
    evening, good morning, good afternoon, good night, the night before, trop manger de, la
    prochaine fois, ah mince, oh mince, mince alors, mince j
# Criteria that the catalogue has no data for. Tantie says that she could not use them.
unsupported:
  criterion: riche en fer, riche en fibres, riche en vitamines, riche en calcium, de saison, micro onde, air fryer, airfryer, high fibre, high fiber, iron rich, rich in iron, high
    in iron, high in fibre, in season, seasonal, slow cooker, microwave, no chopping, sans couteau
