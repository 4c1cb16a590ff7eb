# Variants by standard form. `accented` words are replaced before accents are stripped, since without
# them they would be other words.

accented:
  marre: soupé
  non: ❌, 🚫, 👎, ⛔, 🤢
  oui: ✅, 👍
  maize: maïs
  tea: thé, thés
  toh: tô
  sweet: sucré, sucrée, sucrés, sucrées
  euro: €
  gbp: £
  naira: ₦
  dollar: $
  degres: °
  and: "&, +"
  "0.5": ½
plain:
  rollex: rolex
  baghrir: crepes mille trous, crepe mille trous, crepes aux mille trous
  plus de: pu de
  ni yeet: ni yet
  sauf: sf
  quoi: koi, kwa, qoi, koua
  sans: ss, sns, san
  pour: pr, pou
  avec: avc, ac, avk, avek
  pas: pa
  que: ke
  qui: ki
  quel: kel, kelle, quelle, quels, quelles
  quand: kan, qd
  quelque chose: qqch, qqc, qqchose, kelkechoz, kelkchose, kekchose, qlqch, quelquechose
  quelque: qq, qlq, kelke, kelk, qlque
  pourquoi: pk, pq, pkoi, prkoi, pourkoi, prq
  comment: cmt, cmnt, koman, komen, coment, commen, comen, cment
  combien: cb, cmb, cbn, combi, konbien
  c est: cest
  j ai: jai
  je veux: jveu, jveux, jve
  je peux: jpeu, jpeux
  je fais: jfai, jfais, jfe
  je suis: jss, chui, jsui, jsuis, chuis
  je sais pas: jsp, chepa
  j aime: jaime
  n aime: naime
  qu est ce que: keske, keskon, kesk, keski
  qu est: quest
  est ce que: eske, esk, eskon
  qu on: quon, kon
  y a: ya
  d eau: deau
  l eau: leau
  d ail: dail
  l ail: lail
  veux: veu, vx
  peux: px
  fait: fe
  trop: tro, tp, trp
  beaucoup: bcp
  temps: tps, tmps
  dans: ds
  demain: 2m1, 2main, dmain, dem1, dm1
  aujourd hui: ajd, auj, aujourdhui, ojd, ojourdui
  soir: swar, soire, soiree
  petit: petits, pti, ptit, ptt
  dejeuner: dej, dejeune
  diner: dine
  manger: mange, mangent, mangeons, mangez, manges
  aime: aiment, aimons, aimez, aimes
  pasta: pates
  spices: epices
  weekend: wkend, wknd
  min: mn, mins, minute, minutes, minit, minits, mnt
  h: heure, heures, hour, hours, hr, hrs
  personnes: pers, prsn
  merci: mrc, mci, i ni ce
  bonjour: bjr, mbote
  bonsoir: bsr
  salut: slt, cc
  please: pls, plz, plss, abeg, biko, stp, svp, pliz, s il te plait, s il vous plait
  thanks: thx, tnx, thanx, tanx
  riz: ri
  jen: djen, dien, dieune
  porc: por
  vite: vit
  thiep: thieb, tieb, tiep, tchep, tcheb
  tajine: tagine, tagines
  petit dejeuner: ptidej, ptitdej
  tu as: tas
  faim: fain
  recette: recet, rcette
  repas: repa
  plat: pla
  leger: leje, lejer
  c etait: ct
  liver: foie, foies
  your: ur
  what: wat, wetin, wht, wot
  what is: whats, wats, watz, wots, what s
  how: hw
  with: wit, wif, wiv, wth
  without: witout, wout, widout, withot, wihout, whitout, w o
  anything: owt, anytin
  nothing: nowt, notin
  waakye: waache, wakye, wache
  koshari: koshery, koshary, kushari
  chakchouka: shakshooka
  je mets: jmets, jmet
  je prends: jprends, jprend
  je prepare: jprepare
  je cherche: jcherche
  gras: gra
  something: summat, smth, sth, sumtin, somtin, sumthing, smthg, sumthin, somethin
  tomorrow: 2moro, 2morrow, tmrw, tmr, tomoro, 2mrw
  today: 2day
  breakfast: brekkie, brekky, bfast, breaky
  people: ppl, pple
  before: b4
  the: di
  that: dat
  this: dis
  do not: dont, don t
  does not: doesnt, doesn t
  did not: didnt, didn t
  is not: isnt, aint, isn t, ain t
  are not: arent, aren t
  have not: havent, haven t, hasn t
  should not: shouldnt, shouldn t
  i am: im, i m
  i have: ive, i ve
  want: wan, wanna, wants
  another: anoda, anodda, anotha, anuda
  other: oda
  autre: otre
  d autre: dotre
  plus: plu
  congelateur: congelo, congel
  give me: gimme
  eat: eats, eating
  children: pikin, pikins, kids, kid
  vegetables: veg, veggies, vegs
  fridge: frigo, frigidaire, refrigerateur, refrigerator
  because: cos, coz, cuz, bcos
  i do not know: idk, dunno
  aujourd hui soir: ce soir, cesoir, se soir, ce swar
  aujourd hui midi: ce midi
  aujourd hui matin: ce matin
  today evening: tonight, tonights, 2nite, 2night, tonite, this evening
  today afternoon: this afternoon
  today morning: this morning
  de maize: de mais
  du maize: du mais
  le maize: le mais
  au maize: au mais
  sans maize: sans mais
  ni maize: ni mais
  du tea: du the
  un tea: un the
  le tea: le the
  au tea: au the
  mon tea: mon the
  de tea: de the
  du toh: du to
  le toh: le to
  mon toh: mon to
  un toh: un to
  au oven: au four
  de oven: de four
  du oven: du four
  le oven: le four
  mon oven: mon four
  un oven: un four
  sans oven: sans four
  du yeet: du yet
  le yeet: le yet
  de yeet: de yet
  sans yeet: sans yet
  what is yeet: what is yet
  it is: it s
  that is: that s
  there is: there s
  how is: how s
  where is: where s
  who is: who s
  he is: he s
  she is: she s
  c est quoi: c quoi, c koi, ckoi
  c est trop: c trop
  c est bon: c bon
  c est combien: c combien
  c est comment: c comment
  go eat: go chop
  fit eat: fit chop
  dey eat: dey chop
  no eat: no chop
  we eat: we chop
  nut free: nutfree, nutless
  egg free: eggfree, eggless
  dairy free: dairyfree, dairyless
  gluten free: glutenfree, glutenless
  for dinner: 4 dinner
  for lunch: 4 lunch
  for breakfast: 4 breakfast
  too spicy: 2 spicy, to spicy
  too salty: 2 salty, to salty
  too much: 2 much, to much
  want eat: wan chop
  tea a la menthe: the a la menthe
  pate d arachide: pates d arachide
  moinmoin: moi moi, moin moin, moimoi, moyin moyin
  accara: accras, acras, accra de niebe, accras de niebe
  chin chin: chinchin
  puff puff: puffpuff
  we have: we ve
  we are: we re
  can not: can t, cant, cannot
  will not: won t, wont
  must not: mustn t
  would not: wouldn t, wouldnt
  could not: couldn t
  was not: wasn t
  you: u
  chest ache: chest pain
  stomach ache: stomach pain, belly pain
  yesterday evening: last night
  overnight: all night, toute la nuit
  ajoute: ajt
  ce jour la soir: ce soir la
  ce jour la midi: ce midi la
  sans piment: qui ne pique pas, qui pique pas
  add: ad
  i would like: id like
  hello: niaje
  lightsoup: light soup
  a light soup: a light soup
foods:
  leafy greens: the leaves
  chilli: pepper, pepe, pique, piquant, piquante, pimente, pimentee, releve, relevee, epice, epicee,
    spicy, spicier, peppery, fiery
  maize flour: mielie meal, mielie, unga
  tomato paste: du concentre, le concentre, de concentre
  canned chickpeas: pois chiches en boite, pois chiche en boite
  meat: bidoche, carne
  alcohol: alcoolise, alcoolisee, alcoholic, booze
  peanut: gnut, cahuete, njugu
  sweet pepper: bell pepper
  fish: nageoires, anything with fins, anything that swims
  sel: salez
  sucre: sucrez
