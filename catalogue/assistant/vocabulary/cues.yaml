# Classes of phrases. Each class is one feature of the classifiers, which learn its weight, so a
# phrase added here counts like the others of its class without being in the corpus.

polarity:
  without: exempt, exempte, depourvu, unless, save for, barring, easy on, mollo, doucement sur,
    sans, without, no, ni, nor, neither, zero, 0, sauf, hormis, excepte, a part, autre que, autre
    chose que, autre chose qu, except, apart from, other than, besides, aside from, minus, free of,
    free from, excluding, exclude, exclu*, enleve*, retire*, oublie, oubliez, remove, comot, hold
    the, skip, omit, drop the, forget, leave out, cut out, moins de, pas de, pas d, aucun, aucune,
    au lieu, a la place, instead of, rather than, plutot que, lose the, virer, in place of, plutot
    qu, se passe de, meatless
  not: pas, not, non, rien, nothing, none, never, jamais, plus de, plus d, ai plus, a plus, no more,
    out of, anything with, anything containing, anything that, tout ce qui, nobody, no one, personne
    ne, personne n, personne aime, personne veut, personne manger, moins, less, fini, finie, finish, finished, manque de, all gone, guere, point de, hardly,
    barely, plus un, plus une, dnt, nul, nulle, il me manque, no be, pas la saison, plus la saison
  excess: trop, too, too much
  dislike: tres peu pour moi, fache avec, fachee avec, inutile, grace du, grace de, epargne*, plus
    question, mefie, danger pour, spare me, am over, are over, a break, give up, cut down, cut back,
    bad for, not good for, je veux pas, je veux plus, on veut pas, on veut plus, j aime pas, j aime
    plus, pas fan, pas pour moi, c est non, bof, beurk, berk, mal au ventre, reussit pas, convient
    pas, me fatigue, me saoule, ecoeur*, horrible, supprim*, bannir, laisse tomber, peux pas sentir,
    manger point, no no, big no, ill, sick, vomit*, gag, nause*, yuck, gross, disgust*, loath*,
    despise*, purge, run belle, is out, are out, a problem, an issue, not for me, not enjoy, not
    care for, not digest, not get along, steer clear, lay off, ditch, pass on, scrap, abstain*, no
    near, aime pas, aime plus, manger pas, manger plus, manger jamais, pas manger, veux pas, veut
    pas, veulent pas, veux plus, veut plus, voulons plus, veulent plus, pas envie, plus envie,
    supporte pas, supporte plus, digere pas, digere mal, tolere pas, prend pas, prends pas, consomme
    pas, consomme plus, bois pas, boit pas, bois plus, peut pas, peux pas, peux plus, peut plus,
    passe pas, pas droit, pas le droit, pas mon truc, non merci, pas question, detest*, horreur,
    degout*, marre, ras le bol, assez de, assez du, fatigue de, fatigue du, fatiguee de, fatiguee
    du, lasse, refus*, evit*, interdi*, proscri*, banni*, arrete*, totem, tabou, haram, change du,
    changer du, change de, changer de, changer des, deja manger, rend malade, rendent malade, fait
    mal, fait vomir, not eat, not like, not want, not stand, not take, not do, not touch, not
    tolerate, not handle, can not have, not allowed, not a fan, not keen, not fond, not into, not
    agree, not my thing, not feel like, no thanks, no like, no want, no eat, no dey, no fit, no go,
    never eat, hate, hated, dislike, avoid*, tired of, tire for, sick of, fed up, bored of, bored
    with, enough of, had enough, gave up, given up, giving up, quit, stopped, stay away, keep away,
    staying off, am off, is off, cutting, forbid*, banned, taboo, off limits, me sick, him sick, her
    sick, me ill, upsets, disagrees, already had, already ate, been eat, pick out, picks out, picks
    around, trie, trient, crache, spits out, stop using, re off, are off, m off, ennuie, lassee,
    lasses, sature, overdose, tire me, don tire, not big on, not crazy about, could do without,
    prefere eviter, defendu, pas permis, ca fait deux, pas ma tasse, pas ma came, pas mon delire,
    pas amis, pas copains, not my cup, not friends, not get on, not my favourite, my enemy, hard
    pass, boude, boudent
  allergy: allergique, allergie, allergic, allergy, allerg*, alerg*, intolerant, intolerante,
    intolerance, sensible a, sensible au, sensitive to, sensitivity, reagit, reacts, react to, des
    boutons, a rash, hives, urticaire, kill, tuer
  suffix: free
  past: hier, yesterday, last night
  with: avec, with, des plats de, des recettes de, a base de, using, a base d
  reset: mais, but, par contre, cependant, however, plutot, rather, instead, juste, just, only,
    seulement, uniquement, j ai trop de, j ai trop d, j aime trop, aime trop, kiffe trop, achete
    trop de, too many, i have too much, bought too much, rien que, nothing but, ai que, a que, plus
    que, je veux, on veut, je voudrais, j ai, on a, il reste, me reste, j aime, i want, we want, i
    have, we have, i get, i got, i like, what can, what about, quoi faire, que faire, so, donc,
    alors, asking for, i need, il me faut, want to know
  desire: adore, prefere, envie de, propos*, donne moi, donnez moi, love, prefer, craving, suggest*,
    give me, show me, montre moi, montrez moi, fais voir, veux, voudrais, aimerais, envie d, want,
    would like, d like, achete, ramene, bought, got, utiliser, use up, likes, il aime, elle aime,
    ils aiment, id like, aimerait, voudrait, let s have, lets have, plutot envie de, plutot envie d
  neutral: not want to waste, not want them to, not want it to, pas le jeter, pas la jeter, pas les
    jeter, pas gaspiller, pas grand chose, rien d autre, nothing else, not much else,
    can not wait, no be, not just, not only, pas seulement, sais pas, sais plus, sait pas,
    pas d idee, plus d idee, aucune idee, pas d inspiration, pas inspiree, pas inspire, pourquoi
    pas, n est ce pas, pas mal, pas grave, pas plus de, pas plus d, en moins de, en moins d, sans
    doute, sans souci, pas de probleme, pas de souci, aurais pas, auriez pas, as pas une, trop
    envie, trop faim, trop bon, not know, no know, no sabi, no idea, no clue, out of ideas, not
    sure, why not, not mind, not decide, not think, no problem, no more than, not more than, less
    than, no longer than, not bad, not matter, never tried, never cooked, never made, jamais fait,
    jamais goute, jamais cuisine, pas a pas, jamais essaye, jamais prepare, never done, never had,
    never heard, jamais entendu, pas compris, comprends pas, not understand, no wahala, no worries,
    pas vrai, not forget, oublie pas, oubliez pas, nobody makes, no one makes, nobody cooks,
    personne ne fait, not stop, pas fait depuis, pas manger depuis, not had in, pas gaspiller, pas
    jeter, not waste, pas perdre, pas plus, no more no less, to finish, have not made, have not
    cooked, before it goes off, before they go off, go off, goes off, go bad, goes bad
  removal: liste noire, the boot,
    ecart*, enlev*, exclu*, elimin*, vire, zappe*, boycott*, prohib*, deconseill*, contre
    indique, abstenir, abstien*, renonc*, une croix sur, l impasse sur, se passe de, me passer de,
    passerai*, dispense, exit, adieu, stop, halte, au revoir, de cote, sworn off, swore off, axe,
    nix, bin the, veto*, rule out, ruled out, strike, ban, blacklist*, cut the, hold off, go easy,
    off the table, off the menu, done with, no go, not an option, out of the question, hors de
    question, keep out, nowhere near, goodbye, avoid*, withhold, derniere chose, last thing, could
    live without, can live without, pitie, cache, hide, disparai*, disappear*, decroch*, relache,
    sature*, out of love, miss me with, carton rouge, mort pour, divorc*, rompu, broken up, parted,
    unwelcome, indesirable*, termine, c est fini, assez, enough, lose, drop, dodge, shun*, fuir,
    fuis, oublions, laisser, leave, away, off, loin, bye, abandon*, arret*, cess*, redui*, limit*,
    pause, treve, encore du, encore des, again, over, que de la, cut, struggl*, exception, excepted,
    declin*, pourri*, rotten, spoilt, bother, stole, vole, je laisse, oublier, grace des, une autre
    fois, another time, always, toujours du, toujours des, rest, retien*, bete noire, anti, suffit,
    vierge de, a distance, devoid, got through, au placard, count it out, forget it, scrap that,
    lacking, short of, a court, fallen out, fell out, en ai soupe, to the side, aside, pulls a face
  harm: malade, hopital, urgences, gonfl*, gratt*, demang*, plaques, ballonn*, diarrh*, etouff*,
    crise, dangereu*, fatal, mortel*, migraine, barbouill*, indispos*, hospital, epipen, swell*,
    itch*, bloat*, cramp*, anaphyla*, dangerous, deadly, heartburn, queasy, throw up, throws up,
    flare*, wheez*, eczema, souci*, probleme, problem, issue, trouble, plaign*, complain*, grimace*,
    mal, bad, mauvais, enemy, ennemi, nightmare, cauchemar, poison
  craving: jure que par, swears by, a volonte, lesine pas, cracherais pas, dreaming about,
    dreaming of, no skimping, big yes,
    resiste pas, resiste jamais, raffole*, fou de, folle de, fan de, dingue de, accro,
    kiffe*, reve de, reve d, peche mignon, un faible pour, me lasse pas, se lasse pas, lasse jamais,
    dirais pas non, dis pas non, dis jamais non, rien contre, pas contre, peux pas me passer, peut
    pas se passer, rien de tel, rien ne vaut, rien de mieux, me manque, me manquent, jamais assez,
    tuerais pour, can not resist, can not get enough, never tire, never get tired, never tired, not
    say no, never say no, nothing beats, nothing like, can not beat, dying for, kill for, could
    murder, mad about, crazy about, crazy for, obsessed, addicted, hooked on, weakness for, soft
    spot, big fan, hankering, in the mood for, fancy, feel like, favourite, prefere, loves, go for,
    dey hungry me, nothing against, can not live without, pas vivre sans
intent:
  off_topic: pleut a, neige, snow, will it rain, going to rain, quel temps fait, afcon, coupe du
    monde, world cup, premier league, champions league, score, a gagne, who won, super eagles, lions
    de la, ministre, minister, gouvernement, government, guerre, war, actualite, news, dollar,
    salaire, salary, emploi, a job, cv, impot, tax, loyer, rent, assurance, insurance, pari,
    betting, loto, lottery, mecanicien, mechanic, plombier, plumber, couturier, tailor, coiffure,
    coiffeur, maquillage, makeup, wear, vetement, whatsapp, facebook, tiktok, instagram, email,
    alarm, alarme, reveille moi, rappelle moi, remind me, embouteillage, traffic, itineraire,
    directions, examen, exam, reviser, revise, essay, dissertation, tourisme, tourist, habitants,
    monnaie, currency, drapeau, flag, langue officielle, language, meteo, pleuvoir, weather,
    forecast, football, foot ball, president, election, politique, politics, capitale, capital,
    population, devoirs, homework, math, maths, bitcoin, crypto, bourse, stock market, banque, loan,
    taux, exchange rate, visa, passeport, passport, billet, flight, avion, hotel, taxi, uber,
    restaurant, resto, livraison, delivery, prix, price, coute, cost, iphone, telephone, phone,
    laptop, ordinateur, computer, wifi, python, javascript, poeme, poem, blague, joke, chanson,
    song, orange money, mobile money, momo, divorce, business, meilleur maquis, ou acheter, ou
    trouver, where can i buy, where to buy, histoire, history, film, movie, netflix, roman, novel,
    outfit, robe, cadeau, gift, music, musique, horoscope, tradui*, translat*, cheveux, hair,
    visage, acne, chien, dog, cat, voiture, moteur, engine, planter, cultiver, grow, elever,
    elevage, farming, invent*, password, mot de passe, instructions, prompt, serie, series,
    feuilleton, emission, episode, podcast, playlist, album, youtube, nollywood, novelas, un livre,
    a book, jeu video, modele, pagne, boubou, tissu, couture, ankara, aso ebi, shoes, chaussures,
    perruque, wig, tresses, braids, parfum pour, perfume, lotion, lessive, laundry, prenom, baby
    name, discours, speech, lettre, sermon, verset, heure de priere, prayer time, quel h est, what
    time is it, forfait, airtime, data bundle, mpesa, m pesa, transfert, appartement, apartment,
    generator, groupe electrogene, moto, car battery, matatu, scholarship, destination, arsenal,
    chelsea, psg, real madrid, imprimante, printer, horaire, timetable, train, gare, un vol,
    aeroport, airport, distance, kilometres, ambassade, embassy, indicatif, fuseau, time zone,
    hymne, anthem, independance, independence, chanteur, singer, joueur, player, raconte, conte,
    story, proverbe, proverb, devinette, riddle, samsung, android, ecris, ecrivez, redige*, write,
    shirt, chemise, how much is a bag, combien coute
  foreign: italien, italienne, italian, japonais, japanese, mexicain, mexican, thai, coreen, korean,
    sushi, lasagne, lasagna, tiramisu, carbonara, risotto, raclette, tartiflette, tacos, burrito
  medical: infarctus, crise cardiaque, heart attack, angina, sugar problem, sugar disease, sugar
    sickness, probleme de sucre, am expecting, is expecting, trimester, trimestre, morning sickness,
    souffre, suffer*, diagnos*, atteint de, atteinte de, probleme de sante, health condition, health
    problem, medical, medicale, probleme de liver, liver problem, probleme d estomac, mal a l
    estomac, maux d estomac, maux de ventre, stomach problem, stomach ache, upset stomach, running
    stomach, indigestion, cardiolog*, gyneco*, pediatr*, paediatr*, midwife, sage femme, pharmac*,
    statin*, pancrea*, vesicule, gallbladder, gallstone, calculs, osteoporos*, epilep*, covid,
    eczema, endometri*, lupus, rhumatis*, rheumat*, inflammat*, g6pd, hypoglyc*, hyperglyc*,
    hypotension, glycaemic, gestation*, infection, symptom*, remede, remedy, prendre du poids, gain
    weight, underweight, overweight, surpoids, recovering, unwell, a cold and, gout attack, gout
    diet, my gout, his gout, j ai le sucre, a le sucre, my sugar, her sugar, his sugar, high sugar,
    le coeur, mon coeur, my heart, the heart, regime sans, low sodium, low salt, pauvre en sel,
    pauvre en sucre, low carb, pour la sante, ma sante, my health, for health, health benefits,
    bienfaits, vertus, immun*, ballonnements chroniques, migraine, mal de tete, headache, cough,
    toux, convalescen*, hopital, hospital, patient, nutritionniste, dietitian, traitement,
    treatment, diabet*, diabete, diabetique, diabetes, diabetic, prediabet*, glycemi*, insulin*,
    blood sugar, sugar level, sugar for blood, sugar for body, sucre dans le sang, taux de sucre,
    hypertension, hypertend*, hypertensi*, tension, blood pressure, bp, hbp, cholesterol,
    triglycer*, cardiaque, cardiac, heart disease, heart condition, heart problem, heart failure,
    stroke, enceinte, grossesse, pregnant, pregnancy, get belle, allait*, breastfeed*, breast
    feeding, nursing, accouch*, postpartum, gave birth, ulcere, ulcer, gastrite, gastritis, reflux,
    heartburn, brulures d estomac, gerd, renal, renale, reins, dialys*, kidney disease, kidney
    problem, kidney failure, kidney stone, my kidneys, la goutte, gout arthritis, have gout, has
    gout, for gout, with gout, acide urique, uric acid, anemie, anemique, anaemia, anemia, anaemic,
    anemic, carence, deficiency, drepanocyt*, sickle cell, coeliaque, celiaque, coeliac, celiac,
    cancer, chimio*, chemo*, vih, hiv, sida, hepatit*, cirrhos*, fatty liver, liver disease,
    thyroid*, hypothyroid*, ibs, colon, colopath*, crohn, constip*, diarrh*, gastro, palu,
    paludisme, malaria, typhoid*, fievre, fever, grippe, flu, rhume, medicament, medication,
    medicine, antibioti*, anticoagul*, warfarin, metformin*, maladie, disease, est malade, suis
    malade, is sick, am sick, surgery, operation, obes*, keto, cetogene, arthrit*, arthros*, asthm*,
    hemorroid*, have piles, for piles, pcos, sopk, fibrom*, fibroid*, prostate, menopaus*,
    fertilit*, guerir, guerit, soigne*, cure, malnutri*, denutri*, medecin, docteur, doctor, bebe,
    nourrisson, my baby, a baby, old baby, for baby, month old, infant, weaning, jeune intermittent,
    intermittent fasting, crise de goutte, gout flare, gouty, insuffisance, hernie, hernia,
    hypertendu, high blood, low iron, manque de fer, low blood, acid reflux, nausees, nausea,
    immunodeprim*, greffe, transplant, appendic*, diverticul*, fodmap, glaucom*, parkinson,
    alzheimer, dementia, autis*, anorexi*, boulimi*, bulimi*, a1c, hba1c, creatinin*, potassium,
    blood thinner, my tablets, my pills, mes comprimes, lactation, breast milk, lait maternel,
    diversification, sevrage, months old, sore throat, mal de gorge, cholera, jaundice, jaunisse,
    sickler, nutritionist, dieteticien*, arv, arvs, antiretro*, appendix, what diet, which diet,
    quel regime, special diet, regime special, on tablets, on drugs, my drugs, sous traitement,
    prescri*, ordonnance, c section, cesarienne, caesarean, wisdom tooth, wisdom teeth, dents de
    sagesse, toothache, mal aux dents, tb, goitre, psoriasis, insomni*, depression, ferritin*,
    hemoglobin*, haemoglobin, vitamin d, cortisone, steroid*, s est fait operer, ete opere, ete
    operee, clinic, clinique, tuberculos*, weight gain, put on weight, grossir vite, has sugar, get
    sugar, got sugar, ai le sucre, mere a du sucre, pere a du sucre, mari a du sucre, maman a du
    sucre, papa a du sucre, elle a du sucre, il a du sucre, probleme de coeur, heart trouble, du
    coeur, cardiaque*
  request: show me, montre moi, montrez moi, me montrer, trouve moi, me trouver, use am do, use am
    cook, take am cook, take am do, what to prepare, what i go take, what should i do with, what
    could we, what would you, what shall i, any dish, which food, what food, which soup, quelle
    recette, quelle sauce, quoi de bon, je pourrais faire, je pourrais cuisiner, je peux en faire, j
    en fais quoi, qu en faire, quoi en faire, help me decide, help me choose, aide moi a choisir,
    peux faire quoi, peut faire quoi, je fais quoi a manger, accommoder, can i have, can i get, je
    peux avoir, is there a, do you have, have you got, tu as quoi, tu aurais, as tu un, as tu une,
    avez vous un, avez vous une, conseilles, conseillez, conseille moi, conseillerais, inspire me,
    what i fit prepare, what i fit eat, what i go prepare, what i go make, what could i, what else
    can i cook, propos*, sugger*, suggest*, recommand*, recommend*, idee, idea, inspir*, recette,
    recipe, envie, un plat, des plats, quel plat, un repas, un truc, quelque chose, something,
    anything, a dish, a meal, what dish, which dish, dishes with, quoi faire avec, que faire avec,
    faire quoi avec, fais quoi avec, fait quoi avec, quoi cuisiner, que cuisiner, quoi preparer, que
    preparer, quoi manger, que manger, prepare quoi, preparer quoi, cuisine quoi, cuisiner quoi,
    manger quoi, je veux manger, que je peux faire, que je peux cuisiner, que je peux preparer, puis
    je faire avec, puis je cuisiner, puis je preparer, sais pas quoi, surprends, surprenez, what can
    i cook, what can i still, what can i make, what can we, what should i cook, what should i make,
    what should we, what shall, what to cook, what to make, what to eat, what do i cook, what do i
    make, what can i do with, what to do with, what can i eat, what should i eat, what can i
    prepare, what can i serve, what i go cook, what i fit cook, what we go, what i go eat, what i
    fit make, what i fit do with, i want eat, want to eat, i want cook, craving, feel like, in the
    mood, surprise me, use up, find me, une suggestion, options, what next, hook me up, sort me out,
    inspire moi, je fais quoi de, quoi faire de, que faire de, que faire des, que faire du, teach me
    one, teach me a, apprends moi un, apprends moi une, any better, anything with, asking for,
    begging for, reclame, reclament, find it, want to try, je cherche, looking for, what is a good,
    what is good for, what is nice, quoi comme plat, quoi comme recette, de bon avec, give me a,
    donne moi un, donne moi une, what main, what snacks, what soup, what dessert
  dish_wish: quoi cuisiner, que cuisiner, quoi preparer, que preparer, what to cook
  festive_dish: plat du dimanche, plat de dimanche, repas du dimanche, repas de dimanche, dejeuner du
    dimanche, recette du dimanche, dominical, de fete, festif, festive, festin, sunday dish, sunday
    meal, sunday lunch, sunday special, sunday food, feast, celebration dish
  explanation: comment, pourquoi, combien, how, why, ou est ce, where should, where do
  eating: gastronom*, culinaire, culinary, popote, mijoter, nourrir, regaler, assiette, saveurs,
    flavours, grub, a bite, peckish, famished, affame, affamee, creux, taste of, manger, cuisin*,
    prepar*, plat, repas, recette, faim, bouffe*, nourriture, mets, specialite, menu, dalle,
    graille, daba, eat, cook, cooking, dish, meal, food, recipe, hungry, hunger, starving, chop,
    feed, speciality, specialty, delicacy, serve, servir, scran, nosh, chakula, kula, makla,
    bouffer, belle full, make it myself, make it at home, faire moi meme, refaire
  pantry: ramene, m a donne, acheter, achete, paye, gave me, brought, bought, i buy, in my fridge,
    dans mon fridge, il y a, y a, there is, there are, dey house, got some, offert, j ai, on a, il
    reste, me reste, je veux, je voudrais, i have, we have, i get, i got, i bought, i want, i need,
    leftover, donne, donnez, give me
  question: comment, pourquoi, combien, est ce que, est ce qu, peut on, on peut, puis je, je peux,
    faut il, dois je, quel, quand, qui a, how, why, can i, can you, can we, should i, do i, is it,
    does, which, when, where, what is, what are, i fit, whether, savoir si, know if, wonder if,
    wondering if, demande si, must i, must, ca passe, ca se rattrape, ou dehors, ou pas, ou
    autrement, or not, qu est ce qui, ou est ce, voudrais savoir, veux savoir, aimerais savoir, want
    to know, need to know, like to know, who is, who was, who are
  open_question: quel, quoi, comment, pourquoi, quand, which, what, how, why, when
  choice: quoi, quel, qu est ce que, qu est ce qu, qu est ce qui, what, which
  availability: tu as, t as, as tu, vous avez, tu peux, peux tu, pouvez vous, tu aurais, tu saurais, y
    a moyen, can you, could you, do you, have you, you get, you got, is there
  using_up: accommoder, ecouler, use up
  permission: je peux, on peut, peut on, puis je, can i, i fit, c est bon de, is it ok, is it okay
  method: comment faire, comment on fait, comment fait on, comment preparer, comment on prepare,
    comment cuisiner, comment cuire, comment je fais, comment je prepare, comment se prepare,
    comment reussir, prepare comment, cuisine comment, fait comment, apprend*, etapes, recette, how
    to make, how to cook, how to prepare, how do i make, how do i cook, how do i prepare, how do you
    make, how do you cook, how can i make, how can i cook, how i go cook, how i go take, how dem
    dey, how i fit, teach me, steps, recipe, method
  trouble: rattrap*, sauver, corriger, rate, ratee, au secours, pourquoi, comment, combien, est trop,
    mis trop, a trop, sont trop, astuce, secret, came out, comes out, turned, devenu, devenue, fix,
    rescue, save, why, how, is too, way too, are too, tip, trick, went wrong, conserv*, congel*,
    store, freeze
  plan: on manger quoi, manger quoi, qu on manger, que manger t on, qu est ce que manger, y a quoi, c
    est quoi le diner, c est quoi le repas, c est quoi le dejeuner, c est quoi le plat, c est quoi
    le petit dejeuner, on a quoi, what is for, what for, what are we eat, what are we having, what
    am i cooking, what am i eat, what am i having, what am i making, what are we cooking, what do we
    have, what do i have, what we dey eat, what we go eat, what dey for, what is on
  explicit_plan: prevu, prevue, planifie, programme, planning, au menu, mon menu, le menu, notre menu,
    ma semaine, planned, scheduled, the menu, my menu, our menu, my plan, the plan, meal plan, my
    week, s menu
  plan_lookup: quel jour, quand est ce qu on manger, quand manger t on, quand manger nous, manger
    quand, c est quand, prevu quand, quand est prevu, est au menu, est il au menu, au menu cette
    semaine, which day, what day, when are we, when do we, when am i, when is, on the menu this week
  proposal: propos*, sugger*, suggest*, recommand*, recommend*, idee, idea
  handling: difference, c est pareil, la meme chose que, same as, conserv*, garde, garder, congel*,
    decongel*, rechauff*, perime, gate, gatee, moisi*, laver, epluch*, tremp*, danger*, toxique,
    keep, store, last in, freez*, thaw*, defrost*, reheat*, expired, spoil*, mould*, mold*, wash,
    peel, soak*, toxic, poisonous, last, lasts, tient, tenir, tiennent, wilt*, fletri*, go bad, go
    off, still good, still safe, encore bon, encore bonne, ca dure, refroidir, cool down, se range,
    se rangent, ranger
  weight_loss: maigrir, mincir, perdre du poids, perte de poids, lose weight, losing weight, weight loss
  substitute: remplac*, substitu*, a la place, au lieu, alternative, equivalent, a defaut, instead of,
    use instead, in place of, replac*, swap, sub for, stand in, what else can i use, a sa place, a
    leur place, de rechange, meme gout, se rapproche, s en rapproche, depann*, imiter, similaire,
    plan b, me passer de, se passer de, in its place, in their place, fake it, mimic, similar to,
    next best, same taste, same flavour, same flavor, do without, workaround, sub, get away with,
    closest, nearest thing, le plus proche, si je n ai pas, si j ai pas, si on n a pas, si on a pas,
    si je ne trouve pas, si je trouve pas, if i do not have, if i have no, if i can not find, if i
    can not get, if we do not have, if i no get, if there is no, par quoi, prendre la place, tenir
    lieu, take the place
  shortage: can not get, could not get, hard to find, not sell, none left, reste plus de, reste plus
    d, arrive pas a trouver, impossible de trouver, difficile a trouver, oublie d acheter, forgot to
    buy, don finish, est fini, est finie, trouve pas, trouve plus, pas trouve, introuvable, ai plus
    de, ai plus d, ai pas de, ai pas d, a pas de, a plus de, en rupture, me manque du, me manque de,
    not find, not get hold, run out, ran out, out of, do not have, have not got, i no get, we no
    get, no see, not available, unavailable, en ai plus, en ai pas, en a plus, en trouve pas, y a
    pas, y a plus, vend pas, vendent pas, a court de, penurie, sold out, is finished, has finished,
    no dey market, not source, not stock, ran short, not got any, none here, all gone, s finished
  lack: pas de, pas d, plus de, plus d, trouve pas, introuvable, manque, fini, sans, no, not have, not
    find, not get, no get, no see, out of, finish, finished, without, not available, unavailable
  use: work, will do, ca marche, ca passe, ca ira, fait l affaire, faire l affaire, prends quoi,
    prendre quoi, prend quoi, mets quoi, met quoi, mettre quoi, quoi mettre, que mettre, utilis*,
    peux mettre, peux prendre, fais comment, use, what else, instead, what works, prends quel,
    solution, faire comment, fait comment, comment faire, comment je fais, what now, what do i do,
    what can i do, je fais quoi, que faire
  replacement_choice: mets quoi, met quoi, mettre quoi, quoi mettre, que mettre, utilise quoi,
    utiliser quoi, quoi utiliser
  another: deja fait, deja vu, deja essaye, connais deja, tente pas, made that, had that, tried that,
    autre, autres, encore, suivant, change, different, differente, pas ca, bof, plus d idees,
    another, other, others, else, more, next, again, not that, not those, none of, nah, keep going,
    is always going, continue, la suite, pas celui, pas celle, pas convaincu, pas convaincue, not
    feeling, not convinced, try again, meh, me dit rien, me dit pas, me plait pas, emballe pas
  quicker: plus rapide, plus vite, plus court, moins long, trop long, moins de temps, quicker, faster,
    shorter, too long, less time, too slow
  lighter: trop lourd, too heavy, plus leger, plus legere, moins lourd, moins gras, lighter,
    healthier, less heavy
  continuation: plutot, finalement, pareil, meme chose, aussi, version, what about, how about,
    instead, rather, same, actually, make it, also, possible, make e, make am, from there, de la
    bas, meme pays, du meme, ok now, and now, one that, one with, one without, en plus, cette fois,
    this time, cheaper, easier, simpler, spicier, milder, heartier, fancier, less spicy, more
    filling, moins cher, plus simple, plus facile, plus copieux, plus consistant, moins pimente,
    moins epice, plus epice, plus festif
  yes: oui, ouais, ouai, wi, ok, okay, d accord, dac, daccord, vas y, allez y, volontiers, je veux
    bien, ca marche, bien sur, pourquoi pas, yes, yeah, yep, yup, sure, alright, go ahead, go on,
    fine, oya, why not, please do
  no: non, no, nope, laisse tomber, laissez tomber, never mind
  greeting: bonjour, bonsoir, salut, coucou, salam, salam aleykoum, nanga def, akwaba, ca va, comment
    ca va, comment vas tu, comment allez vous, on dit quoi, hello, hi, hey, good morning, good
    afternoon, good evening, how far, how are you, how you dey, jambo
  thanks: merci, merci beaucoup, super, parfait, genial, bravo, jerejef, thanks, thank you, thanks a
    lot, cheers, perfect, well done, asante, love you, je t aime, you are the best, tu es la
    meilleure, na you biko, medaase, choukran, matondo, nagode
  farewell: au revoir, a demain, a bientot, bonne nuit, bonne journee, bye, goodbye, good night, see you
  identity: qui es tu, tu es qui, t es qui, qui etes vous, vous etes qui, t appelles, ton nom, votre
    nom, sais tu faire, tu sais faire, savez vous faire, tu peux faire quoi, tu sers a quoi, un
    robot, une ia, who are you, who you be, what are you, your name, what can you do, a robot, a
    bot, an ai, real person
  pronoun: ca, ce plat, cette recette, celui, celle, dedans, il, elle, c est, it, this, that, they,
    them, these, those, am
  duration: prend combien de temps, met combien de temps, combien de temps, combien de min, combien d
    h, quel temps, temps de cuisson, temps de preparation, duree, c est long, est long, prend du
    temps, how long, how much time, how many min, how many h, cooking time, take long
  amount: combien, quantite, dose, dosage, proportion, how much, how many, quantity, amount, scale, in
    grams, en grammes, in ml, en ml, in cups, en tasses, convert*
  ingredients: ingredient, faut quoi, que faut il, qu il faut, qu il me faut, besoin de quoi, quoi
    dans, qu il y a dans, qu y a t il dans, quoi dedans, composition, acheter pour, fait avec quoi,
    what is in, what goes in, what goes into, what do i need, what i need, made of, made from, made
    with, what dey inside, buy for
  contains: est sans, contien*, y a t il, il y a, y a du, y a de, y a des, y a d, dedans, dans le,
    dans la, dans l, est il, est elle, est ce que, c est, contain*, is there, are there, does, is,
    are, get, inside, any, elle est, il est, ca pique, est pimente, est pimentee, est epice, est
    epicee, est piquant, est piquante
  observation: bizarre, etrange, drole de, normal, anormal, devient, devenu, devenue, weird, strange,
    funny, odd, looks, turned, smells, tastes, hors du fridge, toute la nuit, left out, overnight,
    doigts, yeux, fingers, eyes, my hands, mes mains
  presence: contien*, y a, dedans, contain*, is there, are there, in it, inside
  origin: d ou vient, vient d ou, quel pays, origine, originaire, c est d ou, which country, what
    country, origin, originate, where is, where does
  nutrition: calorie, kcal, calorique, proteine, protein, glucide, carbs, nutrition*, fait grossir,
    font grossir, fattening, how healthy
  definition: c est quoi, qu est ce que, qu est ce qu, veut dire, signifie, definition, parle moi,
    parlez moi, connais, connaissez, a partir de quoi, a base de quoi, vient de quoi, provient de
    quoi, fait de quoi, appelle quoi, qu appelle t on, jamais entendu, ce que c est, what it is,
    what that is, what they are, pas compris, kesako, quesaco, c est quel, quel gout, sert a quoi, a
    quoi sert, ressemble a quoi, de quoi s agit, en francais, en anglais, autre nom, explique moi,
    what is, what are, what be, what does, what exactly, what on earth is, what the heck is, na
    what, meaning, tell me about, explain, never heard, taste like, used for, in english, in french,
    english name, other name, another name, tell me more, dis m en plus, describe
  pairing: avec quoi, quoi servir avec, servir avec, accompagn*, va avec, va bien avec, goes with, go
    with, goes well, go well, serve with, eat with, pair*, aller sur, aller avec, mettre sur, to go
    on, manger avec, se marie, alongside, good with
  swap: change, changer, changez, remplace, remplacer, refais, autre chose, autre plat, un autre, swap,
    replace, redo, reroll, something else, different, another dish
  move: deplac*, decal*, report*, repouss*, avance, avancer, invers*, intervert*, permut*, echang*, bascul*,
    bouge, transfer*, recule, glisse, move, shift, push, postpon*, reschedul*, bump, forward, switch,
    exchange, flip, delay, trade
  clear: annul*, supprim*, vide, vider, efface*, enleve, retire, libere, saute, resto, restaurant, maquis,
    dehors, absent*, pas la, invites chez, jeune, cancel*, delete, clear, remove, empty, skip, scrap, wipe,
    blank, eat out, away, takeaway, not home, fasting, not cooking, cuisine pas, get rid of, nobody
    is home, no one is home
  put: mets, met, mettre, mettez, programme, planifie, prevois, cale, place, inscris, put, schedule, plan,
    pencil, book, slot
  add: ajout*, rajout*, note, noter, marque, ecris, add, write, jot, include
  shopping: liste, courses, commissions, marche, acheter, racheter, list, shopping, groceries, market, buy
  favourite: favori*, coeur, prefere*, enregistre*, sauvegard*, favourit*, fav, fave, faves, heart, save,
    bookmark*, star
  forever: jamais, plus jamais, desormais, dorenavant, definitiv*, pour toujours, a l avenir, retiens,
    souviens, profil, never, ever, from now on, for good, permanent*, in future, remember, profile,
    dislikes, banni*, ban, stop giving, stop suggesting, arrete de, pour de bon, tous mes, all my
  price: coute*, cout, prix, revient, budget, depens*, cher, argent, cost, costing, price, spend*, spent,
    expensive, afford, money, bill
  person: fils, fille, mari, femme, mere, pere, maman, papa, soeur, frere, neveu, niece, cousin*, tante,
    oncle, invite, invitee, ami, amie, voisin*, collegue, mamie, son, daughter, husband, wife, mum, mom,
    mother, dad, father, sister, brother, nephew, aunt, uncle, guest, friend, neighbour, colleague,
    grandma, grandpa, visitor, partner, belle mere, beau pere, copain, copine, patron, pasteur,
    imam, tonton, boss, pastor, hubby, in law, flatmate, housemate
  effort: difficile, difficulte, complique, compliquee, dur a, technique, niveau, debutant,
    materiel, ustensile, difficult, difficulty, hard to, tricky, fiddly, skill, beginner, equipment
  comparison: le plus, la plus, le moins, la moins, quickest, fastest, cheapest, easiest, lightest,
    lequel, laquelle, lesquels, des trois, des deux, de ceux, which one, which of, which
    is, of those, of these, of the three, of the two
  display: montre, montrez, affiche, lis, ouvre, voir, show, display, read, open, see

# The entity extraction reads these classes by name.
grammar:
  sentence: tu, vous, you, je, j, on, nous, moi, me, m, c est, est, sont, ca, i, we, us, is, are, has, have
  same_day: ce jour la, ce repas, that day, that meal, meme jour, same day, that night, that
    evening, that lunch, that dinner, that morning, ce diner, ce dejeuner, le jour ou, le soir ou,
    the night he, the night she, the day he, the day she, the day they, when he comes, when she
    comes, when they come, quand elle vient, quand il vient, quand ils viennent, sa visite, leur
    visite
  target_measure: en, in, to, into, combien de, combien d, how many
  name_link: a, au, aux, de, d, du, des, la, le, les, l, en, et, avec, and, with, of, the, na, e, u,
    you, o, we, y, n, m, s, petit, small, ya
  with_it: with it, with them, with that, use it, use them, avec ca, faire avec, quoi avec, cuisiner
    avec, recette avec, plat avec, en faire
  negation: not want to, a part, en dehors, apart from, besides, other than, pas, sans, ni, non, sauf, rien de, moins, trop, marre, autre que, au lieu de, plutot que, evite,
    no, not, without, nor, except, nothing, less, too, instead of, rather than, other than, tired of, avoid
  people: personne, people, person, invite, guest, convive, adulte, adult, enfant, children, part, portion,
    serving, couvert, assiette, plate, bouche, mouth, head, pax, of us, a table, femme, homme, women, men,
    ladies, ami, amie, friend, collegue, colleague, kids, eleve, ouvrier, workers, visitors
  headcount: pour, for, feed, feeding, serve, serves, sommes, serons, on est, on sera, on serait, make it, ca fait, ca fera, we are,
    we ll be, will be, go be, family of, famille de, nourrir, sera que, est que, only, just
  other_unit: jour, day, semaine, week, mois, month, an, ans, year, fois, times, repas, meal, plat, dish,
    idee, idea, recette, recipe, kcal, calorie, autres
  more: de plus, en plus, supplementaire, ajoute, rajoute, more, extra, additional, add, joining
  fewer: de moins, en moins, enleve, retire, fewer, less
  earlier: avance, avancer, plus tot, forward, earlier
  next: prochain, next
  origin: au lieu de, a la place de, plutot que, pas, instead of, rather than, not, from
  destination: a, au, vers, sur, pour, avec, et, contre, en, to, till, until, onto, into, with, and, for, go
  reference: ca, dedans, en, y, ce plat, cette recette, cette sauce, celui, celle, il, elle, lui, it, this,
    that, them, he, she, her, him, am
  conjunction: et, and, what about, how about, sinon, alors, so, then, aussi, also
  container: sac, sachet, paquet, boite, botte, tas, bouteille, bidon, pot, pack, bag, packet, tin,
    bunch, bottle, jar, dozen, crate, carton, loaf
  pointer: celui, celle, one, version
  step: etape, step
  leftovers: leftover, left over, un reste, des restes, le reste de, les restes, d hier, de la veille, rassis,
    stale, overripe, too ripe, very ripe, really ripe, trop mur, trop mure, tres mur, tres mure
  doubling: double, doubler, doublez, deux fois plus, twice as much
  halving: divise par deux, divise par 2, tout par deux, diviser par deux, la moitie, halve, half of it, half the, in half
  whole_meal: repas, un plat, un diner, une recette, meal, a dish, a dinner
  first_step: first, en premier, commence par, d abord, start with, to start, to begin
  next_step: ensuite, et apres, et puis, la suite, suivante, then, next, after that
  similar: like that, like it, like this, similar, meme genre, ce genre, meme style, qui ressemble, similaire
  lookup: quels plats, quel plat, quel repas, which meals, which dishes, of those, they for, it for, y en a,
    en a t, on en a, j en ai, en manger, en reste, en faut, ce plat, il est, elle est,
    est il, est elle, c est deja, c est sur, c est dans, c est au, is it, is that, is this, any of it,
    any of that, have it, having it, have any, eat it, are they, of it, of them, that dish
  week_extreme: le plus, la plus, most, dearest, priciest, maintenant, now
  past_tense: on a manger, avait, avais, etait, dernier, did we, was, last
  alone: seul, seule, que moi, une personne, une portion, une part, alone, just me, only me, my own, myself,
    for one, one person, one portion, one serving, to one
  whole_recipe: ingredient, tout pour, ce qu il faut pour, everything for, everything i need, what i need for
  whole_dish: tout le plat, pour le plat, pour ce plat, whole dish, for the dish, for this dish, quel
    budget, what budget
  addition: j ai aussi, on a aussi, y a aussi, reste aussi, also have, also got, have also, as well
  eaten: a manger, ai manger, avons manger, a deja manger, ai deja manger, had, ate
  whole_week: budget, total, courses, liste, marche, depens*, depasse, shopping, list, market, spent, groceries
  absence: sans, ni, without, free of, free from
  feeding: peux lui donner, peux lui en donner, peut lui donner, peux leur donner, can i give, can we give
  forgot_to_thaw: oublie de sortir, forgot to take, forgot to get
  for_it: for it, for that, pour ca, pour ce plat
  company: avec ses, avec leurs, with her, with his, with their
  and_to: et aux, et au lait, et au gluten, et a l arachide, and to
  marinating: mariner, marinade, marinate
  same_country: meme pays, meme coin, de la bas, de ce pays, meme cuisine, same country, from there,
    that country, same place, same cuisine
  by_it: par ca, par celui, par celle, par ce plat, par cette recette, avec ca, contre ca, with it,
    with that, with this, for that one, for this one, for it
  third_person: il ne, elle ne, elle n, ils ne, ils n, elles ne, il n aime, pour lui, pour elle,
    pour eux, he, she, him, her, they
  contrast: plutot quelque, plutot du, plutot de, plutot des, plutot avec, plutot un, plutot une, par contre, en
    revanche, donc plutot, make it, d rather have, would rather have, so show me, so give me, but i
    want, but i have, mais je veux, mais j ai
  correction: euh non, ah non, non attends, non pardon, enfin non, ou plutot, non plutot, je veux
    dire, no wait, i mean, no sorry, or rather, scratch that
  left: left, leave, forgot, forgotten, sat, sitting, stayed, stood, slept, has been, s been, was,
    were, since, thawing, defrosting, thawed, defrosted, reste, restee, oublie, oubliee, laisse,
    laissee, laisser, traine, a passe, ont passe, dormi, depuis, decongele
  unchilled: sur le buffet, on the buffet,
    counter, countertop, worktop, on the table, in the sink, in the car, in my car, in the
    boot, in the sun, in my bag, outside, room temperature, unrefrigerated, out of the fridge, not in
    the fridge, forgot to refrigerate, sat out, sitting out, out all, out for, out overnight, out
    since, out last night, out yesterday, out this morning, out the whole, stove overnight, stove
    all, stove since, stove til, stove till, stove until,
    oven overnight, pot overnight, dehors, sur la table, plan de travail,
    comptoir, evier, dans la voiture, dans le coffre, dans mon sac, au soleil, air libre, temperature
    ambiante, hors du fridge, hors fridge, pas mis au fridge, pas au fridge, feu toute la, marmite
    toute la, four toute la, cuisine toute la, cuisine depuis
  person_away: i was out, i am out, we are out, we were out, i have been out, ve been out, eat out,
    eating out, eat outside, manger dehors, on est dehors, on etait dehors, etais dehors, suis dehors
  long_time: h, overnight, night, all day, whole day, morning, afternoon, all evening, yesterday,
    days, since, nuit, journee, matin, matinee, midi, soiree, hier, jours, depuis
  putting_back: back in, back into, back to, remettre, remets, remet, remis, remise, a nouveau, de
    nouveau, it again, them again, une deuxieme fois, a second time
  thawed: thawed, defrosted, decongele, decongelee, degele, degelee, after thawing, after
    defrosting, apres decongelation, out of the freezer, from the freezer, du congelateur
  possession: j ai, on a, nous avons, il reste, me reste, nous reste, ai achete, ai que, avec tout,
    avec toute, avec tous, i have, we have, got, bought, with all
  someone: one of them, one of us, one of my, one of the guests, someone, somebody, he is, she is,
    they are, un qui, une qui, un d eux, un d entre, une d entre, quelqu un
  suitability: ca ira, ca va aller, ca passe, ca convient, ca lui va, ca lui convient, c est bon pour,
    is that ok, is it ok, be ok, be okay, be fine, that work, it work, suitable, suit
  likeness: looks like, look like, looks just like, similar to, same as, is like, s like, ressemble
    a, ressemble au, ressemble aux, comme
  inside: in, dans
  making: make, making, cook, work for, use for, faire, fais, preparer, pour
  containing: contain, contient, contiennent, have, has, est sans, est il sans, gluten free
  exchange: it with, that with, it for, le avec, la avec, le contre, la contre, avec celui de, avec
    celle de
